import { skillPhrase } from '@community/domain/jobs';
import { wordsOf } from '@community/domain/search';
import { isKnownSkill, skillName } from '@community/domain/seekers';
import { sql, type RawBuilder } from 'kysely';
import { allOf, anyOf, asQuery, quoted, tagged } from '#platform/tags';
import { prefixQuery } from '#platform/text-search';

/** The name of a known skill means that skill, so that "Java" does not find JavaScript. */
function textQuery(typed: string): RawBuilder<string | null> {
  if (!isKnownSkill(typed)) return prefixQuery(typed);
  return asQuery(anyOf([tagged(skillPhrase(typed)), allOf(wordsOf(skillName(typed)).map(quoted))]));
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
