import { wordsOf } from '@community/domain/search';
import { sql, type RawBuilder } from 'kysely';

const MAX_QUERY_WORDS = 12;

/** The value of a `tsvector` column that holds the folded words of these texts. */
export function searchWords(...texts: (string | null | undefined)[]): RawBuilder<string> {
  return sql`array_to_tsvector(${wordsOf(texts.join(' '))}::text[])`;
}

/** Whether such a column has a word starting with each word typed. A single letter must match whole. */
export function matchesWords(column: string, typed: string): RawBuilder<boolean> {
  const words = wordsOf(typed).slice(0, MAX_QUERY_WORDS);
  if (words.length === 0) return sql`false`;
  // A word holds only letters, digits, + and #, so quoting it needs no escapes.
  const query = words.map((word) => `'${word}'${word.length > 1 ? ':*' : ''}`).join(' & ');
  return sql`${sql.ref(column)} @@ ${query}::tsquery`;
}
