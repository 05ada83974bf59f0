import { z } from 'zod';
import { bloodGroupInput } from '../blood';
import {
  addDays,
  calendarDate,
  cityName,
  countryCode,
  homePoint,
  optional,
  optionalText,
  phoneText,
  text,
  wholeNumber,
  type CalendarDate,
  type Problems,
} from '../core';
import { educationInput } from '../members';
import { rule, type MessageKey } from '../messages';
import { MAX_REST_DAYS, MIN_REST_DAYS } from './status';

/** Names the wording that a donor agrees to. Raise it when that wording changes in substance. */
export const CONSENT_VERSION = 1;
export const MAX_LANGUAGES = 8;
export const MAX_NOTE_LENGTH = 140;
export const MAX_PAUSE_DAYS = 730;

/** Whole hours on her own clock. A range may run past midnight. */
export const callHours = z
  .object({ from: z.int().min(0).max(23), to: z.int().min(0).max(23) })
  .refine(({ from, to }) => from !== to, { error: rule('donors.emptyHours') });
export type CallHours = z.output<typeof callHours>;

/** What a donor can change. The phone and its switch are the member's own, saved in the same transaction. */
export const donorFields = z.object({
  bloodGroup: bloodGroupInput,
  country: countryCode.optional(),
  city: cityName,
  geo: optional(homePoint),
  available: z.boolean().optional(),
  lastDonation: optional(calendarDate),
  restDays: optional(wholeNumber(MIN_REST_DAYS, MAX_REST_DAYS)),
  pausedUntil: optional(calendarDate),
  area: optionalText(60),
  languages: optional(z.array(text(40)).max(MAX_LANGUAGES)),
  callHours: optional(callHours),
  note: optionalText(MAX_NOTE_LENGTH),
  contactPhone: optional(phoneText),
  phoneVisible: z.boolean().optional(),
});

/** The body of `PATCH /me/donor`. */
export const donorChanges = donorFields.partial();
export type DonorChanges = z.output<typeof donorChanges>;

/** The body of `PUT /me/donor`. */
export const donorRegistration = donorFields.extend({
  /** From an invitation. It is added to her education, unless it is there already. */
  institute: optional(educationInput.shape.institute),
  batchYear: educationInput.shape.batchYear,
  consent: z.boolean({ error: rule('donors.consent') }).refine(Boolean, { error: rule('donors.consent') }),
});
export type DonorRegistration = z.output<typeof donorRegistration>;

export const donationInput = z.object({ date: calendarDate });

export function donationProblem(
  date: CalendarDate | null | undefined,
  today: CalendarDate,
): MessageKey | null {
  return date && date > today ? 'donors.futureDonation' : null;
}

export function pauseProblem(until: CalendarDate | null | undefined, today: CalendarDate): MessageKey | null {
  if (!until) return null;
  if (until < today) return 'donors.pastPause';
  return until > addDays(today, MAX_PAUSE_DAYS) ? 'donors.longPause' : null;
}

/** The rules that need the day of her own calendar. */
export function donorDateProblems(
  dates: Pick<DonorChanges, 'lastDonation' | 'pausedUntil'>,
  today: CalendarDate,
): Problems {
  return {
    lastDonation: donationProblem(dates.lastDonation, today),
    pausedUntil: pauseProblem(dates.pausedUntil, today),
  };
}
