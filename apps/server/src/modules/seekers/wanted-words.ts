import { skillPhrase } from '@community/domain/jobs';
import { wordsOf } from '@community/domain/search';
import { isKnownSkill, skillName } from '@community/domain/seekers';
import { sql, type RawBuilder } from 'kysely';
import { allOf, anyOf, asQuery, quoted, tagged } from '#platform/tags';
import { prefixQuery } from '#platform/text-search';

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
function textQuery(typed: string): RawBuilder<string | null> {
  if (!isKnownSkill(typed)) return prefixQuery(typed);
  const skill = asQuery(anyOf([tagged(skillPhrase(typed)), allOf(wordsOf(skillName(typed)).map(quoted))]));
  return MATCHED_WHOLE.has(skillName(typed)) ? skill : sql`(${skill} || ${prefixQuery(typed)})`;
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
