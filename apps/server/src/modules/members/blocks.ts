import { DAY_MS, type Page, type PageQuery } from '@community/domain/core';
import type { MemberSummary } from '@community/domain/members';
import type { Context } from '#platform/context';
import { found, refuse } from '#platform/errors';
import { runHooks } from '#platform/feature';
import { spend, type Caller, type Limit } from '#platform/limits';
import { pageInTimeOrder } from '#platform/paging';

const BLOCKS: Limit = { name: 'blocks', windowMs: DAY_MS, perAccount: 200 };

export function block(ctx: Context, caller: Caller, blockedId: string): Promise<void> {
  const blockerId = caller.viewer.id;
  if (blockerId === blockedId) throw refuse(400, 'invalid', 'members.blockSelf');
  return ctx.transaction(async (tx) => {
    await spend(tx, BLOCKS, caller);
    found(await tx.db.selectFrom('members').select('id').where('id', '=', blockedId).executeTakeFirst());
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
