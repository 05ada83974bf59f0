import type { Page, PageQuery } from '@community/domain/core';
import type { ModerationAction, ModerationEntry, ReportTarget } from '@community/domain/trust';
import type { Context } from '#platform/context';
import { pageInTimeOrder } from '#platform/paging';

export type Subject = ReportTarget & { ownerId: string };
type Actor = 'operator' | 'reports' | { moderatorId: string };

export async function record(
  tx: Context,
  by: Actor,
  action: ModerationAction,
  subject: Subject,
): Promise<void> {
  const { targetType, targetId, ownerId } = subject;
  const actor = typeof by === 'string' ? { actor: by } : { actor: 'moderator' as const, ...by };
  await tx.db
    .insertInto('moderationLog')
    .values({ ...actor, action, targetType, targetId, ownerId, createdAt: tx.now() })
    .execute();
}

export function listLog(ctx: Context, page: PageQuery): Promise<Page<ModerationEntry>> {
  const query = ctx.db
    .selectFrom('moderationLog as entry')
    .leftJoin('members as owner', (join) =>
      join.onRef('owner.id', '=', 'ownerId').on('owner.status', '=', 'active'),
    )
    .leftJoin('members as moderator', (join) =>
      join.onRef('moderator.id', '=', 'moderatorId').on('moderator.status', '=', 'active'),
    )
    .select(['entry.id', 'action', 'targetType', 'targetId', 'actor as by', 'entry.createdAt'])
    .select(['owner.displayName as ownerName', 'moderator.displayName as moderatorName']);
  return pageInTimeOrder(query, { time: 'entry.createdAt', id: 'entry.id', direction: 'desc' }, page);
}
