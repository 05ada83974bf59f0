import { publicEntries } from '@community/domain/members';
import type { PublicProfile } from '@community/domain/people';
import { readPublicDonor } from '#modules/donors';
import { readEntries, visibleTo } from '#modules/members';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';

/** A profile as any other member sees it. A hidden or blocked one is not found. */
export async function readProfile(ctx: Context, viewerId: string, memberId: string): Promise<PublicProfile> {
  const { contactPhone, phoneVisible, contactEmail, contactEmailVisible, ...member } = found(
    await ctx.db
      .selectFrom('members')
      .select(['id', 'displayName', 'photoUrl', 'headline', 'profession', 'country', 'city'])
      .select(['contactPhone', 'phoneVisible', 'contactEmail', 'contactEmailVisible'])
      .where('id', '=', memberId)
      .where(visibleTo(viewerId, 'members.id'))
      .executeTakeFirst(),
  );
  const { education, work } = await readEntries(ctx, memberId);
  return {
    ...member,
    hasPhone: phoneVisible && Boolean(contactPhone),
    hasEmail: contactEmailVisible && Boolean(contactEmail),
    education: publicEntries(education),
    work: publicEntries(work),
    donor: await readPublicDonor(ctx, memberId),
  };
}
