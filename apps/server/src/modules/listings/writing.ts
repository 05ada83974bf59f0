import {
  conditionOf,
  listingProblems,
  type ListingChanges,
  type ListingInput,
} from '@community/domain/listings';
import type { RawBuilder, Selectable } from 'kysely';
import { attachPhotos } from '#modules/media';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { found, notYours, requireNoProblems } from '#platform/errors';
import { searchWords } from '#platform/text-search';
import type { Viewer } from '#platform/viewer';
import { readableBy } from './reading';

interface Derived {
  condition: ReturnType<typeof conditionOf>;
  cityKey: string;
  words: RawBuilder<string>;
}

/** Checks a whole listing, and gives the columns that follow from its fields. */
function derive(listing: ListingInput & { country: string }): Derived {
  requireNoProblems(listingProblems(listing));
  const { title, category, city, country, description } = listing;
  return {
    condition: conditionOf(listing),
    cityKey: cityKeyOf(country, city),
    words: searchWords(title, category, city, description),
  };
}

export async function createListing(
  tx: Context,
  viewer: Viewer,
  id: string,
  input: ListingInput,
): Promise<void> {
  const listing = { ...input, country: input.country ?? viewer.country, photoUrls: input.photoUrls ?? [] };
  await tx.db
    .insertInto('listings')
    .values({ ...listing, ...derive(listing), id, ownerId: viewer.id, createdAt: tx.now() })
    .execute();
  await attachPhotos(tx, viewer.id, id, listing.photoUrls);
}

async function lockOwnListing(
  tx: Context,
  viewerId: string,
  id: string,
): Promise<Selectable<Tables['listings']>> {
  const readable = tx.db.selectFrom('listings').selectAll().where('id', '=', id).where(readableBy(viewerId));
  const listing = found(await readable.forUpdate().executeTakeFirst());
  if (listing.ownerId !== viewerId) throw notYours();
  return listing;
}

export function changeListing(
  ctx: Context,
  viewerId: string,
  id: string,
  changes: ListingChanges,
): Promise<void> {
  return ctx.transaction(async (tx) => {
    const saved = await lockOwnListing(tx, viewerId, id);
    await tx.db
      .updateTable('listings')
      .set({ ...changes, ...derive({ ...saved, ...changes }) })
      .where('id', '=', id)
      .execute();
    if (changes.photoUrls) await attachPhotos(tx, viewerId, id, changes.photoUrls);
  });
}

/** Erases a listing with its photos. */
export async function eraseListing(tx: Context, id: string): Promise<void> {
  const erased = await tx.db
    .deleteFrom('listings')
    .where('id', '=', id)
    .returning('ownerId')
    .executeTakeFirst();
  if (erased) await attachPhotos(tx, erased.ownerId, id, []);
}

export function deleteListing(ctx: Context, viewerId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockOwnListing(tx, viewerId, id);
    await eraseListing(tx, id);
  });
}
