import { addDays, startOfDayIn, type CalendarDate } from '../core';

export const MIN_REST_DAYS = 90;
export const MAX_REST_DAYS = 365;

export const DONOR_STATUSES = ['ready', 'resting', 'paused', 'off'] as const;
export type DonorStatus = (typeof DONOR_STATUSES)[number];

/** All that a donor's status depends on. */
export interface Availability {
  available: boolean;
  lastDonation: CalendarDate | null;
  restDays: number;
  /** The last paused day. */
  pausedUntil: CalendarDate | null;
}

/** The first day after her rest; null if she has recorded no donation. */
export function restedOn({
  lastDonation,
  restDays,
}: Pick<Availability, 'lastDonation' | 'restDays'>): CalendarDate | null {
  return lastDonation && addDays(lastDonation, Math.max(restDays, MIN_REST_DAYS));
}

/** Whether her rest is still running, whatever her status. */
export function isResting(
  donor: Pick<Availability, 'lastDonation' | 'restDays'>,
  today: CalendarDate,
): boolean {
  return (restedOn(donor) ?? today) > today;
}

/** The first day on which neither a rest nor a pause holds her back; null if she has neither. */
export function eligibleFrom(donor: Availability): CalendarDate | null {
  const [rested, resumed] = [restedOn(donor), donor.pausedUntil && addDays(donor.pausedUntil, 1)];
  return rested && (!resumed || rested >= resumed) ? rested : resumed;
}

/** Her one status on a day of her own calendar. Of a rest and a pause, the one that ends later is the reason. */
export function donorStatus(donor: Availability, today: CalendarDate): DonorStatus {
  if (!donor.available) return 'off';
  const from = eligibleFrom(donor);
  if (!from || from <= today) return 'ready';
  return from === restedOn(donor) ? 'resting' : 'paused';
}

/** The instant from which `donorStatus` is `ready` in her zone; null while she is off. */
export function readyInstant(donor: Availability, timeZone: string): string | null {
  if (!donor.available) return null;
  const from = eligibleFrom(donor);
  return (from ? startOfDayIn(timeZone, from) : new Date(0)).toISOString();
}
