import { fold } from '@community/domain/core';
import type { SuggestedField } from '@community/domain/people';
import { wordsOf } from '@community/domain/search';
import { sql } from 'kysely';
import { codeOf } from '#modules/finder';
import type { Context } from '#platform/context';
import { runPrepared } from '#platform/database/prepared';
import { initialsOf, typedWords } from '#platform/text-search';
import { FIELD, type Facts } from './terms';
import { mayHaveTypo, oneSlipApart, shortenings } from './typos';

const MAX_SUGGESTIONS = 6;
const MAX_CORRECTIONS = 16;
const MAX_COMPLETIONS = 16;
/** The letter before the terms and lookups of a whole name, and of a single word. */
const WHOLE = { institute: 'I', profession: 'P' } as const;
const WORD = 'w';

/** A whole institute or profession, as a member wrote it. */
export interface Name {
  term: string;
  text: string;
}

export const wholeNameTerm = (field: SuggestedField, text: string): string =>
  WHOLE[field] + codeOf(field, fold(text));

export function namesOf({ profession, education }: Facts): Name[] {
  const named = (field: SuggestedField, text: string): Name => ({
    term: wholeNameTerm(field, text),
    text,
  });
  const institutes = education.map(({ institute }) => named('institute', institute));
  return profession ? [named('profession', profession), ...institutes] : institutes;
}

/** What the vocabulary knows of a typed word. */
export interface Spellings {
  /** The words in use that start with it, itself included; null if they are too many to list. */
  completions: string[] | null;
  /** The commonest words in use that are one slip away. */
  corrections: string[];
}

/** The vocabulary's terms for the words and whole names among one member's terms. */
function countedIn(terms: string[]): Set<string> {
  const counted = new Set<string>();
  for (const term of terms) {
    if (term[0] === FIELD.any || term[0] === FIELD.institute) counted.add(WORD + term.slice(1));
    if (term[0] === WHOLE.institute || term[0] === WHOLE.profession) counted.add(term);
  }
  return counted;
}

function entryOf(term: string, name = ''): { text: string; lookups: string } {
  const kind = term.slice(0, 1);
  const text = kind === WORD ? term.slice(1) : name;
  const lookups = kind === WORD ? shortenings(text) : wordsOf(`${name} ${initialsOf(name)}`);
  return { text, lookups: lookups.map((lookup) => `'${kind}${lookup}'`).join(' ') };
}

/** Takes members' terms before and after a change, and forgets what nobody uses any more. */
export async function recount(
  tx: Context,
  before: string[][],
  after: string[][],
  names: Name[],
): Promise<void> {
  const changes = new Map<string, number>();
  const count = (members: string[][], step: number): void => {
    for (const terms of members)
      for (const term of countedIn(terms)) changes.set(term, (changes.get(term) ?? 0) + step);
  };
  count(before, -1);
  count(after, 1);
  const written = new Map(names.map(({ term, text }) => [term, text]));
  const rows = [...changes]
    .filter(([, uses]) => uses !== 0)
    .map(([term, uses]) => ({ term, uses, ...entryOf(term, written.get(term)) }));
  if (rows.length === 0) return;
  // Rows are locked in one order, so that two saves cannot wait for each other.
  const { rows: counted } = await sql<{ term: string; uses: number }>`
    insert into vocabulary select * from json_populate_recordset(null::vocabulary, ${JSON.stringify(rows)})
    order by term on conflict (term) do update set uses = vocabulary.uses + excluded.uses
    returning term, uses`.execute(tx.db);
  const unused = counted.filter(({ uses }) => uses <= 0).map(({ term }) => term);
  if (unused.length > 0)
    await sql`delete from vocabulary where term = any (${unused}::text[])`.execute(tx.db);
}

function slipLookups(word: string): string | null {
  if (!mayHaveTypo(word)) return null;
  return shortenings(word)
    .map((short) => `'${WORD}${short}'`)
    .join(' | ');
}

/** Looks up all of a search's words at once. */
export async function spellingsOf(ctx: Context, words: string[]): Promise<Map<string, Spellings>> {
  if (words.length === 0) return new Map();
  const query = sql`
    select word,
      array(select text from vocabulary
        where term >= ${WORD} || word and term < ${WORD} || word || chr(1114111)
        order by term limit ${sql.lit(MAX_COMPLETIONS + 1)}) as starting,
      array(select text from vocabulary where lookups @@ slips
        order by uses desc, term limit ${sql.lit(10 * MAX_CORRECTIONS)}) as near
    from unnest(${words}::text[], ${words.map(slipLookups)}::tsquery[]) as typed (word, slips)`;
  type Row = { word: string; starting: string[]; near: string[] };
  const rows = await runPrepared<Row>(ctx.db, query.compile(ctx.db));
  return new Map(
    rows.map(({ word, starting, near }) => [
      word,
      {
        completions: starting.length > MAX_COMPLETIONS ? null : starting,
        corrections: near.filter((other) => oneSlipApart(word, other)).slice(0, MAX_CORRECTIONS),
      },
    ]),
  );
}

/** The commonest institutes or professions with a word that starts with each typed one. */
export async function suggest(ctx: Context, field: SuggestedField, typed: string): Promise<string[]> {
  const starts = typedWords(typed).map((word) => `'${WHOLE[field]}${word}':*`);
  if (starts.length === 0) return [];
  const rows = await ctx.db
    .selectFrom('vocabulary')
    .select('text')
    .where(sql<boolean>`lookups @@ ${starts.join(' & ')}::tsquery`)
    .orderBy(sql`uses desc, term`)
    .limit(MAX_SUGGESTIONS)
    .execute();
  return rows.map(({ text }) => text);
}
