import { instant, recordId, type Page } from '@community/domain/core';
import { eventItem, type EventFilters, type EventItem, type EventSummary } from '@community/domain/events';
import { circleOf, sharedFilters, type Circle, type SharedFilters } from '@community/domain/search';
import { sql } from 'kysely';
import { z } from 'zod';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import { kmFrom, withinKm } from '#platform/distance';
import type { SearchSource } from '#platform/feature';
import { inTimeOrder, pageInTimeOrder, type Keyed, type TimeOrder, type Window } from '#platform/paging';
import { matchesWords } from '#platform/text-search';
import type { Viewer } from '#platform/viewer';
import { involves, readableBy, selectSummaries, type SummaryQuery } from './queries';

const SOONEST_FIRST: TimeOrder = { time: 'events.startAt', id: 'events.id', direction: 'asc' };
/** Beyond every radius, so that events without a point come last. */
const NO_POINT_KM = 1000;

/** Distance (0 in a search without a point), start and id. */
const searchKey = z.tuple([z.number(), instant, recordId]);
type SearchKey = z.output<typeof searchKey>;
type Found = Keyed<EventSummary, SearchKey>[];

function selectUpcoming(
  ctx: Context,
  viewer: Viewer,
  { city, country }: Pick<EventFilters, 'city' | 'country'>,
): SummaryQuery {
  const upcoming = selectSummaries(ctx, viewer.id)
    .where(sql<boolean>`events.status = 'scheduled' and not events.hidden`)
    .where('endAt', '>', ctx.now())
    .where(readableBy(viewer.id));
  if (city) return upcoming.where('cityKey', '=', cityKeyOf(country ?? viewer.country, city));
  return country ? upcoming.where('country', '=', country) : upcoming;
}

export function listEvents(ctx: Context, viewer: Viewer, filters: EventFilters): Promise<Page<EventSummary>> {
  if (filters.view !== 'mine')
    return pageInTimeOrder(selectUpcoming(ctx, viewer, filters), SOONEST_FIRST, filters);
  const mine = selectSummaries(ctx, viewer.id).where(involves(viewer.id)).where(readableBy(viewer.id));
  return pageInTimeOrder(mine, { ...SOONEST_FIRST, direction: 'desc' }, filters);
}

async function findSoonest(events: SummaryQuery, { after, ...window }: Window<SearchKey>): Promise<Found> {
  const rows = await inTimeOrder(events, SOONEST_FIRST, { ...window, after: after && [after[1], after[2]] });
  return rows.map(({ item, key }) => ({ item, key: [0, ...key] }));
}

/** Events in the circle, and after them those in the viewer's city that have no point. */
async function findNearest(
  events: SummaryQuery,
  viewer: Viewer,
  { centre, radiusKm }: Circle,
  { after, offset, limit }: Window<SearchKey>,
): Promise<Found> {
  const km = sql<number>`coalesce(${kmFrom(centre)}, ${NO_POINT_KM})`;
  const rest = after
    ? events.where(
        sql<boolean>`(${km}, start_at, id) > (${after[0]}::float8, ${after[1]}::timestamptz, ${after[2]}::uuid)`,
      )
    : events;
  const rows = await rest
    .select(km.as('km'))
    .where(sql<boolean>`(${withinKm(centre, radiusKm)} or (lat is null and city_key = ${viewer.cityKey}))`)
    .orderBy('km')
    .orderBy('startAt')
    .orderBy('id')
    .offset(offset)
    .limit(limit)
    .execute();
  return rows.map(({ km, ...item }) => ({ item, key: [km, item.startAt, item.id] }));
}

export const eventSearch: SearchSource<SharedFilters, SearchKey, EventItem> = {
  type: 'events',
  filters: sharedFilters,
  item: eventItem,
  key: searchKey,
  async find(ctx, viewer, filters, window) {
    const upcoming = selectUpcoming(ctx, viewer, filters);
    const events = filters.q ? upcoming.where(matchesWords('events.words', filters.q)) : upcoming;
    const circle = circleOf(filters);
    const rows = await (circle ? findNearest(events, viewer, circle, window) : findSoonest(events, window));
    return rows.map(({ item, key }) => ({ item: { ...item, type: 'events' }, key }));
  },
};
