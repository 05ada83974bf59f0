import { wordsOf } from '@community/domain/search';
import { sql, type RawBuilder } from 'kysely';

const MAX_QUERY_WORDS = 12;
const LINKING_WORDS = new Set(['of', 'and', 'the', 'for', 'de']);

/** The value of a `tsvector` column that holds the folded words of these texts. */
export function searchWords(...texts: (string | null | undefined)[]): RawBuilder<string> {
  return sql`array_to_tsvector(${wordsOf(texts.join(' '))}::text[])`;
}

/** The `tsquery` for words that start with each word typed. A single letter must match whole; no word, nothing. */
export function prefixQuery(typed: string): RawBuilder<string | null> {
  const words = wordsOf(typed).slice(0, MAX_QUERY_WORDS);
  // A word holds only letters, digits, + and #, so quoting it needs no escapes.
  const query = words.map((word) => `'${word}'${[...word].length > 1 ? ':*' : ''}`).join(' & ');
  return sql`${query || null}::tsquery`;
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
