import { parseBloodGroup } from '@community/domain/blood';
import { distanceKm, HOUR_MS } from '@community/domain/core';
import {
  donorFilters,
  donorItem,
  MAX_COUNTED,
  waysToWiden,
  widen,
  type DonorFilters,
  type DonorItem,
  type WiderSearches,
} from '@community/domain/finder';
import { circleOf, type Circle } from '@community/domain/search';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import type { SearchSource } from '#platform/feature';
import type { Limit } from '#platform/limits';
import type { Keyed, Window } from '#platform/paging';
import type { Viewer } from '#platform/viewer';
import { completeCard } from './cards';
import { countMatches, donorKey, matchCards, type Criteria, type DonorKey } from './matching';
import { detailsQuery } from './terms';
import { readOwnTies, sharedTies, type CodedTie } from './ties';

/** Well above a night of searching, and a campus's worth of it, yet too few to copy the register. */
export const DONOR_PAGES: Limit = {
  name: 'donorPages',
  windowMs: HOUR_MS,
  perAccount: 1000,
  perAddress: 20_000,
  lease: 50,
};

/** The city that was named or, around a point near her home, the searcher's own. */
export function cityOf(
  viewer: Viewer,
  { city, country }: DonorFilters,
  circle: Circle | null,
): string | null {
  if (city) return cityKeyOf(country ?? viewer.country, city);
  const atHome = circle && viewer.geo && distanceKm(viewer.geo, circle.centre) <= circle.radiusKm;
  return atHome ? viewer.cityKey : null;
}

/** "O-" typed into the search box asks for that group, not for the word "o". */
function withTypedGroup(filters: DonorFilters): DonorFilters {
  const typed = filters.q && parseBloodGroup(filters.q);
  return typed && typed === (filters.bloodGroup ?? typed)
    ? { ...filters, q: null, bloodGroup: typed }
    : filters;
}

function criteriaOf(viewer: Viewer, asked: DonorFilters, ownTies: CodedTie[]): Criteria {
  const filters = withTypedGroup(asked);
  const circle = circleOf(filters);
  const ownCodes = filters.inCommon ? ownTies.map(({ code }) => code) : [];
  return {
    memberId: viewer.id,
    patient: filters.forPatient,
    bloodGroup: filters.bloodGroup,
    circle,
    cityKey: cityOf(viewer, filters, circle),
    details: detailsQuery(filters, ownCodes, filters.city ? null : filters.country),
    anyOf: filters.inCommon ? ownCodes : undefined,
    includeUnavailable: filters.includeUnavailable,
    // Everyone has everything in common with herself.
    except: filters.inCommon ? [viewer.id] : undefined,
  };
}

/** A window of donors as the viewer sees them, each as JSON text. */
export async function readCards(
  ctx: Context,
  viewer: Viewer,
  criteria: Criteria,
  window: Window<DonorKey>,
): Promise<Keyed<string, DonorKey>[]> {
  const ownTies = await readOwnTies(ctx, viewer);
  const rows = await matchCards(ctx, criteria, window);
  const now = ctx.clock.now();
  return rows.map((row) => ({
    item: completeCard(row, row.member_id === viewer.id ? [] : sharedTies(ownTies, row.ties), now),
    key: [row.metres, row.staleness, row.member_id],
  }));
}

export function asItems(cards: Keyed<string, DonorKey>[]): Keyed<DonorItem, DonorKey>[] {
  return cards.map(({ item, key }) => ({ item: JSON.parse(item) as DonorItem, key }));
}

async function findJson(
  ctx: Context,
  viewer: Viewer,
  filters: DonorFilters,
  window: Window<DonorKey>,
): Promise<Keyed<string, DonorKey>[]> {
  return readCards(ctx, viewer, criteriaOf(viewer, filters, await readOwnTies(ctx, viewer)), window);
}

export const donorSearch: SearchSource<DonorFilters, DonorKey, DonorItem> = {
  type: 'donors',
  filters: donorFilters,
  item: donorItem,
  key: donorKey,
  limit: DONOR_PAGES,
  find: (...search) => findJson(...search).then(asItems),
  findJson,
};

/** How many donors each way of loosening a search would find. Ways that find nobody new are left out. */
export async function countWider(
  ctx: Context,
  viewer: Viewer,
  filters: DonorFilters,
): Promise<WiderSearches> {
  const ownTies = await readOwnTies(ctx, viewer);
  const countWith = (changes: DonorFilters): Promise<number> =>
    countMatches(ctx, criteriaOf(viewer, { ...filters, ...changes }, ownTies), MAX_COUNTED + 1);
  const counting = waysToWiden(filters).map(async (way) => ({
    way,
    count: await countWith(widen(filters, way, viewer.country)),
  }));
  const [found, items] = await Promise.all([countWith({}), Promise.all(counting)]);
  return { items: items.filter(({ count }) => count > found) };
}
