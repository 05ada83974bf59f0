// Each function here writes a tsquery over the terms of `terms.ts`.
import { donorGroupsFor, parseBloodGroup } from '@community/domain/blood';
import type { SharedFilters } from '@community/domain/search';
import { codeOf } from '#modules/finder';
import type { Context } from '#platform/context';
import { typedWords } from '#platform/text-search';
import { batchField, FIELD } from './terms';
import { correctionsOf } from './vocabulary';

/** No member has this term. */
const NOBODY = 'x';
const YEAR = /^(19|20)\d\d$/;

const joined = (parts: string[], operator: string): string =>
  parts.length > 0 ? `(${parts.join(` ${operator} `)})` : NOBODY;
const whole = (field: string, word: string): string => `'${field}${word}'`;
/** A single letter must match whole. */
const start = (field: string, word: string): string => whole(field, word) + (word.length > 1 ? ':*' : '');

export const coded = (kind: string, value: string): string => `'${codeOf(kind, value)}'`;

function inOneEntry(field: string, typed: string): string {
  return joined(
    typedWords(typed).map((word) => start(field, word)),
    '<0>',
  );
}

/** One condition for each filter in use, apart from the text and the city. */
export function filterConditions(filters: SharedFilters): string[] {
  const { profession, institute, batchYear, workplace, bloodGroup, forPatient, city, country } = filters;
  const givers = forPatient && donorGroupsFor(forPatient).map((group) => coded('blood', group));
  return [
    profession && inOneEntry(FIELD.profession, profession),
    workplace && inOneEntry(FIELD.workplace, workplace),
    institute
      ? inOneEntry(batchYear ? batchField(batchYear) : FIELD.institute, institute)
      : batchYear && whole(batchField(batchYear), ''),
    bloodGroup && coded('blood', bloodGroup),
    givers && joined(givers, '|'),
    !city && country && coded('country', country),
  ].filter((condition) => typeof condition === 'string');
}

/**
 * The ways to match a text, best first, each including those before it: whole words of the name,
 * whole words anywhere, starts of words, and words one slip away.
 */
export async function textConditions(ctx: Context, typed: string): Promise<string[]> {
  const group = parseBloodGroup(typed);
  if (group) return [coded('blood', group)];
  const words = typedWords(typed);
  const year = words.find((word) => YEAR.test(word));
  // With a year in the text, an institute counts only if she left it in that year.
  const school = year ? batchField(year) : FIELD.institute;
  const anywhere = (word: string, match: typeof whole): string =>
    `(${match(FIELD.any, word)} | ${word === year ? whole(school, '') : match(school, word)})`;
  const corrections = await Promise.all(words.map((word) => correctionsOf(ctx, word)));
  const forgiving = (word: string, at: number): string =>
    joined([anywhere(word, start), ...(corrections[at] ?? []).map((other) => anywhere(other, whole))], '|');
  const ways = [
    words.map((word) => whole(FIELD.name, word)),
    words.map((word) => anywhere(word, whole)),
    words.map((word) => anywhere(word, start)),
    ...(corrections.flat().length > 0 ? [words.map(forgiving)] : []),
  ];
  return ways.map((parts) => joined(parts, '&'));
}
