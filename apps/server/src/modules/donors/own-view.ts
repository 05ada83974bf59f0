import { todayIn } from '@community/domain/core';
import { confirmationDueAt, donorStatus, eligibleFrom, type OwnDonor } from '@community/domain/donors';
import type { Context } from '#platform/context';
import { refuse, type Refusal } from '#platform/errors';

export function notRegistered(): Refusal {
  return refuse(404, 'notFound', 'donors.notRegistered');
}

/** Her own record with today's status; null for a non-donor. It is private: others get `readPublicDonor`. */
export async function readDonor(ctx: Context, memberId: string): Promise<OwnDonor | null> {
  const row = await ctx.db
    .selectFrom('donors')
    .innerJoin('members', 'members.id', 'donors.memberId')
    .selectAll('donors')
    .select((eb) => [
      'members.timeZone',
      'members.cityKey as memberCityKey',
      eb
        .selectFrom('donations')
        .select(eb.fn.countAll<number>().as('count'))
        .where('donations.memberId', '=', memberId)
        .as('donationCount'),
    ])
    .where('donors.memberId', '=', memberId)
    .executeTakeFirst();
  if (!row) return null;
  const today = todayIn(row.timeZone, ctx.clock.now());
  const donor = { ...row, pausedUntil: row.pausedUntil && row.pausedUntil >= today ? row.pausedUntil : null };
  const status = donorStatus(donor, today);
  return {
    ...donor,
    id: memberId,
    userId: memberId,
    status,
    today,
    eligibleFrom: eligibleFrom(donor),
    donationCount: row.donationCount ?? 0,
    profileMoved: ![row.cityKey, row.profileCityKey].includes(row.memberCityKey),
    confirmationDue: status === 'ready' && confirmationDueAt(row.confirmedAt) <= ctx.now(),
  };
}
