import { ownProfile } from '@community/domain/members';
import type { Feature } from '#platform/feature';
import { readOwnProfile } from './profile';
import { routes } from './routes';
import { migrations } from './tables';

export { createMember, lockMember, setStanding } from './changes';
export { addEntries, readEntries } from './entries';
export { readOwnProfile, saveProfile } from './profile';
export { canSee, notBlocked, summaryOf, visibleTo } from './visibility';

export const membersFeature: Feature = {
  migrations,
  routes,
  exportMember: async (ctx, memberId) => ({
    profile: ownProfile.parse(await readOwnProfile(ctx, memberId)),
    blocks: await ctx.db
      .selectFrom('blocks')
      .select(['blockedId', 'createdAt'])
      .where('blockerId', '=', memberId)
      .execute(),
  }),
};
