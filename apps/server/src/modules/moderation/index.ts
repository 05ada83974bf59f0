import type { Feature } from '#platform/feature';
import { readReports } from './reports';
import { routes } from './routes';
import { reportableMember } from './standing';
import { migrations } from './tables';

export { setModerator, setSuspended } from './standing';

export const moderationFeature: Feature = {
  migrations,
  routes,
  reportable: reportableMember,
  exportMember: async (ctx, memberId) => ({
    reportsMade: await readReports(ctx, memberId),
    moderation: await ctx.db
      .selectFrom('moderationLog')
      .select(['action', 'targetType', 'targetId', 'createdAt'])
      .where('ownerId', '=', memberId)
      .execute(),
  }),
};
