import type { Page, PageQuery } from '@community/domain/core';
import type { ContactView } from '@community/domain/donors';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { pageInTimeOrder } from '#platform/paging';

/** Who revealed her phone or email, latest first. A viewer cannot get off this list by blocking her. */
export function listContactViews(ctx: Context, ownerId: string, page: PageQuery): Promise<Page<ContactView>> {
  const blocked = sql<boolean>`exists (select from blocks where blocker_id = ${ownerId} and blocked_id = members.id)`;
  const query = ctx.db
    .selectFrom('contactViews')
    .innerJoin('members', 'members.id', 'contactViews.viewerId')
    .select([
      'id',
      'displayName',
      'photoUrl',
      'sawPhone',
      'sawEmail',
      'times',
      'lastSeenAt',
      blocked.as('blocked'),
    ])
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'active');
  return pageInTimeOrder(
    query,
    { time: 'contactViews.lastSeenAt', id: 'contactViews.viewerId', direction: 'desc' },
    page,
  );
}

export async function exportContactViews(
  { db }: Context,
  memberId: string,
): Promise<Record<string, unknown>> {
  const views = db.selectFrom('contactViews').select(['sawPhone', 'sawEmail', 'times', 'lastSeenAt']);
  return {
    contactSeenBy: await views.select('viewerId').where('ownerId', '=', memberId).execute(),
    contactsRevealed: await views.select('ownerId').where('viewerId', '=', memberId).execute(),
  };
}
