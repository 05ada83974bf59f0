import type { Page, PageQuery } from '@community/domain/core';
import type { ProfileShare } from '@community/domain/seekers';
import { dropAlertsFrom } from '#modules/alerts';
import { lockMember, summaryOf } from '#modules/members';
import type { Context } from '#platform/context';
import { pageInTimeOrder } from '#platform/paging';
import { noSeekerProfile, readSeeker } from './profile';

/** Lets one poster open her profile, even while it is hidden. */
export function shareProfile(ctx: Context, seekerId: string, posterId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, seekerId);
    if (!(await readSeeker(tx, seekerId))) throw noSeekerProfile(409);
    await tx.db
      .insertInto('seekerShares')
      .values({ seekerId, posterId, sharedAt: tx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Her name also leaves the poster's inbox. */
export async function unshareProfile(ctx: Context, seekerId: string, posterId: string): Promise<void> {
  await ctx.db
    .deleteFrom('seekerShares')
    .where('seekerId', '=', seekerId)
    .where('posterId', '=', posterId)
    .execute();
  await dropAlertsFrom(ctx, { kind: 'job:interest', actorId: seekerId, memberId: posterId });
}

export async function isSharedWith(ctx: Context, seekerId: string, posterId: string): Promise<boolean> {
  const shares = ctx.db.selectFrom('seekerShares').select('sharedAt').where('seekerId', '=', seekerId);
  return (await shares.where('posterId', '=', posterId).executeTakeFirst()) !== undefined;
}

export async function listShares(
  ctx: Context,
  seekerId: string,
  query: PageQuery,
): Promise<Page<ProfileShare>> {
  const shares = ctx.db
    .selectFrom('seekerShares')
    .select(['sharedAt', summaryOf('seekerShares.posterId').as('poster')])
    .where('seekerId', '=', seekerId);
  const page = await pageInTimeOrder(shares, { time: 'sharedAt', id: 'posterId', direction: 'desc' }, query);
  return { ...page, items: page.items.map(({ poster, sharedAt }) => ({ ...poster, sharedAt })) };
}
