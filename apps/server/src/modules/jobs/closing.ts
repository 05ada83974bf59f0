import { dropAlerts, muteAlerts } from '#modules/alerts';
import type { Context } from '#platform/context';
import { runHooks } from '#platform/feature';
import { announce } from './announce';
import { readOwnJob } from './queries';

declare module '#platform/feature' {
  interface Feature {
    /** Runs just before a job's row is deleted. */
    onJobRemoved?(tx: Context, jobId: string): Promise<void>;
  }
}

export async function removeJob(tx: Context, id: string): Promise<void> {
  await runHooks(tx, (feature) => feature.onJobRemoved?.(tx, id));
  await tx.db.deleteFrom('jobs').where('id', '=', id).execute();
  announce(tx, id);
  await dropAlerts(tx, id, ['job:invite', 'job:interest']);
}

export function deleteOwnJob(ctx: Context, ownerId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await readOwnJob(tx, ownerId, id, true);
    await removeJob(tx, id);
  });
}

export async function closeJobsOf(tx: Context, ownerId: string): Promise<void> {
  const closed = await tx.db
    .updateTable('jobs')
    .set({ status: 'closed' })
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'open')
    .returning('id')
    .execute();
  for (const { id } of closed) {
    announce(tx, id);
    await muteAlerts(tx, id, ['job:invite']);
  }
}

/** Reads do not depend on this. It keeps the indexes of open jobs small. */
export async function expireJobs(ctx: Context): Promise<void> {
  await ctx.db
    .updateTable('jobs')
    .set({ status: 'expired' })
    .where('status', '=', 'open')
    .where('endsAt', '<=', ctx.now())
    .execute();
}
