import type { Feature, Reportable } from '#platform/feature';
import { leaveEachOthersEvents, refreshScreens } from './attendance';
import { removeEvent, retireEnded, withdrawMember } from './closing';
import { eventSearch } from './lists';
import { findEvent, selectEvents, selectSummaries } from './queries';
import { routes } from './routes';
import { migrations } from './tables';

const reportable: Reportable = {
  type: 'event',
  async describe(ctx, id) {
    const event = await selectEvents(ctx).where('id', '=', id).executeTakeFirst();
    if (!event) return null;
    const { ownerId, title, venue, city, details, contactInfo } = event;
    return { ownerId, title, text: [`${venue}, ${city}`, details, contactInfo].join('\n') };
  },
  async setHidden(tx, id, hidden) {
    await tx.db.updateTable('events').set({ hidden }).where('id', '=', id).execute();
    refreshScreens(tx, id);
  },
  remove: removeEvent,
};

export const eventsFeature: Feature = {
  migrations,
  routes,
  reportable,
  search: [eventSearch],
  sweep: retireEnded,
  rooms: { event: async (ctx, viewer, id) => (await findEvent(ctx, viewer.id, id)) !== undefined },
  onBlocked: leaveEachOthersEvents,
  onMemberWithdrawn: withdrawMember,
  exportMember: async (ctx, memberId) => ({
    events: await selectSummaries(ctx, memberId)
      .select(['details', 'contactInfo'])
      .where('ownerId', '=', memberId)
      .execute(),
    rsvps: await ctx.db.selectFrom('rsvps').selectAll().where('userId', '=', memberId).execute(),
  }),
};
