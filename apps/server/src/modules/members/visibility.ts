import type { MemberSummary } from '@community/domain/members';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';

/** Whether neither the viewer nor the member in `memberColumn` has blocked the other. */
export function notBlocked(viewerId: string, memberColumn: string): RawBuilder<boolean> {
  return sql`${sql.ref(memberColumn)} <> all (array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}))`;
}

/** Whether the viewer may see the member in `memberColumn`, and so her posts. Everyone sees herself. */
export function visibleTo(viewerId: string, memberColumn: string): RawBuilder<boolean> {
  const member = sql.ref(memberColumn);
  const listed = sql`(select seen.listed from members seen where seen.id = ${member})`;
  return sql`(${member} = ${viewerId} or (${notBlocked(viewerId, memberColumn)} and ${listed}))`;
}

export async function canSee(ctx: Context, viewerId: string, memberId: string): Promise<boolean> {
  const query = ctx.db.selectFrom('members').select('id').where('id', '=', memberId);
  return (await query.where(visibleTo(viewerId, 'members.id')).executeTakeFirst()) !== undefined;
}

/** Selects the name and photo of the member in `memberColumn`. */
export function summaryOf(memberColumn: string): RawBuilder<MemberSummary> {
  return sql`(
    select json_build_object('id', named.id, 'displayName', named.display_name, 'photoUrl', named.photo_url)
    from members named where named.id = ${sql.ref(memberColumn)})`;
}
