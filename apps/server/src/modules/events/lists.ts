import { instant, recordId, type Page } from '@community/domain/core';
import { eventItem, type EventFilters, type EventItem, type EventSummary } from '@community/domain/events';
import { circleOf, sharedFilters, type Circle, type SharedFilters } from '@community/domain/search';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { chordOf, onSphere } from '#modules/finder';
import { visibleTo } from '#modules/members';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import type { SearchSource } from '#platform/feature';
import { firstMatches, matchesInTimeOrder, startingWith, type Matching } from '#platform/first-matches';
import { readPage, timeKey, type Keyed, type TimeOrder, type Window } from '#platform/paging';
import type { Viewer } from '#platform/viewer';
import { listMine } from './mine';
import { selectSummaries, type SummaryQuery } from './queries';

const SOONEST_FIRST: TimeOrder = { time: 'events.startAt', id: 'events.id', direction: 'asc' };
/** Longer than any chord of the unit sphere, so that events without a point come last. */
const NO_POINT = 3;

/** The chord from the centre (0 in a search without one), start and id. */
const searchKey = z.tuple([z.number(), instant, recordId]);
type SearchKey = z.output<typeof searchKey>;
type Found = Keyed<EventSummary, SearchKey>[];

interface Upcoming {
  events: SummaryQuery;
  matching: Matching;
}

function upcomingFor(
  ctx: Context,
  viewer: Viewer,
  { city, country, q }: Pick<SharedFilters, 'city' | 'country' | 'q'>,
): Upcoming {
  let events = selectSummaries(ctx, viewer.id)
    .where(sql<boolean>`events.status = 'scheduled' and not events.hidden`)
    .where('endAt', '>', ctx.now());
  const cityKey = city && cityKeyOf(country ?? viewer.country, city);
  if (cityKey) events = events.where('cityKey', '=', cityKey);
  else if (country) events = events.where('country', '=', country);
  return {
    events,
    matching: { ...startingWith(q, { cityKey, country }), shown: visibleTo(viewer.id, 'events.ownerId') },
  };
}

export function listEvents(ctx: Context, viewer: Viewer, filters: EventFilters): Promise<Page<EventSummary>> {
  if (filters.view === 'mine') return listMine(ctx, viewer, filters);
  const { events, matching } = upcomingFor(ctx, viewer, filters);
  return readPage(filters, timeKey, (window) => matchesInTimeOrder(events, SOONEST_FIRST, matching, window));
}

async function findSoonest(
  { events, matching }: Upcoming,
  { after, ...rest }: Window<SearchKey>,
): Promise<Found> {
  const window: Window<[string, string]> = { ...rest, after: after && [after[1], after[2]] };
  const rows = await matchesInTimeOrder(events, SOONEST_FIRST, matching, window);
  return rows.map(({ item, key }) => ({ item, key: [0, ...key] }));
}

/** The ids of the nearest events in the circle and, while those are too few, of the city's that have no point. */
function nearestIds(
  { events, matching }: Upcoming,
  { centre, radiusKm }: Circle,
  cityKey: string,
  count: number,
): RawBuilder<string[]> {
  const [middle, reach] = [sql`${onSphere(centre)}::cube`, sql`${chordOf(radiusKm)}::float8`];
  const chord = sql<number>`place <-> ${middle}`;
  const bound = sql<boolean>`place <@ cube_enlarge(${middle}, ${reach}, 3)`;
  const order = { id: 'events.id', direction: 'asc' } as const;
  const inCircle = events.where(sql<boolean>`${chord} <= ${reach}`);
  const placed = firstMatches(inCircle, { ...order, keys: [chord], bound }, matching, count);
  const inCity = events.where('place', 'is', null).where('cityKey', '=', cityKey);
  const unplaced = firstMatches(inCity, { ...order, keys: [sql`start_at`, sql`id`] }, matching, count);
  return sql`(
    select case when cardinality(ids) >= ${count} then ids else ids || ${unplaced} end
    from (select ${placed} as ids offset 0) placed)`;
}

async function findNearest(
  { events, matching }: Upcoming,
  viewer: Viewer,
  circle: Circle,
  { after, offset, limit }: Window<SearchKey>,
): Promise<Found> {
  const chord = sql<number>`coalesce(place <-> ${onSphere(circle.centre)}::cube, ${NO_POINT})`;
  const key = sql`${chord}, start_at, id`;
  const rest = after ? events.where(sql<boolean>`(${key}) > (${sql.join(after)})`) : events;
  const ids = nearestIds({ events: rest, matching }, circle, viewer.cityKey, offset + limit);
  const rows = await events
    .clearWhere()
    .select(chord.as('chord'))
    .where(
      sql<boolean>`id = any (array(
        select id from events where id = any (${ids}::uuid[]) order by ${key} offset ${offset} limit ${limit}))`,
    )
    .orderBy(key)
    .execute();
  return rows.map(({ chord, ...item }) => ({ item, key: [chord, item.startAt, item.id] }));
}

export const eventSearch: SearchSource<SharedFilters, SearchKey, EventItem> = {
  type: 'events',
  filters: sharedFilters,
  item: eventItem,
  key: searchKey,
  async find(ctx, viewer, filters, window) {
    const [upcoming, circle] = [upcomingFor(ctx, viewer, filters), circleOf(filters)];
    const rows = await (circle
      ? findNearest(upcoming, viewer, circle, window)
      : findSoonest(upcoming, window));
    return rows.map(({ item, key }) => ({ item: { ...item, type: 'events' }, key }));
  },
};
