import type { AlertKind } from '@community/domain/alerts';
import { sql } from 'kysely';
import { sendAlerts } from '#modules/alerts';
import type { Context } from '#platform/context';

const BATCH = 200;
/** Keeps a backlog, such as after a long outage, from holding up the other sweeps. */
const MAX_BATCHES = 25;

/** Sends one batch of the notices that have fallen due, and tells whether more may wait. */
function sendBatch(
  ctx: Context,
  kind: AlertKind,
  column: 'readyNoticeAt' | 'confirmNoticeAt',
): Promise<boolean> {
  return ctx.transaction(async (tx) => {
    const due = tx.db
      .selectFrom('donors')
      .select('memberId')
      .where(column, '<=', tx.now())
      .orderBy(column)
      .limit(BATCH)
      .forNoKeyUpdate()
      .skipLocked();
    const donors = await tx.db
      .updateTable('donors')
      .set(column, null)
      .where(sql<boolean>`member_id = any (array${due})`)
      .returning('memberId')
      .execute();
    for (const { memberId } of donors)
      await sendAlerts(tx, { kind, targetId: memberId, recipients: [memberId] });
    return donors.length === BATCH;
  });
}

/** Sends "You are ready again" and "Still available?". A status never waits for this. */
export async function sendReminders(ctx: Context): Promise<void> {
  for (const [kind, column] of [
    ['donor:ready', 'readyNoticeAt'],
    ['donor:confirm', 'confirmNoticeAt'],
  ] as const) {
    let batches = 1;
    while ((await sendBatch(ctx, kind, column)) && batches < MAX_BATCHES) batches += 1;
  }
}
