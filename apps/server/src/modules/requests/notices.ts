import type { AlertKind } from '@community/domain/alerts';
import { MAX_ALERTED, REQUEST_SEEN, REQUEST_UPDATED } from '@community/domain/requests';
import { sendAlerts } from '#modules/alerts';
import { findRecipients } from '#modules/finder';
import type { Context } from '#platform/context';
import { CALLS_FOR_HELP } from './queries';
import type { RequestRow } from './tables';

/** Sends an alert about a request, worded from its present state, and returns who got it. */
export function notify(
  tx: Context,
  request: RequestRow,
  kind: AlertKind,
  recipients: string[],
  from: { actorId?: string; occasion?: string } = {},
): Promise<string[]> {
  const { id, ownerId, bloodGroup, units, place, city, status } = request;
  const details = { bloodGroup, units, place, city, status };
  return sendAlerts(tx, { kind, targetId: id, recipients, details, actorId: ownerId, ...from });
}

export async function responderIds(tx: Context, requestId: string): Promise<string[]> {
  const rows = await tx.db
    .selectFrom('responses')
    .select('donorId')
    .where('requestId', '=', requestId)
    .execute();
  return rows.map(({ donorId }) => donorId);
}

export async function alertedIds(ctx: Context, requestId: string, kinds: AlertKind[]): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('alerts')
    .select('memberId')
    .where('targetId', '=', requestId)
    .where('kind', 'in', kinds)
    .execute();
  return rows.map(({ memberId }) => memberId);
}

/** Alerts the nearest donors who have not heard of the request yet, as far as its cap allows. */
export async function alertNewDonors(tx: Context, request: RequestRow): Promise<void> {
  const limit = MAX_ALERTED - request.alertsSent;
  if (limit <= 0) return;
  const except = [
    ...(await alertedIds(tx, request.id, CALLS_FOR_HELP)),
    ...(await responderIds(tx, request.id)),
  ];
  const recipients = await findRecipients(tx, request, { limit, except });
  const alerted = await notify(tx, request, 'request:new', recipients, { occasion: 'posted' });
  await tx.db
    .updateTable('requests')
    .set({ alertsSent: request.alertsSent + alerted.length })
    .where('id', '=', request.id)
    .execute();
}

/** Makes every screen that shows the request load it again. */
export function refreshScreens(tx: Context, id: string): void {
  tx.afterCommit(() => tx.realtime.emit(`request:${id}`, REQUEST_UPDATED, { id }));
}

/** Moves the "seen" figure on the owners' boards. */
export async function reportSeen(
  tx: Context,
  alerts: { kind: AlertKind; targetId: string }[],
): Promise<void> {
  const calls = alerts.filter(({ kind }) => CALLS_FOR_HELP.includes(kind));
  for (const id of new Set(calls.map(({ targetId }) => targetId))) {
    tx.afterCommit(() => tx.realtime.emit(`board:${id}`, REQUEST_SEEN, { id }));
  }
}
