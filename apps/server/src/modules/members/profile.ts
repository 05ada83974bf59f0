import type { OwnProfile, ProfileChanges } from '@community/domain/members';
import { parsePhone, phoneProblem } from '@community/domain/phone';
import { attachPhotos } from '#modules/media';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import { found, requireNoProblems } from '#platform/errors';
import { announceChange, lockMember } from './changes';
import { readEntries } from './entries';

export async function readOwnProfile(ctx: Context, memberId: string): Promise<OwnProfile> {
  const member = found(
    await ctx.db.selectFrom('members').selectAll().where('id', '=', memberId).executeTakeFirst(),
  );
  return { ...member, authSubject: member.id, ...(await readEntries(ctx, memberId)) };
}

/** Saves the given fields and leaves the rest as they are. */
export function saveProfile(ctx: Context, memberId: string, changes: ProfileChanges): Promise<void> {
  return ctx.transaction(async (tx) => {
    const saved = await lockMember(tx, memberId);
    const { country = saved.country, city = saved.city, locationEnabled = saved.locationEnabled } = changes;
    requireNoProblems({ contactPhone: phoneProblem(changes.contactPhone, country) });
    if (changes.photoUrl !== undefined)
      await attachPhotos(tx, memberId, memberId, changes.photoUrl ? [changes.photoUrl] : [], 'photoUrl');
    await tx.db
      .updateTable('members')
      .set({
        ...changes,
        cityKey: country && city && cityKeyOf(country, city),
        contactPhone: changes.contactPhone && parsePhone(changes.contactPhone, country),
        geo: locationEnabled ? changes.geo : null,
      })
      .where('id', '=', memberId)
      .execute();
    await announceChange(tx, memberId);
  });
}
