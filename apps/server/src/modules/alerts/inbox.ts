import type { AlertKind, InboxAlert } from '@community/domain/alerts';
import { DAY_MS, type Page, type PageQuery } from '@community/domain/core';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { runHooks } from '#platform/feature';
import { pageInTimeOrder } from '#platform/paging';

const ALERT_LIFE_MS = 400 * DAY_MS;

export const ALERT_COLUMNS = ['id', 'kind', 'targetId', 'details', 'createdAt', 'seenAt'] as const;
export const actorName = sql<
  string | null
>`(select display_name from members where id = actor_id and listed)`.as('actorName');

export function listAlerts(ctx: Context, memberId: string, page: PageQuery): Promise<Page<InboxAlert>> {
  const query = ctx.db
    .selectFrom('alerts')
    .select([...ALERT_COLUMNS, actorName])
    .where('memberId', '=', memberId);
  return pageInTimeOrder(query, { time: 'createdAt', id: 'id', direction: 'desc' }, page);
}

export function countUnseen(ctx: Context, memberId: string): Promise<{ count: number }> {
  return ctx.db
    .selectFrom('alerts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('memberId', '=', memberId)
    .where('seenAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Marks the member's alerts as seen: those with the given ids, those about one record, or all. */
export function markSeen(
  ctx: Context,
  memberId: string,
  which: { ids?: string[]; targetId?: string },
): Promise<void> {
  return ctx.transaction(async (tx) => {
    let unseen = tx.db
      .updateTable('alerts')
      .set({ seenAt: tx.now() })
      .where('memberId', '=', memberId)
      .where('seenAt', 'is', null);
    if (which.ids) unseen = unseen.where(sql<boolean>`id = any (${which.ids}::uuid[])`);
    if (which.targetId) unseen = unseen.where('targetId', '=', which.targetId);
    const seen = await unseen.returning(['kind', 'targetId']).execute();
    if (seen.length > 0) await runHooks(tx, (feature) => feature.onAlertsSeen?.(tx, seen));
  });
}

/** Removes the alerts that two members have caused each other. */
export async function forgetBetween(tx: Context, one: string, other: string): Promise<void> {
  await tx.db
    .deleteFrom('alerts')
    .where('memberId', 'in', [one, other])
    .where('actorId', 'in', [one, other])
    .execute();
}

/** Takes these alerts out of every inbox. */
export async function dropAlerts(tx: Context, targetId: string, kinds: AlertKind[]): Promise<void> {
  await tx.db.deleteFrom('alerts').where('targetId', '=', targetId).where('kind', 'in', kinds).execute();
}

/** Takes back what one member caused: in every inbox, or only in one member's or about one record. */
export async function dropAlertsFrom(
  tx: Context,
  which: { actorId: string; kind: AlertKind; memberId?: string; targetId?: string },
): Promise<void> {
  await tx.db
    .deleteFrom('alerts')
    .where((eb) => eb.and(which))
    .execute();
}

export async function dropOldAlerts(ctx: Context): Promise<void> {
  const oldest = ctx.fromNow(-ALERT_LIFE_MS);
  await ctx.db.deleteFrom('alerts').where('createdAt', '<', oldest).execute();
}
