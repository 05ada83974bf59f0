import { fold } from '@community/domain/core';
import type { SuggestedField } from '@community/domain/people';
import { wordsOf } from '@community/domain/search';
import { sql } from 'kysely';
import { codeOf } from '#modules/finder';
import type { Context } from '#platform/context';
import { initialsOf, typedWords } from '#platform/text-search';
import { FIELD, type Facts } from './terms';
import { mayHaveTypo, oneSlipApart, shortenings } from './typos';

const MAX_SUGGESTIONS = 6;
const MAX_CORRECTIONS = 8;
/** The letter before the terms and lookups of a whole name. Lookups of single words have `SLIP`. */
const WHOLE = { institute: 'I', profession: 'P' } as const;
const SLIP = 's';

/** A whole institute or profession, as a member wrote it. */
export interface Name {
  term: string;
  text: string;
}

export function namesOf({ profession, education }: Facts): Name[] {
  const named = (field: SuggestedField, text: string): Name => ({
    term: WHOLE[field] + codeOf(field, fold(text)),
    text,
  });
  const institutes = education.map(({ institute }) => named('institute', institute));
  return profession ? [named('profession', profession), ...institutes] : institutes;
}

const isName = (term: string): boolean => term[0] === WHOLE.institute || term[0] === WHOLE.profession;
const isWord = (term: string): boolean => term[0] === FIELD.any || term[0] === FIELD.institute;

function entryOf(term: string, name = ''): { text: string; lookups: string } {
  const text = isWord(term) ? term.slice(1) : name;
  const lookups = isWord(term)
    ? shortenings(text).map((short) => SLIP + short)
    : wordsOf(`${name} ${initialsOf(name)}`).map((word) => term.slice(0, 1) + word);
  return { text, lookups: lookups.map((lookup) => `'${lookup}'`).join(' ') };
}

/** Counts the terms that members gained and lost, and forgets those that nobody uses any more. */
export async function recount(tx: Context, lost: string[], gained: string[], names: Name[]): Promise<void> {
  const changes = new Map<string, number>();
  for (const term of lost) changes.set(term, (changes.get(term) ?? 0) - 1);
  for (const term of gained) changes.set(term, (changes.get(term) ?? 0) + 1);
  const written = new Map(names.map(({ term, text }) => [term, text]));
  const rows = [...changes]
    .filter(([term, uses]) => uses !== 0 && (isWord(term) || isName(term)))
    .map(([term, uses]) => ({ term, uses, ...entryOf(term, written.get(term)) }));
  if (rows.length === 0) return;
  // Rows are locked in one order, so that two saves cannot wait for each other.
  await sql`
    insert into vocabulary select * from json_populate_recordset(null::vocabulary, ${JSON.stringify(rows)})
    order by term on conflict (term) do update set uses = vocabulary.uses + excluded.uses`.execute(tx.db);
  const fewer = rows.filter(({ uses }) => uses < 0).map(({ term }) => term);
  if (fewer.length > 0)
    await sql`delete from vocabulary where term = any (${fewer}::text[]) and uses <= 0`.execute(tx.db);
}

async function lookUp(ctx: Context, query: string, limit: number): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('vocabulary')
    .select('text')
    .where(sql<boolean>`lookups @@ ${query}::tsquery`)
    .orderBy(sql`uses desc, term`)
    .limit(limit)
    .execute();
  return rows.map(({ text }) => text);
}

/** The commonest words in use that are one slip away from a typed one. */
export async function correctionsOf(ctx: Context, typed: string): Promise<string[]> {
  if (!mayHaveTypo(typed)) return [];
  const lookups = shortenings(typed).map((short) => `'${SLIP}${short}'`);
  const near = await lookUp(ctx, lookups.join(' | '), 10 * MAX_CORRECTIONS);
  return [...new Set(near)].filter((word) => oneSlipApart(typed, word)).slice(0, MAX_CORRECTIONS);
}

/** The commonest institutes or professions with a word that starts with each typed one. */
export async function suggest(ctx: Context, field: SuggestedField, typed: string): Promise<string[]> {
  const starts = typedWords(typed).map((word) => `'${WHOLE[field]}${word}':*`);
  return starts.length > 0 ? lookUp(ctx, starts.join(' & '), MAX_SUGGESTIONS) : [];
}
