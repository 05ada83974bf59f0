import { muteAlerts } from '#modules/alerts';
import type { Feature, Reportable } from '#platform/feature';
import { closeJobsOf, expireJobs, removeJob } from './closing';
import { jobSearch } from './lists';
import { selectJobs } from './queries';
import { routes } from './routes';
import { migrations } from './tables';

export { isOpen, onShowTo, readJob, readOwnJob, selectJobs } from './queries';

const reportable: Reportable = {
  type: 'job',
  async describe({ db }, id) {
    const job = await db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst();
    if (!job) return null;
    return {
      ownerId: job.ownerId,
      title: job.title,
      text: [job.company, job.description, job.applyContact].join('\n'),
    };
  },
  async setHidden(tx, id, hidden) {
    await tx.db.updateTable('jobs').set({ hidden }).where('id', '=', id).execute();
    if (hidden) await muteAlerts(tx, id, ['job:invite']);
  },
  remove: removeJob,
};

export const jobsFeature: Feature = {
  migrations,
  routes,
  reportable,
  search: [jobSearch],
  sweep: expireJobs,
  onMemberWithdrawn: closeJobsOf,
  exportMember: async (ctx, memberId) => ({
    jobs: await selectJobs(ctx)
      .select(['description', 'applyContact'])
      .where('ownerId', '=', memberId)
      .execute(),
  }),
};
