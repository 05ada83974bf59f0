import type { RequestStatus } from '@community/domain/requests';
import { muteAlerts } from '#modules/alerts';
import type { Context } from '#platform/context';
import { notify, refreshScreens, responderIds } from './notices';
import { CALLS_FOR_HELP, isOpen, lockRequest, requireOwner, selectRequest, stillOpen } from './queries';
import type { RequestRow } from './tables';

const SWEEP_BATCH = 100;

/** Closes a locked request, and tells those who offered. An expiry is news to the owner too. */
export async function closeRequest(
  tx: Context,
  request: RequestRow,
  status: Exclude<RequestStatus, 'open'>,
): Promise<void> {
  await tx.db.updateTable('requests').set({ status }).where('id', '=', request.id).execute();
  await muteAlerts(tx, request.id, [...CALLS_FOR_HELP, 'request:changed']);
  const recipients = [
    ...(await responderIds(tx, request.id)),
    ...(status === 'expired' ? [request.ownerId] : []),
  ];
  await notify(tx, { ...request, status }, 'request:closed', recipients, { occasion: 'closed' });
  refreshScreens(tx, request.id);
}

async function erase(tx: Context, request: RequestRow): Promise<void> {
  if (request.status === 'open')
    await closeRequest(tx, request, stillOpen(tx, request) ? 'cancelled' : 'expired');
  await tx.db.deleteFrom('requests').where('id', '=', request.id).execute();
  refreshScreens(tx, request.id);
}

export function deleteRequest(ctx: Context, viewerId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) =>
    erase(tx, requireOwner(await lockRequest(tx, viewerId, id), viewerId)),
  );
}

/** A moderator's removal. */
export async function removeRequest(tx: Context, id: string): Promise<void> {
  const request = await selectRequest(tx, id).forNoKeyUpdate().executeTakeFirst();
  if (request) await erase(tx, request);
}

export async function cancelRequestsOf(tx: Context, ownerId: string): Promise<void> {
  const open = await tx.db
    .selectFrom('requests')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where(isOpen(tx))
    .forNoKeyUpdate()
    .execute();
  for (const request of open) await closeRequest(tx, request, 'cancelled');
}

/** Reads already show these as expired. This stores the status and sends the notices. */
export async function expireRequests(ctx: Context): Promise<void> {
  const expired = await ctx.transaction(async (tx) => {
    const due = await tx.db
      .selectFrom('requests')
      .selectAll()
      .where('status', '=', 'open')
      .where('expiresAt', '<=', tx.now())
      .limit(SWEEP_BATCH)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const request of due) await closeRequest(tx, request, 'expired');
    return due.length;
  });
  if (expired === SWEEP_BATCH) await expireRequests(ctx);
}
