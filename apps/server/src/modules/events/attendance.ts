import { EVENT_UPDATED, RSVP_COUNT, type GoingTally, type RsvpReceipt } from '@community/domain/events';
import { sendAlerts } from '#modules/alerts';
import { lockMember } from '#modules/members';
import type { Context } from '#platform/context';
import { notFound } from '#platform/errors';
import { goingCount, lockEvent, requireScheduled } from './queries';
import type { EventRow } from './tables';

/** Makes every screen that shows the event load it again. */
export function refreshScreens(tx: Context, id: string): void {
  tx.afterCommit(() => tx.realtime.emit(`event:${id}`, EVENT_UPDATED, { id }));
}

export async function tellAttendees(
  tx: Context,
  { id, ownerId, title }: EventRow,
  kind: 'event:changed' | 'event:cancelled',
): Promise<void> {
  const going = await tx.db.selectFrom('rsvps').select('userId').where('eventId', '=', id).execute();
  const recipients = going.map(({ userId }) => userId).filter((userId) => userId !== ownerId);
  await sendAlerts(tx, { kind, targetId: id, recipients, actorId: ownerId, details: { title } });
}

/** The event must be locked, so that each count sent includes every earlier answer. */
export async function saveAnswer(
  tx: Context,
  eventId: string,
  userId: string,
  going: boolean,
): Promise<GoingTally> {
  const change = going
    ? tx.db
        .insertInto('rsvps')
        .values({ eventId, userId, createdAt: tx.now() })
        .onConflict((conflict) => conflict.doNothing())
    : tx.db.deleteFrom('rsvps').where('eventId', '=', eventId).where('userId', '=', userId);
  await change.execute();
  const tally = await tx.db
    .selectFrom('events')
    .select(['id', goingCount])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow();
  tx.afterCommit(() => tx.realtime.emit(`event:${eventId}`, RSVP_COUNT, tally));
  return tally;
}

/** Sets whether a member is going. She can still take back her mark once the event is closed. */
export function answerEvent(
  ctx: Context,
  viewerId: string,
  id: string,
  going: boolean,
): Promise<RsvpReceipt> {
  return ctx.transaction(async (tx) => {
    // Her lock keeps an answer from slipping in behind her own deletion.
    if ((await lockMember(tx, viewerId)).status !== 'active') throw notFound();
    const event = await lockEvent(tx, viewerId, id);
    if (going) requireScheduled(tx, event);
    return { ...(await saveAnswer(tx, id, viewerId, going)), going };
  });
}

/** After a block, neither member is going to the other's events. */
export async function leaveEachOthersEvents(tx: Context, one: string, other: string): Promise<void> {
  const marks = await tx.db
    .selectFrom('events')
    .innerJoin('rsvps', 'rsvps.eventId', 'events.id')
    .select(['eventId', 'userId'])
    .where('userId', 'in', [one, other])
    .where('ownerId', 'in', [one, other])
    .whereRef('userId', '<>', 'ownerId')
    .orderBy('events.id')
    .forNoKeyUpdate()
    .execute();
  for (const { eventId, userId } of marks) await saveAnswer(tx, eventId, userId, false);
}
