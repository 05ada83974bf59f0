import { DAY_MS, type Page, type PageQuery } from '@community/domain/core';
import type { InterestState, JobInterest } from '@community/domain/jobs';
import { sendAlerts } from '#modules/alerts';
import { onShowTo, readJob, selectJobs } from '#modules/jobs';
import { lockMember } from '#modules/members';
import { readSeeker } from '#modules/seekers';
import type { Context } from '#platform/context';
import { refuse } from '#platform/errors';
import { spend, type Caller, type Limit } from '#platform/limits';
import { pageInTimeOrder } from '#platform/paging';
import { endSharing, startSharing, stillShared, takeBackShare } from './sharing';

const INTERESTS: Limit = { name: 'jobInterests', windowMs: DAY_MS, perAccount: 200 };

/** Blocks do not count here: by blocking members in turn, a poster could tell who is interested. */
async function countInterested(ctx: Context, jobId: string): Promise<number> {
  const { count } = await ctx.db
    .selectFrom('jobInterests')
    .innerJoin('members', 'members.id', 'jobInterests.memberId')
    .select((eb) => eb.cast<number>(eb.fn.countAll(), 'integer').as('count'))
    .where('jobId', '=', jobId)
    .where('members.listed', '=', true)
    .executeTakeFirstOrThrow();
  return count;
}

export async function readInterest(ctx: Context, memberId: string, jobId: string): Promise<InterestState> {
  const { ownerId } = await readJob(ctx, memberId, jobId);
  const interest = await ctx.db
    .selectFrom('jobInterests')
    .innerJoin('jobs', 'jobs.id', 'jobInterests.jobId')
    .select(stillShared.as('shared'))
    .where((eb) => eb.and({ jobId, memberId }))
    .executeTakeFirst();
  return {
    id: jobId,
    interested: interest !== undefined,
    shared: interest?.shared ?? false,
    canShare: (await readSeeker(ctx, memberId)) !== null,
    count: ownerId === memberId ? await countInterested(ctx, jobId) : null,
  };
}

/** The poster learns who she is only if she shares her profile. */
export function saveInterest(ctx: Context, caller: Caller, jobId: string, shared: boolean): Promise<void> {
  const memberId = caller.viewer.id;
  return ctx.transaction(async (tx) => {
    const member = await lockMember(tx, memberId);
    const { ownerId, status, title } = await readJob(tx, memberId, jobId, true);
    if (ownerId === memberId) throw refuse(409, 'ownJob', 'jobs.ownJob');
    if (status !== 'open') throw refuse(409, 'notOpen', 'jobs.notOpen');
    await spend(tx, INTERESTS, caller);
    await (shared ? startSharing(tx, memberId, ownerId) : endSharing(tx, memberId, jobId));
    await tx.db
      .insertInto('jobInterests')
      .values({ jobId, memberId, shared, createdAt: tx.now() })
      .onConflict((conflict) => conflict.columns(['jobId', 'memberId']).doUpdateSet({ shared }))
      .execute();
    if (!shared || !member.listed) return;
    await sendAlerts(tx, {
      kind: 'job:interest',
      targetId: jobId,
      recipients: [ownerId],
      actorId: memberId,
      details: { title },
      occasion: memberId,
    });
  });
}

export function removeInterest(ctx: Context, memberId: string, jobId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await takeBackShare(tx, memberId, jobId);
    await tx.db
      .deleteFrom('jobInterests')
      .where((eb) => eb.and({ jobId, memberId }))
      .execute();
  });
}

export function listInterests(ctx: Context, memberId: string, page: PageQuery): Promise<Page<JobInterest>> {
  const jobs = selectJobs(ctx)
    .innerJoin('jobInterests', 'jobInterests.jobId', 'jobs.id')
    .select(stillShared.as('shared'))
    .where('jobInterests.memberId', '=', memberId)
    .where(onShowTo(memberId));
  return pageInTimeOrder(
    jobs,
    { time: 'jobInterests.createdAt', id: 'jobInterests.jobId', direction: 'desc' },
    page,
  );
}
