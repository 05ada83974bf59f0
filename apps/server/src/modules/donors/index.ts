import { ownDonor } from '@community/domain/donors';
import type { Feature } from '#platform/feature';
import { refreshDonor } from './changes';
import { readDonor } from './own-view';
import { sendReminders } from './reminders';
import { routes } from './routes';
import { migrations } from './tables';

export { confirmDonor } from './changes';
export { readDonor } from './own-view';
export { donorFactsOf, readPublicDonor, type DonorFacts } from './public-view';
export type { DonorRow } from './tables';

export const donorsFeature: Feature = {
  migrations,
  routes,
  sweep: sendReminders,
  onMemberChanged: refreshDonor,
  exportMember: async (ctx, memberId) => ({
    donor: ownDonor.nullable().parse(await readDonor(ctx, memberId)),
    donations: await ctx.db
      .selectFrom('donations')
      .select('date')
      .where('memberId', '=', memberId)
      .orderBy('date')
      .execute(),
  }),
};
