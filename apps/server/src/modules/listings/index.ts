import { listingDetail } from '@community/domain/listings';
import type { Feature, Reportable } from '#platform/feature';
import { productSearch } from './reading';
import { routes } from './routes';
import { migrations } from './tables';
import { eraseListing } from './writing';

const EXPORTED = listingDetail.omit({ owner: true }).keyof().options;

const reportable: Reportable = {
  type: 'listing',
  async describe(ctx, id) {
    const listing = await ctx.db.selectFrom('listings').selectAll().where('id', '=', id).executeTakeFirst();
    if (!listing) return null;
    const { ownerId, title, description, city, contact } = listing;
    return { ownerId, title, text: [description, city, contact].join('\n') };
  },
  async setHidden(tx, id, hidden) {
    await tx.db.updateTable('listings').set({ hidden }).where('id', '=', id).execute();
  },
  remove: eraseListing,
};

export const listingsFeature: Feature = {
  migrations,
  routes,
  search: [productSearch],
  reportable,
  async onMemberWithdrawn(tx, ownerId) {
    await tx.db
      .updateTable('listings')
      .set({ status: 'removed' })
      .where((eb) => eb.and({ ownerId, status: 'active' }))
      .execute();
  },
  exportMember: async (ctx, memberId) => ({
    listings: await ctx.db.selectFrom('listings').select(EXPORTED).where('ownerId', '=', memberId).execute(),
  }),
};
