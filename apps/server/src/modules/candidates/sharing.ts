import { sql, type RawBuilder } from 'kysely';
import { dropAlertsFrom } from '#modules/alerts';
import { lockMember } from '#modules/members';
import { isSharedWith, shareProfile, unshareProfile } from '#modules/seekers';
import type { Context } from '#platform/context';

/** For a query on `jobInterests` and `jobs`. She can also end a share from her seeker profile. */
export const stillShared = sql<boolean>`(job_interests.shared and exists (
  select from seeker_shares where seeker_id = job_interests.member_id and poster_id = jobs.owner_id))`;

const postedBy = (posterId: string): RawBuilder<boolean> =>
  sql<boolean>`exists (select from jobs where jobs.id = job_interests.job_id and jobs.owner_id = ${posterId})`;

/** Lets the poster in. Sharing anew does not revive earlier shares that she took back. */
export async function startSharing(tx: Context, memberId: string, posterId: string): Promise<void> {
  if (await isSharedWith(tx, memberId, posterId)) return;
  await tx.db
    .updateTable('jobInterests')
    .set({ shared: false })
    .where('memberId', '=', memberId)
    .where(postedBy(posterId))
    .execute();
  await shareProfile(tx, memberId, posterId);
}

/** Ends the share for one job. The poster keeps access only if she also shared for another of his. */
export async function endSharing(tx: Context, memberId: string, jobId: string): Promise<void> {
  // Without the lock, two shares that end at once would each count on the other.
  await sql`
    select from seeker_shares
    where seeker_id = ${memberId} and poster_id = (select owner_id from jobs where id = ${jobId}) for update`.execute(
    tx.db,
  );
  const ended = await tx.db
    .updateTable('jobInterests')
    .from('jobs')
    .set({ shared: false })
    .whereRef('jobs.id', '=', 'jobInterests.jobId')
    .where((eb) => eb.and({ jobId, memberId, shared: true }))
    .returning('jobs.ownerId')
    .executeTakeFirst();
  if (!ended) return;
  await dropAlertsFrom(tx, { kind: 'job:interest', actorId: memberId, targetId: jobId });
  const another = await tx.db
    .selectFrom('jobInterests')
    .select('jobId')
    .where((eb) => eb.and({ memberId, shared: true }))
    .where(postedBy(ended.ownerId))
    .executeTakeFirst();
  if (!another) await unshareProfile(tx, memberId, ended.ownerId);
}

/** It works on any job, also one that has closed or that she can no longer see. */
export function takeBackShare(ctx: Context, memberId: string, jobId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    await endSharing(tx, memberId, jobId);
  });
}

export async function endSharesFor(tx: Context, jobId: string): Promise<void> {
  const sharers = await tx.db
    .selectFrom('jobInterests')
    .select('memberId')
    .where((eb) => eb.and({ jobId, shared: true }))
    .orderBy('memberId')
    .execute();
  for (const { memberId } of sharers) await endSharing(tx, memberId, jobId);
}
