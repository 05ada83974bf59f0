// A member's `terms` is one tsvector in which each word carries its field's letter. The words of one
// entry share a position, so that `<0>` finds them only together. No term needs escaping.
import { wordsOf } from '@community/domain/search';
import { codeOf } from '#modules/finder';
import { initialsOf } from '#platform/text-search';

/** `any` holds all words but those of institutes. */
export const FIELD = { name: 'n', any: 'a', institute: 'i', profession: 'p', workplace: 'w' } as const;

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
  bloodGroup: string | null;
  education: { institute: string; degree: string | null; subject: string | null; batchYear: number | null }[];
  work: { company: string; role: string }[];
}

function inField(field: string, ...texts: (string | null)[]): string[] {
  return wordsOf(texts.join(' ')).map((word) => field + word);
}

function educationTerms({ institute, degree, subject, batchYear }: Facts['education'][number]): string[] {
  const names = [institute, initialsOf(institute)];
  return [
    ...inField(FIELD.institute, ...names),
    ...inField(FIELD.any, degree, subject),
    ...(batchYear ? [batchField(batchYear), ...inField(batchField(batchYear), ...names)] : []),
  ];
}

/** A member's terms, entry by entry. */
export function termsOf(member: Facts): string[][] {
  const { displayName, headline, profession, country, city, cityKey, bloodGroup } = member;
  return [
    [
      codeOf('country', country),
      codeOf('city', cityKey),
      ...(bloodGroup ? [codeOf('blood', bloodGroup)] : []),
      ...inField(FIELD.name, displayName),
      ...inField(FIELD.profession, profession),
      ...inField(FIELD.any, displayName, headline, profession, city, cityKey.slice(country.length)),
    ],
    ...member.education.map(educationTerms),
    ...member.work.map(({ company, role }) => [
      ...inField(FIELD.workplace, company),
      ...inField(FIELD.any, company, role),
    ]),
  ];
}

export function asVector(entries: string[][]): string {
  return entries.flatMap((terms, at) => terms.map((term) => `'${term}':${at + 1}`)).join(' ');
}
