import { confirmationDueAt, monthNumber, readyInstant } from '@community/domain/donors';
import { lockMember } from '#modules/members';
import type { Context } from '#platform/context';
import { runHooks } from '#platform/feature';
import type { DonorRow } from './tables';

declare module '#platform/feature' {
  interface Feature {
    /** Her donor record was made, changed or deleted. Runs in that transaction, with the member's row locked. */
    onDonorChanged?(tx: Context, memberId: string): Promise<void>;
    /** She stopped being a donor. Runs after `onDonorChanged`. */
    onDonorLeft?(tx: Context, memberId: string): Promise<void>;
  }
}

export type Confirmation = Pick<DonorRow, 'confirmedAt' | 'confirmedMonth' | 'confirmNoticeAt'>;

/** The columns that record a confirmation made now. */
export function confirmation(ctx: Context): Confirmation {
  const confirmedAt = ctx.now();
  return {
    confirmedAt,
    confirmedMonth: monthNumber(new Date(confirmedAt)),
    confirmNoticeAt: confirmationDueAt(confirmedAt),
  };
}

/** Works out again what follows from her donations, her choices and the member's zone and location switch. */
export async function refreshDonor(tx: Context, memberId: string): Promise<void> {
  const donor = await tx.db
    .selectFrom('donors')
    .innerJoin('members', 'members.id', 'donors.memberId')
    .select([
      'available',
      'restDays',
      'pausedUntil',
      'readyAt',
      'readyNoticeAt',
      'confirmedAt',
      'confirmNoticeAt',
      'timeZone',
      'locationEnabled',
    ])
    .select((eb) =>
      eb
        .selectFrom('donations')
        .select((inner) => inner.fn.max('date').as('newest'))
        .where('donations.memberId', '=', memberId)
        .as('lastDonation'),
    )
    .where('donors.memberId', '=', memberId)
    .executeTakeFirst();
  if (!donor) return;
  const readyAt = readyInstant(donor, donor.timeZone);
  const owedNotice = readyAt === donor.readyAt ? donor.readyNoticeAt : null;
  const askAt = confirmationDueAt(donor.confirmedAt);
  await tx.db
    .updateTable('donors')
    .set({
      lastDonation: donor.lastDonation,
      readyAt,
      readyNoticeAt: readyAt && readyAt > tx.now() ? readyAt : owedNotice,
      // The question waits until she is back, so the sweep never meets a donor whom it must skip.
      confirmNoticeAt: donor.confirmNoticeAt && readyAt && (readyAt > askAt ? readyAt : askAt),
      geo: donor.locationEnabled ? undefined : null,
    })
    .where('memberId', '=', memberId)
    .execute();
}

/** Ends every write to a donor's record or history. */
export async function announceDonor(tx: Context, memberId: string): Promise<void> {
  await refreshDonor(tx, memberId);
  await runHooks(tx, (feature) => feature.onDonorChanged?.(tx, memberId));
}

/** Records that she is still there. It does nothing for a non-donor. */
export function confirmDonor(ctx: Context, memberId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockMember(tx, memberId);
    await tx.db.updateTable('donors').set(confirmation(tx)).where('memberId', '=', memberId).execute();
    await announceDonor(tx, memberId);
  });
}
