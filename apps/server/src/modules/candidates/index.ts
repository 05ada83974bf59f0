import type { Feature } from '#platform/feature';
import { routes } from './routes';
import { endSharesFor } from './sharing';
import { migrations } from './tables';

export const candidatesFeature: Feature = {
  migrations,
  routes,
  onJobRemoved: endSharesFor,
  exportMember: async ({ db }, memberId) => ({
    jobInterests: await db
      .selectFrom('jobInterests')
      .select(['jobId', 'shared', 'createdAt'])
      .where('memberId', '=', memberId)
      .execute(),
    jobInvites: await db
      .selectFrom('jobInvites')
      .select(['jobId', 'createdAt'])
      .where('memberId', '=', memberId)
      .execute(),
  }),
};
