import { optional, type Page } from '@community/domain/core';
import {
  listingSummary,
  PRODUCT_CATEGORIES,
  type ListingDetail,
  type ListingFilters,
  type ListingSummary,
} from '@community/domain/listings';
import { circleOf, sharedFilters } from '@community/domain/search';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { summaryOf, visibleTo } from '#modules/members';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import type { SearchSource } from '#platform/feature';
import { matchesInTimeOrder, startingWith } from '#platform/first-matches';
import {
  inTimeOrder,
  readPage,
  timeKey,
  type Keyed,
  type TimeKey,
  type TimeOrder,
  type Window,
} from '#platform/paging';
import type { Viewer } from '#platform/viewer';

const SUMMARY = listingSummary.keyof().options;
const NEWEST_FIRST: TimeOrder = { time: 'listings.createdAt', id: 'listings.id', direction: 'desc' };

/** A sold listing stays open to whoever has its link; a hidden or removed one, only to its owner. */
export function readableBy(viewerId: string): RawBuilder<boolean> {
  return sql`((owner_id = ${viewerId} or (not hidden and status <> 'removed'))
    and ${visibleTo(viewerId, 'listings.ownerId')})`;
}

export async function readListing(ctx: Context, viewerId: string, id: string): Promise<ListingDetail> {
  return found(
    await ctx.db
      .selectFrom('listings')
      .select([...SUMMARY, 'description', 'contact', summaryOf('listings.ownerId').as('owner')])
      .where('id', '=', id)
      .where(readableBy(viewerId))
      .executeTakeFirst(),
  );
}

function findListings(
  ctx: Context,
  viewer: Viewer,
  { view, category, city, country, q }: ListingFilters & { q?: string | null },
  window: Window<TimeKey>,
): Promise<Keyed<ListingSummary, TimeKey>[]> {
  const cityKey = city && cityKeyOf(country ?? viewer.country, city);
  let query = ctx.db.selectFrom('listings').select(SUMMARY);
  if (category) query = query.where('category', '=', category);
  if (cityKey) query = query.where('cityKey', '=', cityKey);
  else if (country) query = query.where('country', '=', country);
  if (view === 'mine') return inTimeOrder(query.where('ownerId', '=', viewer.id), NEWEST_FIRST, window);
  const forSale = query.where(sql<boolean>`status = 'active' and not hidden`);
  const typed = startingWith(q, { category, cityKey, country });
  const shown = visibleTo(viewer.id, 'listings.ownerId');
  return matchesInTimeOrder(forSale, NEWEST_FIRST, { ...typed, shown }, window);
}

export function listListings(
  ctx: Context,
  viewer: Viewer,
  filters: ListingFilters,
): Promise<Page<ListingSummary>> {
  return readPage(filters, timeKey, (window) => findListings(ctx, viewer, filters, window));
}

const filters = sharedFilters.extend({ productCategory: optional(z.enum(PRODUCT_CATEGORIES)) });
const item = listingSummary.extend({ type: z.literal('products') });

export const productSearch: SearchSource<z.output<typeof filters>, TimeKey, z.output<typeof item>> = {
  type: 'products',
  filters,
  item,
  key: timeKey,
  async find(ctx, viewer, asked, window) {
    // Listings have no point, so "near me" means the member's city.
    const { city, country } = circleOf(asked) && !asked.city ? viewer : asked;
    const wanted = { city, country, q: asked.q, category: asked.productCategory };
    const rows = await findListings(ctx, viewer, wanted, window);
    return rows.map(({ item: listing, key }) => ({ key, item: { ...listing, type: 'products' } }));
  },
};
