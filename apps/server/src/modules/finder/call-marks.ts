import { DAY_MS } from '@community/domain/core';
import { CALL_MARK_DAYS, MAX_CALL_MARKS, type CallList, type CallMark } from '@community/domain/finder';
import { lockMember, notBlocked } from '#modules/members';
import type { Context } from '#platform/context';
import { found, refuse } from '#platform/errors';

const oldestKept = (ctx: Context): string => ctx.fromNow(-CALL_MARK_DAYS * DAY_MS);

export async function readCallList(ctx: Context, memberId: string): Promise<CallList> {
  const rows = await ctx.db
    .selectFrom('callMarks')
    .innerJoin('donorListings', 'donorListings.memberId', 'callMarks.donorId')
    .select(['card', 'mark', 'markedAt'])
    .where('callMarks.memberId', '=', memberId)
    .where('markedAt', '>', oldestKept(ctx))
    .where(notBlocked(memberId, 'callMarks.donorId'))
    .orderBy('markedAt', 'desc')
    .execute();
  return { items: rows.map(({ card, ...marked }) => ({ ...card, ...marked })) };
}

export function markDonor(ctx: Context, memberId: string, donorId: string, mark: CallMark): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    const listing = tx.db.selectFrom('donorListings').select('memberId').where('memberId', '=', donorId);
    found(await listing.where(notBlocked(memberId, 'memberId')).executeTakeFirst());
    const { items } = await readCallList(tx, memberId);
    if (items.filter(({ id }) => id !== donorId).length >= MAX_CALL_MARKS)
      throw refuse(409, 'callListFull', 'finder.tooManyMarks', { limit: MAX_CALL_MARKS });
    const marked = { mark, markedAt: tx.now() };
    await tx.db
      .insertInto('callMarks')
      .values({ memberId, donorId, ...marked })
      .onConflict((conflict) => conflict.columns(['memberId', 'donorId']).doUpdateSet(marked))
      .execute();
  });
}

/** Removes the mark on one donor, or all of a member's marks. */
export async function clearMarks(ctx: Context, memberId: string, donorId?: string): Promise<void> {
  const own = ctx.db.deleteFrom('callMarks').where('memberId', '=', memberId);
  await (donorId ? own.where('donorId', '=', donorId) : own).execute();
}

export async function dropOldMarks(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('callMarks').where('markedAt', '<=', oldestKept(ctx)).execute();
}
