import { muteAlerts } from '#modules/alerts';
import { attachPhotos } from '#modules/media';
import type { Context } from '#platform/context';
import { refreshScreens, saveAnswer, tellAttendees } from './attendance';
import { involves, lockOwnEvent, requireScheduled, selectEvents, stillScheduled } from './queries';
import type { EventRow } from './tables';

async function callOff(tx: Context, event: EventRow): Promise<void> {
  await tx.db.updateTable('events').set({ status: 'cancelled' }).where('id', '=', event.id).execute();
  await muteAlerts(tx, event.id, ['event:changed']);
  await tellAttendees(tx, event, 'event:cancelled');
  refreshScreens(tx, event.id);
}

/** Cancelling twice is harmless, so a lost reply can be sent again. */
export function cancelEvent(ctx: Context, viewerId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const event = await lockOwnEvent(tx, viewerId, id);
    if (event.status === 'cancelled') return;
    requireScheduled(tx, event);
    await callOff(tx, event);
  });
}

async function erase(tx: Context, event: EventRow): Promise<void> {
  if (stillScheduled(tx, event)) await callOff(tx, event);
  else refreshScreens(tx, event.id);
  await attachPhotos(tx, event.ownerId, event.id, []);
  await tx.db.deleteFrom('events').where('id', '=', event.id).execute();
}

export function deleteEvent(ctx: Context, viewerId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => erase(tx, await lockOwnEvent(tx, viewerId, id)));
}

/** A moderator's removal. */
export async function removeEvent(tx: Context, id: string): Promise<void> {
  const event = await selectEvents(tx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
  if (event) await erase(tx, event);
}

/** Cancels what a departing member organises, and takes her out of every count. */
export async function withdrawMember(tx: Context, memberId: string): Promise<void> {
  const events = await selectEvents(tx).where(involves(memberId)).orderBy('id').forNoKeyUpdate().execute();
  for (const event of events) {
    if (event.ownerId === memberId && stillScheduled(tx, event)) await callOff(tx, event);
    await saveAnswer(tx, event.id, memberId, false);
  }
}

/** Reads already show these as past. Storing it keeps them out of the lists' indexes. */
export async function retireEnded(ctx: Context): Promise<void> {
  const ended = ctx.db
    .selectFrom('events')
    .select('id')
    .where('status', '=', 'scheduled')
    .where('endAt', '<=', ctx.now())
    .forNoKeyUpdate()
    .skipLocked();
  await ctx.db.updateTable('events').set({ status: 'past' }).where('id', 'in', ended).execute();
}
