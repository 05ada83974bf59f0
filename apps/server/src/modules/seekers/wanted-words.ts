import { skillPhrase } from '@community/domain/jobs';
import { wordsInOrder, wordsOf } from '@community/domain/search';
import { phrasesIn, type Phrase } from '@community/domain/seekers';
import { sql, type RawBuilder } from 'kysely';
import { allOf, anyOf, asQuery, quoted, tagged } from '#platform/tags';
import { MAX_QUERY_WORDS, startsOf } from '#platform/text-search';

/** Skills with a name that begins unrelated words, as "Java" begins JavaScript and "Excel" excellent. */
const MATCHED_WHOLE = new Set([
  'Java',
  'JavaScript',
  'TypeScript',
  'C',
  'R',
  'Go',
  'Git',
  'Rust',
  'Excel',
  'Word',
  '.NET',
  'SQL',
]);

/** A known skill is found under any of its names, besides the words that begin as typed. */
function phraseQuery({ words, skill }: Phrase): string {
  if (!skill) return startsOf(words);
  const asTyped = MATCHED_WHOLE.has(skill) ? allOf(words.map(quoted)) : startsOf(words);
  return anyOf([...new Set([tagged(skillPhrase(skill)), allOf(wordsOf(skill).map(quoted)), asTyped])]);
}

function textQuery(typed: string): RawBuilder<string | null> {
  const phrases = phrasesIn(wordsInOrder(typed).slice(0, MAX_QUERY_WORDS));
  return sql`${allOf(phrases.map(phraseQuery)) || null}::tsquery`;
}

/** The `tsquery` for seekers or jobs that have the typed text and all of the tags. */
export function wantedWords(
  typed: string | null | undefined,
  tags: string[],
): RawBuilder<string | null> | undefined {
  const hasTags = asQuery(allOf(tags.map(tagged)));
  if (tags.length === 0) return typed ? textQuery(typed) : undefined;
  return typed ? sql`(${textQuery(typed)} && ${hasTags})` : hasTags;
}
