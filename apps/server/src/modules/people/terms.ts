// A member's `terms` is one tsvector in which each word carries its field's letter. The words of one
// entry share a position, so that `<0>` finds them only together. No term needs escaping.
import type { GeoPoint } from '@community/domain/core';
import { wordsOf } from '@community/domain/search';
import { codeOf } from '#modules/finder';
import { initialsOf, typedWords } from '#platform/text-search';
import { regionOf } from './regions';

export const FIELD = {
  name: 'n',
  /** The first letter, and the first two, of each word of the name. */
  nameStem: 's',
  /** How many words the name has. */
  nameLength: 'l',
  /** All words but those of institutes. */
  any: 'a',
  institute: 'i',
  profession: 'p',
  workplace: 'w',
  blood: 'b',
  region: 'r',
} as const;

/** Too many words share a start this short for the index to gather them quickly. */
export const MAX_STEM_LENGTH = 2;

/** The field of the institutes that she left in this year. */
export const batchField = (year: number | string): string => `y${year}`;

/** What any member may see of another. */
export interface Facts {
  id: string;
  displayName: string;
  headline: string | null;
  profession: string | null;
  country: string;
  city: string;
  cityKey: string;
  geo: GeoPoint | null;
  bloodGroup: string | null;
  education: { institute: string; degree: string | null; subject: string | null; batchYear: number | null }[];
  work: { company: string; role: string }[];
}

const wordsIn = (...texts: (string | null)[]): string[] => wordsOf(texts.join(' '));
const inField = (field: string, words: string[]): string[] => words.map((word) => field + word);

function stemsOf(word: string): string[] {
  const letters = [...word].slice(0, MAX_STEM_LENGTH);
  return letters.map((_, last) => letters.slice(0, last + 1).join(''));
}

function nameTerms(displayName: string): string[] {
  const words = wordsOf(displayName);
  return [
    FIELD.nameLength + typedWords(displayName).length,
    ...inField(FIELD.name, words),
    ...inField(FIELD.any, words),
    ...inField(FIELD.nameStem, words.flatMap(stemsOf)),
  ];
}

function educationTerms({ institute, degree, subject, batchYear }: Facts['education'][number]): string[] {
  const words = wordsIn(institute, initialsOf(institute));
  return [
    ...inField(FIELD.institute, words),
    ...inField(FIELD.any, wordsIn(degree, subject)),
    ...(batchYear ? inField(batchField(batchYear), ['', ...words]) : []),
  ];
}

/** A member's terms, entry by entry. */
export function termsOf(member: Facts): string[][] {
  const { displayName, headline, profession, country, city, cityKey, geo, bloodGroup } = member;
  return [
    [
      codeOf('country', country),
      codeOf('city', cityKey),
      FIELD.region + regionOf(geo),
      ...(bloodGroup ? [FIELD.blood + bloodGroup] : []),
      ...nameTerms(displayName),
      ...inField(FIELD.profession, wordsIn(profession)),
      ...inField(FIELD.any, wordsIn(headline, profession, city, cityKey.slice(country.length))),
    ],
    ...member.education.map(educationTerms),
    ...member.work.map(({ company, role }) => [
      ...inField(FIELD.workplace, wordsIn(company)),
      ...inField(FIELD.any, wordsIn(company, role)),
    ]),
  ];
}

export function asVector(entries: string[][]): string {
  return entries.flatMap((terms, at) => terms.map((term) => `'${term}':${at + 1}`)).join(' ');
}
