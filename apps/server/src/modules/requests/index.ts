import type { Context } from '#platform/context';
import type { Feature } from '#platform/feature';
import { cancelRequestsOf, expireRequests } from './closing';
import { reportSeen } from './notices';
import { withdrawBetween, withdrawEverywhere, withdrawIfUnsuitable } from './offers';
import { findRequest, OFFER_COLUMNS, selectSummaries } from './queries';
import { reportable } from './review';
import { routes } from './routes';
import { migrations } from './tables';

async function exportMember(ctx: Context, memberId: string): Promise<Record<string, unknown>> {
  return {
    requests: await selectSummaries(ctx, memberId)
      .select('contactPhone')
      .where('ownerId', '=', memberId)
      .execute(),
    responses: await ctx.db
      .selectFrom('responses')
      .select(OFFER_COLUMNS)
      .where('donorId', '=', memberId)
      .execute(),
  };
}

export const requestsFeature: Feature = {
  migrations,
  routes,
  reportable,
  exportMember,
  sweep: expireRequests,
  rooms: {
    request: async (ctx, viewer, id) => (await findRequest(ctx, viewer.id, id)) !== undefined,
    board: async (ctx, viewer, id) => (await findRequest(ctx, viewer.id, id))?.ownerId === viewer.id,
  },
  onAlertsSeen: reportSeen,
  onBlocked: withdrawBetween,
  onDonorChanged: withdrawIfUnsuitable,
  onDonorLeft: withdrawEverywhere,
  async onMemberWithdrawn(tx, memberId) {
    await cancelRequestsOf(tx, memberId);
    await withdrawEverywhere(tx, memberId);
  },
};
