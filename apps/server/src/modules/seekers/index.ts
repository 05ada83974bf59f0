import type { Feature } from '#platform/feature';
import { readSeeker, refreshTerms } from './profile';
import { routes } from './routes';
import { seekerSearch } from './search';
import { unshareProfile } from './shares';
import { migrations } from './tables';

export { readSeeker, saveSeeker } from './profile';
export { candidatesFor, canSeeSeeker, sharedCandidatesFor } from './public-view';
export { isSharedWith, shareProfile, unshareProfile } from './shares';
export { wantedWords } from './wanted-words';

export const seekersFeature: Feature = {
  migrations,
  routes,
  search: [seekerSearch],
  onMemberChanged: refreshTerms,
  async onBlocked(tx, blockerId, blockedId) {
    await unshareProfile(tx, blockerId, blockedId);
    await unshareProfile(tx, blockedId, blockerId);
  },
  async onMemberWithdrawn(tx, memberId) {
    await tx.db.deleteFrom('seekerShares').where('posterId', '=', memberId).execute();
  },
  exportMember: async (ctx, memberId) => ({
    seeker: await readSeeker(ctx, memberId),
    seekerShares: await ctx.db
      .selectFrom('seekerShares')
      .select(['posterId', 'sharedAt'])
      .where('seekerId', '=', memberId)
      .execute(),
  }),
};
