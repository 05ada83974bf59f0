import type { JobDetail, JobSummary } from '@community/domain/jobs';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { summaryOf, visibleTo } from '#modules/members';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { found, notYours } from '#platform/errors';

type JobQuery = SelectQueryBuilder<Tables, 'jobs', JobSummary>;

export function isOpen(ctx: Context): RawBuilder<boolean> {
  return sql`(jobs.status = 'open' and jobs.ends_at > ${ctx.now()})`;
}

/** Whether a job may appear in the viewer's lists. */
export function onShowTo(viewerId: string): RawBuilder<boolean> {
  return sql`(not jobs.hidden and ${visibleTo(viewerId, 'jobs.ownerId')})`;
}

export function selectJobs(ctx: Context): JobQuery {
  const status = sql<JobSummary['status']>`
    case when jobs.status = 'open' and jobs.ends_at <= ${ctx.now()} then 'expired' else jobs.status end`;
  return ctx.db
    .selectFrom('jobs')
    .select(['jobs.id', 'jobs.ownerId', 'jobs.title', 'jobs.company', 'jobs.category', 'jobs.type'])
    .select(['jobs.minExperience', 'jobs.remote', 'jobs.country', 'jobs.city', 'jobs.expiresAt'])
    .select(['jobs.salaryMin', 'jobs.salaryMax', 'jobs.currency', 'jobs.salaryPeriod'])
    .select(['jobs.hidden', 'jobs.createdAt', status.as('status')]);
}

/** In a transaction, `lock` holds the job as it is until the commit. */
export async function readJob(ctx: Context, viewerId: string, id: string, lock = false): Promise<JobDetail> {
  const job = await selectJobs(ctx)
    .select(['description', 'applyContact', 'timeZone', summaryOf('jobs.ownerId').as('owner')])
    .where('id', '=', id)
    .where(sql<boolean>`(jobs.owner_id = ${viewerId} or ${onShowTo(viewerId)})`)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  return found(job);
}

export async function readOwnJob(
  ctx: Context,
  viewerId: string,
  id: string,
  lock = false,
): Promise<JobDetail> {
  const job = await readJob(ctx, viewerId, id, lock);
  if (job.ownerId !== viewerId) throw notYours();
  return job;
}
