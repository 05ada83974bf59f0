import { DAY_MS } from '@community/domain/core';
import type { DeletionReceipt } from '@community/domain/trust';
import { sql } from 'kysely';
import { closeAccount } from '#modules/accounts';
import { lockMember, setStanding } from '#modules/members';
import type { Context } from '#platform/context';
import { runHooks } from '#platform/feature';
import { appendToLedger } from '#platform/ledger';

/** A purge takes the notices of her cancelled posts with it, so they get this long to be read. */
const PURGE_AFTER_MS = 3 * DAY_MS;
const PROMISED_WITHIN_MS = 7 * DAY_MS;
const PURGES_PER_SWEEP = 100;

function withdraw(ctx: Context, memberId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    if ((await lockMember(tx, memberId)).status !== 'active') return;
    await setStanding(tx, memberId, { status: 'deletionRequested' });
    await runHooks(tx, (feature) => feature.onMemberWithdrawn?.(tx, memberId));
    await closeAccount(tx, memberId);
    await tx.db.insertInto('deletions').values({ memberId, requestedAt: tx.now() }).execute();
  });
}

/** Hides a member and her posts, ends her sign-ins, and queues her purge. */
export async function requestDeletion(ctx: Context, memberId: string): Promise<DeletionReceipt> {
  // A full disk must not keep her visible, and the purge writes to the ledger again.
  await appendToLedger(ctx.settings, memberId).catch((err) =>
    ctx.log.error({ err }, 'The ledger was not written'),
  );
  // Last, so that her app hears this answer before it learns that its sign-in has ended.
  await withdraw(ctx, memberId);
  const purgeBy = ctx.fromNow(PROMISED_WITHIN_MS);
  return { id: memberId, status: 'deletionRequested', purgeBy };
}

/** One transaction, so an interrupted purge is simply still due. Foreign keys carry it to her records. */
function purge(ctx: Context, memberId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await runHooks(tx, (feature) => feature.onMemberPurged?.(tx, memberId));
    await tx.db.deleteFrom('members').where('id', '=', memberId).execute();
    await tx.db.deleteFrom('limitCounters').where('counter', 'like', `%${memberId}%`).execute();
    await tx.db
      .updateTable('deletions')
      .set({ purgedAt: tx.now() })
      .where('memberId', '=', memberId)
      .execute();
  });
}

/** Purges those who are due. One that fails does not hold up the rest. */
export async function purgeDue(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('deletions')
    .select('memberId')
    .where('purgedAt', 'is', null)
    .where('requestedAt', '<=', ctx.fromNow(-PURGE_AFTER_MS))
    .orderBy('requestedAt')
    .limit(PURGES_PER_SWEEP)
    .execute();
  if (due.length === 0) return;
  const failures: unknown[] = [];
  const keep = (error: unknown): number => failures.push(error);
  await appendToLedger(ctx.settings, ...due.map(({ memberId }) => memberId)).catch(keep);
  for (const { memberId } of due) await purge(ctx, memberId).catch(keep);
  if (failures.length > 0) throw failures[0];
}

/** After a restore, erases the deleted members whom the backup brought back. Returns how many. */
export async function reapplyDeletions(ctx: Context, deletedIds: string[]): Promise<number> {
  const returned = await ctx.db
    .selectFrom('members')
    .select('id')
    .where(sql<boolean>`id = any (${deletedIds}::uuid[])`)
    .execute();
  for (const { id } of returned) {
    await withdraw(ctx, id);
    await purge(ctx, id);
  }
  return returned.length;
}
