import type { EventDetail, EventStatus, EventSummary } from '@community/domain/events';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { summaryOf, visibleTo } from '#modules/members';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { found, notYours, refuse } from '#platform/errors';
import type { EventRow } from './tables';

export type SummaryQuery = SelectQueryBuilder<Tables, 'events', EventSummary>;

/** Counted on each read, so it cannot drift from the rows. */
export const goingCount = sql<number>`(select count(*) from rsvps where event_id = events.id)`.as(
  'goingCount',
);

/** Its organiser keeps an event that is hidden for review. */
export function readableBy(viewerId: string): RawBuilder<boolean> {
  return sql`((events.owner_id = ${viewerId} or not events.hidden) and ${visibleTo(viewerId, 'events.ownerId')})`;
}

/** The events that a member organises or is going to. */
export function involves(memberId: string): RawBuilder<boolean> {
  return sql`events.id = any (array(
    select own.id from events own where own.owner_id = ${memberId}
    union all select event_id from rsvps where user_id = ${memberId}))`;
}

export function selectSummaries(ctx: Context, viewerId: string): SummaryQuery {
  return ctx.db
    .selectFrom('events')
    .select(['id', 'ownerId', 'title', 'kind', 'startAt', 'endAt', 'timeZone', 'coverUrl', 'hidden'])
    .select(['venue', 'city', 'country', 'geo', 'createdAt', goingCount])
    .select([
      sql<EventStatus>`case when status = 'scheduled' and end_at <= ${ctx.now()} then 'past' else status end`.as(
        'status',
      ),
      sql<boolean>`coalesce((select true from rsvps where event_id = events.id and user_id = ${viewerId}), false)`.as(
        'going',
      ),
    ]);
}

export function findEvent(ctx: Context, viewerId: string, id: string): Promise<EventDetail | undefined> {
  return selectSummaries(ctx, viewerId)
    .select(['details', 'contactInfo', summaryOf('events.ownerId').as('owner')])
    .where('id', '=', id)
    .where(readableBy(viewerId))
    .executeTakeFirst();
}

export function selectEvents(ctx: Context): SelectQueryBuilder<Tables, 'events', EventRow> {
  return ctx.db.selectFrom('events').selectAll();
}

export async function lockEvent(tx: Context, viewerId: string, id: string): Promise<EventRow> {
  return found(
    await selectEvents(tx)
      .where('id', '=', id)
      .where(readableBy(viewerId))
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

export async function lockOwnEvent(tx: Context, viewerId: string, id: string): Promise<EventRow> {
  const event = await lockEvent(tx, viewerId, id);
  if (event.ownerId !== viewerId) throw notYours();
  return event;
}

export function stillScheduled(ctx: Context, event: EventRow): boolean {
  return event.status === 'scheduled' && event.endAt > ctx.now();
}

export function requireScheduled(ctx: Context, event: EventRow): void {
  if (stillScheduled(ctx, event)) return;
  throw refuse(409, 'eventClosed', event.status === 'cancelled' ? 'events.cancelled' : 'events.past');
}
