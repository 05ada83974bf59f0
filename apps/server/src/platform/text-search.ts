import { wordsOf } from '@community/domain/search';
import { sql, type RawBuilder } from 'kysely';

export const MAX_QUERY_WORDS = 12;
const LINKING_WORDS = new Set(['of', 'and', 'the', 'for', 'de']);

/** The value of a `tsvector` column that holds the folded words of these texts. */
export function searchWords(...texts: (string | null | undefined)[]): RawBuilder<string> {
  return sql`array_to_tsvector(${wordsOf(texts.join(' '))}::text[])`;
}

/** The text of a `tsquery` for words that start with each of these. A single letter must match whole. */
export function startsOf(words: string[]): string {
  // A word holds only letters, digits, + and #, so quoting it needs no escapes.
  return words.map((word) => `'${word}'${[...word].length > 1 ? ':*' : ''}`).join(' & ');
}

/** The `tsquery` for words that start with each word typed. With no word, it finds nothing. */
export function prefixQuery(typed: string): RawBuilder<string | null> {
  return sql`${startsOf(wordsOf(typed).slice(0, MAX_QUERY_WORDS)) || null}::tsquery`;
}

/** "BUET" for "Bangladesh University of Engineering and Technology". */
export function initialsOf(name: string): string {
  const words = wordsOf(name).filter((word) => /^[a-z]/.test(word) && !LINKING_WORDS.has(word));
  return words.length > 1 ? words.map((word) => word[0]).join('') : '';
}

/** Without its linking words, "University of Dhaka" also finds "Dhaka University". */
export function typedWords(typed: string): string[] {
  const words = wordsOf(typed).slice(0, MAX_QUERY_WORDS);
  const telling = words.filter((word) => !LINKING_WORDS.has(word));
  return telling.length > 0 ? telling : words;
}
