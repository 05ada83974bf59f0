import { fold, todayIn, type Problems } from '@community/domain/core';
import {
  educationEntry,
  educationProblems,
  MAX_ENTRIES,
  workEntry,
  workProblems,
  type EducationEntry,
  type EducationInput,
  type WorkEntry,
  type WorkInput,
} from '@community/domain/members';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { found, refuse, requireNoProblems } from '#platform/errors';
import { announceChange, lockMember } from './changes';

export interface Entries {
  education: EducationEntry[];
  work: WorkEntry[];
}
export interface EntryInputs {
  education: EducationInput;
  work: WorkInput;
}
export type EntryKind = keyof EntryInputs;

interface EntryRules<Input> {
  problems(entry: Input, thisYear: number): Problems;
  foldedName(entry: Input): { instituteKey: string } | { companyKey: string };
}

const RULES: { [Kind in EntryKind]: EntryRules<EntryInputs[Kind]> } = {
  education: {
    problems: educationProblems,
    foldedName: ({ institute }) => ({ instituteKey: fold(institute) }),
  },
  work: { problems: workProblems, foldedName: ({ company }) => ({ companyKey: fold(company) }) },
};

/** All of a member's entries, latest first. `publicEntries` picks what strangers may see. */
export async function readEntries(ctx: Context, memberId: string): Promise<Entries> {
  const education = await ctx.db
    .selectFrom('education')
    .select(educationEntry.keyof().options)
    .where('memberId', '=', memberId)
    .orderBy(sql`batch_year desc, to_month desc, from_year desc, institute_key, id`)
    .execute();
  const work = await ctx.db
    .selectFrom('work')
    .select(workEntry.keyof().options)
    .where('memberId', '=', memberId)
    .orderBy(sql`to_year desc, to_month desc, from_year desc, from_month desc, company_key, id`)
    .execute();
  return { education, work };
}

/** Checks an entry and adds the columns that come from it. */
async function asRow<Kind extends EntryKind>(
  tx: Context,
  memberId: string,
  kind: Kind,
  entry: EntryInputs[Kind],
): Promise<object> {
  const { timeZone } = await lockMember(tx, memberId);
  requireNoProblems(RULES[kind].problems(entry, Number(todayIn(timeZone, tx.clock.now()).slice(0, 4))));
  return { ...entry, ...RULES[kind].foldedName(entry) };
}

/** Adds entries of one kind, with the given ids, up to the limit. */
export function addEntries<Kind extends EntryKind>(
  ctx: Context,
  memberId: string,
  kind: Kind,
  entries: (EntryInputs[Kind] & { id: string })[],
): Promise<void> {
  const table: EntryKind = kind;
  return ctx.transaction(async (tx) => {
    for (const entry of entries) {
      const row = await asRow(tx, memberId, kind, entry);
      await tx.db
        .insertInto(table)
        .values({ ...row, id: entry.id, memberId, createdAt: tx.now() })
        .execute();
    }
    const kept = await tx.db.selectFrom(table).select('id').where('memberId', '=', memberId).execute();
    if (kept.length > MAX_ENTRIES)
      throw refuse(409, 'entryLimit', 'members.entryLimit', { limit: MAX_ENTRIES });
    await announceChange(tx, memberId);
  });
}

export async function readEntry(
  ctx: Context,
  memberId: string,
  kind: EntryKind,
  id: string,
): Promise<EducationEntry | WorkEntry> {
  return found((await readEntries(ctx, memberId))[kind].find((entry) => entry.id === id));
}

export function changeEntry<Kind extends EntryKind>(
  ctx: Context,
  memberId: string,
  kind: Kind,
  id: string,
  changes: Partial<EntryInputs[Kind]>,
): Promise<void> {
  const table: EntryKind = kind;
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    const entry = {
      ...(await readEntry(tx, memberId, kind, id)),
      ...changes,
    } as unknown as EntryInputs[Kind];
    await tx.db
      .updateTable(table)
      .set(await asRow(tx, memberId, kind, entry))
      .where('id', '=', id)
      .execute();
    await announceChange(tx, memberId);
  });
}

export function deleteEntry(ctx: Context, memberId: string, kind: EntryKind, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    found(
      await tx.db
        .deleteFrom(kind)
        .where('id', '=', id)
        .where('memberId', '=', memberId)
        .returning('id')
        .executeTakeFirst(),
    );
    await announceChange(tx, memberId);
  });
}
