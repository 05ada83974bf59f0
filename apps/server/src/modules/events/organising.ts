import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@community/domain/core';
import { scheduleProblems, type EventChanges, type EventInput } from '@community/domain/events';
import type { FastifyRequest } from 'fastify';
import type { RawBuilder } from 'kysely';
import { onSphere } from '#modules/finder';
import { attachPhotos } from '#modules/media';
import { lockMember } from '#modules/members';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import { invalid, requireNoProblems } from '#platform/errors';
import { createOnce } from '#platform/idempotency';
import { spend, type Caller, type Limit } from '#platform/limits';
import { searchWords } from '#platform/text-search';
import { refreshScreens, tellAttendees } from './attendance';
import { cancelEvent } from './closing';
import { lockOwnEvent, requireScheduled } from './queries';
import type { EventRow } from './tables';

const POSTS: Limit = { name: 'eventPosts', windowMs: DAY_MS, perAccount: 50, perAddress: 2000 };
/** Each move alerts everyone who is going. */
const MOVES: Limit = { name: 'eventMoves', windowMs: DAY_MS, perAccount: 50, perAddress: 2000 };
const WHEN_AND_WHERE = ['startAt', 'endAt', 'venue', 'cityKey', 'geo'] as const;

type Fields = Pick<EventRow, keyof EventInput>;

function derivedFrom(event: Fields): { cityKey: string; place: string | null; words: RawBuilder<string> } {
  return {
    cityKey: cityKeyOf(event.country, event.city),
    place: event.geo && onSphere(event.geo),
    words: searchWords(event.title, event.kind, event.venue, event.city, event.details),
  };
}

function attachCover(tx: Context, { ownerId, id, coverUrl }: EventRow): Promise<void> {
  return attachPhotos(tx, ownerId, id, coverUrl ? [coverUrl] : [], 'coverUrl');
}

/** Saves an event and returns its id. Its organiser is not counted as going until she says so. */
export function createEvent(ctx: Context, call: FastifyRequest, input: EventInput): Promise<string> {
  return createOnce(ctx, call, async (tx, id) => {
    const { id: ownerId, city, country, timeZone } = await lockMember(tx, call.viewer.id);
    requireNoProblems(scheduleProblems(input, tx.now()));
    await spend(tx, POSTS, call);
    const fields = { city, country, timeZone, geo: null, coverUrl: null, ...input };
    const event = await tx.db
      .insertInto('events')
      .values({ ...fields, ...derivedFrom(fields), id, ownerId, createdAt: tx.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await attachCover(tx, event);
  });
}

function editEvent(ctx: Context, caller: Caller, id: string, edits: Partial<EventInput>): Promise<void> {
  return ctx.transaction(async (tx) => {
    const saved = await lockOwnEvent(tx, caller.viewer.id, id);
    requireScheduled(tx, saved);
    const wanted = { ...saved, ...edits };
    requireNoProblems(scheduleProblems(wanted, tx.now(), saved.startAt));
    const event = await tx.db
      .updateTable('events')
      .set({ ...edits, ...derivedFrom(wanted) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (WHEN_AND_WHERE.some((field) => !isDeepStrictEqual(event[field], saved[field]))) {
      await spend(tx, MOVES, caller);
      await tellAttendees(tx, event, 'event:changed');
    }
    if (event.coverUrl !== saved.coverUrl) await attachCover(tx, event);
    refreshScreens(tx, id);
  });
}

export function changeEvent(
  ctx: Context,
  caller: Caller,
  id: string,
  { status, ...edits }: EventChanges,
): Promise<void> {
  if (!status) return editEvent(ctx, caller, id, edits);
  if (Object.keys(edits).length > 0) throw invalid({ status: 'events.cancelAlone' });
  return cancelEvent(ctx, caller.viewer.id, id);
}
