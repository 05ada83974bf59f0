// A tag is an exact fact, such as `skill:python`. It sits in a row's `tsvector` beside its words, so that one index
// answers both. It starts with a sign that no typed word has.
import { sql, type RawBuilder } from 'kysely';

/** Well inside PostgreSQL's 2 kB for a lexeme, in any script. */
const MAX_TAG_CHARACTERS = 250;

export type TagValues = Record<string, (string | number | null | undefined | false)[]>;

/** `{ skill: ['go', null] }` gives `skill:go`. */
export function tagsFrom(kinds: TagValues): string[] {
  const tags = Object.entries(kinds).flatMap(([kind, values]) =>
    values.flatMap((value) => (value == null || value === false ? [] : [`${kind}:${value}`])),
  );
  return [...new Set(tags)];
}

/** A word as `tsvector` and `tsquery` write it. */
export function quoted(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}

/** A tag as `tsvector` and `tsquery` write it. */
export function tagged(tag: string): string {
  return quoted(`=${[...tag].slice(0, MAX_TAG_CHARACTERS).join('')}`);
}

function joined(queries: string[], operator: string): string {
  const given = queries.filter(Boolean);
  return given.length > 1 ? `(${given.join(operator)})` : (given[0] ?? '');
}

/** These join the texts of `tsquery`s, leaving out empty ones. */
export const allOf = (queries: string[]): string => joined(queries, ' & ');
export const anyOf = (queries: string[]): string => joined(queries, ' | ');

export function asQuery(text: string): RawBuilder<string> {
  return sql`${text}::tsquery`;
}
