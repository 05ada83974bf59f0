import { DAY_MS } from '@community/domain/core';
import { sendAlerts } from '#modules/alerts';
import { readOwnJob } from '#modules/jobs';
import { canSee } from '#modules/members';
import { canSeeSeeker } from '#modules/seekers';
import type { Context } from '#platform/context';
import { notFound, refuse } from '#platform/errors';
import { spend, type Caller, type Limit } from '#platform/limits';

const INVITES: Limit = { name: 'jobInvites', windowMs: DAY_MS, perAccount: 30, perAddress: 1500 };

/** A candidate hears of each job once. A repeat succeeds and costs nothing. */
export function invite(ctx: Context, caller: Caller, jobId: string, memberId: string): Promise<void> {
  const posterId = caller.viewer.id;
  return ctx.transaction(async (tx) => {
    const { status, hidden, title } = await readOwnJob(tx, posterId, jobId, true);
    if (memberId === posterId) throw refuse(409, 'ownJob', 'jobs.ownJob');
    if (!(await canSeeSeeker(tx, posterId, memberId))) throw notFound();
    if (status !== 'open') throw refuse(409, 'notOpen', 'jobs.notOpen');
    if (hidden || !(await canSee(tx, memberId, posterId)))
      throw refuse(409, 'underReview', 'jobs.underReview');
    const added = await tx.db
      .insertInto('jobInvites')
      .values({ jobId, memberId, createdAt: tx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('jobId')
      .executeTakeFirst();
    if (!added) return;
    await spend(tx, INVITES, caller);
    await sendAlerts(tx, {
      kind: 'job:invite',
      targetId: jobId,
      recipients: [memberId],
      actorId: posterId,
      details: { title },
    });
  });
}
