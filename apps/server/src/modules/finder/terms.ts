// A listing's `terms` is one tsvector. Each word carries its field's letter, and the words of one
// entry share a position, so `<0>` asks for an institute and a batch year in the same entry.
import { hash } from 'node:crypto';
import { languageKey } from '@community/domain/donors';
import type { DonorFilters } from '@community/domain/finder';
import { wordsOf } from '@community/domain/search';
import type { DonorFacts } from '#modules/donors';
import { initialsOf, typedWords } from '#platform/text-search';
import { bitsOf, signatureOf } from './signature';
import { tileOf } from './sphere';

const FIELDS = { name: 'n', area: 'a', profession: 'p', institute: 'i', workplace: 'w', other: 'o' } as const;
type Field = keyof typeof FIELDS;

/** The index holds every start of a word up to this length, its field's letter included. */
export const LONGEST_START = 11;
const STEM_LENGTH = 4;
/** No listing has this term. */
const NOBODY = 'x';

export interface Background {
  education: { institute: string; batchYear: number | null }[];
  work: { company: string }[];
}

/** A condition on terms. `exact` decides, and the rest are wider ones that an index answers quickly. */
export interface TermQuery {
  exact: string;
  rough: string;
  /** The bits that every matching signature has. */
  bits: bigint;
}

/** A short term for a value that must match whole. Like a word, it needs no escaping. */
export function codeOf(kind: string, value: string | number): string {
  return `_${hash('sha1', `${kind} ${value}`, 'base64url').slice(0, 11)}`;
}

const stemOf = (word: string): string => [...word].slice(0, STEM_LENGTH).join('');

function wordTerms(field: Field, text: string | null): string[] {
  return wordsOf(text ?? '').map((word) => FIELDS[field] + word);
}

/** An institute's words are common, and so is a year; the two together are rare. */
const batchTerm = (year: number, word: string): string => `${year}${stemOf(word)}`;

function educationTerms({ institute, batchYear }: Background['education'][number]): string[] {
  const name = `${institute} ${initialsOf(institute)}`;
  const batch = batchYear ? ['', ...wordsOf(name)].map((word) => batchTerm(batchYear, word)) : [];
  return [...wordTerms('institute', name), ...batch];
}

/** The `terms` of a donor and their `signature`, from what others may see of her. */
export function termsOf(
  donor: DonorFacts,
  { education, work }: Background,
  codes: string[],
): { terms: string; signature: string } {
  const entries = [
    [
      ...codes,
      codeOf('country', donor.country),
      ...(donor.geo ? [codeOf('tile', tileOf(donor.geo))] : []),
      ...(donor.hasPhone ? [codeOf('phone', '')] : []),
      ...donor.languages.map((language) => codeOf('language', languageKey(language))),
      ...wordTerms('name', donor.displayName),
      ...wordTerms('area', donor.area),
      ...wordTerms('profession', donor.profession),
      ...wordTerms('other', `${donor.city} ${donor.note ?? ''}`),
    ],
    ...education.map(educationTerms),
    ...work.map(({ company }) => wordTerms('workplace', company)),
  ];
  const placed = entries.flatMap((terms, at) => terms.map((term) => `'${term}':${at + 1}`));
  return { terms: placed.join(' '), signature: signatureOf(entries.flat()) };
}

function joined(parts: TermQuery[], exactOperator: string, roughOperator = exactOperator): TermQuery {
  if (parts.length === 0) return whole(NOBODY);
  return {
    exact: `(${parts.map(({ exact }) => exact).join(` ${exactOperator} `)})`,
    rough: `(${parts.map(({ rough }) => rough).join(` ${roughOperator} `)})`,
    bits: parts
      .map(({ bits }) => bits)
      .reduce((all, bits) => (roughOperator === '|' ? all & bits : all | bits)),
  };
}

const whole = (term: string): TermQuery => ({ exact: `'${term}'`, rough: `'${term}'`, bits: bitsOf(term) });
const inOneEntry = (parts: TermQuery[]): TermQuery => joined(parts, '<0>', '&');

export const anyCode = (codes: string[]): TermQuery => joined(codes.map(whole), '|');

/** A word of the field that starts with the typed one. A single letter must match whole. */
function startingWith(field: Field, word: string): TermQuery {
  const [term, length] = [FIELDS[field] + word, [...word].length];
  if (length === 1) return whole(term);
  return { ...whole([...term].slice(0, LONGEST_START).join('')), exact: `'${term}':*` };
}

function inField(field: Field, typed: string): TermQuery {
  return inOneEntry(typedWords(typed).map((word) => startingWith(field, word)));
}

function inAnyField(typed: string): TermQuery {
  const fields = Object.keys(FIELDS) as Field[];
  const anywhere = (word: string): TermQuery =>
    joined(
      fields.map((field) => startingWith(field, word)),
      '|',
    );
  return joined(typedWords(typed).map(anywhere), '&');
}

function studied({ institute, batchYear }: DonorFilters): TermQuery | null {
  const atInstitute = institute ? inField('institute', institute) : null;
  if (!batchYear) return atInstitute;
  const inYear = whole(batchTerm(batchYear, ''));
  if (!atInstitute) return inYear;
  const both = inOneEntry([atInstitute, inYear]);
  const stems = typedWords(institute ?? '').filter((word) => [...word].length >= STEM_LENGTH);
  if (stems.length === 0) return both;
  const paired = inOneEntry(stems.map((word) => whole(batchTerm(batchYear, word))));
  return { ...both, rough: paired.rough, bits: both.bits | paired.bits };
}

/** The condition for a search's shared-detail filters; null when it has none. */
export function detailsQuery(
  filters: DonorFilters,
  ownCodes: string[],
  country?: string | null,
): TermQuery | null {
  const { q, profession, workplace, area, language, hasPhone, inCommon } = filters;
  const parts = [
    q && inAnyField(q),
    studied(filters),
    profession && inField('profession', profession),
    workplace && inField('workplace', workplace),
    area && inField('area', area),
    language && whole(codeOf('language', languageKey(language))),
    hasPhone && whole(codeOf('phone', '')),
    inCommon && anyCode(ownCodes),
    country && whole(codeOf('country', country)),
  ].filter((part): part is TermQuery => Boolean(part));
  return parts.length > 0 ? joined(parts, '&') : null;
}
