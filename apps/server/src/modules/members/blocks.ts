import { DAY_MS, type Page, type PageQuery } from '@community/domain/core';
import type { MemberSummary } from '@community/domain/members';
import type { Context } from '#platform/context';
import { refuse } from '#platform/errors';
import { runHooks } from '#platform/feature';
import { spend, type Caller, type Limit } from '#platform/limits';
import { pageInTimeOrder } from '#platform/paging';
import { lockMember } from './changes';

const BLOCKS: Limit = { name: 'blocks', windowMs: DAY_MS, perAccount: 200 };

export function block(ctx: Context, caller: Caller, blockedId: string): Promise<void> {
  const blockerId = caller.viewer.id;
  if (blockerId === blockedId) throw refuse(400, 'invalid', 'members.blockSelf');
  return ctx.transaction(async (tx) => {
    await spend(tx, BLOCKS, caller);
    // An offer or a post holds its member's lock, so it ends before the block or sees it. One order, so no deadlock.
    for (const id of [blockerId, blockedId].sort()) await lockMember(tx, id);
    await tx.db
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: tx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await runHooks(tx, (feature) => feature.onBlocked?.(tx, blockerId, blockedId));
  });
}

export async function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  await ctx.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export function listBlocked(ctx: Context, blockerId: string, page: PageQuery): Promise<Page<MemberSummary>> {
  const query = ctx.db
    .selectFrom('blocks')
    .innerJoin('members', 'members.id', 'blocks.blockedId')
    .select(['id', 'displayName', 'photoUrl'])
    .where('blockerId', '=', blockerId)
    .where('status', '=', 'active');
  return pageInTimeOrder(
    query,
    { time: 'blocks.createdAt', id: 'blocks.blockedId', direction: 'desc' },
    page,
  );
}
