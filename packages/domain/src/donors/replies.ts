import { z } from 'zod';
import { bloodGroup } from '../blood';
import { geoPoint } from '../core';
import { memberSummary } from '../members';
import { callHours } from './input';
import { DONOR_STATUSES } from './status';

const sharedDetails = z.object({
  bloodGroup,
  country: z.string(),
  city: z.string(),
  /** Rounded to the grid. */
  geo: geoPoint.nullable(),
  area: z.string().nullable(),
  languages: z.array(z.string()),
  callHours: callHours.nullable(),
  note: z.string().nullable(),
});

/** All that other members learn of a donor record. */
export const publicDonor = sharedDetails.extend({
  ready: z.boolean(),
  /** 0 is "confirmed this month". */
  monthsSinceConfirmed: z.number(),
  /** Whether a tap will reveal a phone number. */
  hasPhone: z.boolean(),
});
export type PublicDonor = z.output<typeof publicDonor>;

/** A donor as others see her in a list. `id` is the member's. */
export const listedDonor = publicDonor.extend({ ...memberSummary.shape, profession: z.string().nullable() });
export type ListedDonor = z.output<typeof listedDonor>;

/** The donor's own record. `id` and `userId` are both the member's id. */
export const ownDonor = sharedDetails.extend({
  id: z.string(),
  userId: z.string(),
  status: z.enum(DONOR_STATUSES),
  /** The day after her latest rest or pause, which is in the past once she is back. */
  eligibleFrom: z.string().nullable(),
  /** The day of her own calendar on which the status was judged. */
  today: z.string(),
  available: z.boolean(),
  lastDonation: z.string().nullable(),
  donationCount: z.number(),
  restDays: z.number(),
  pausedUntil: z.string().nullable(),
  confirmedAt: z.string(),
  confirmationDue: z.boolean(),
  /** Her profile's city has changed since she chose her donor city, and is another place. */
  profileMoved: z.boolean(),
  consentAt: z.string(),
  consentVersion: z.number(),
});
export type OwnDonor = z.output<typeof ownDonor>;

export const donation = z.object({ id: z.string(), date: z.string() });
export type Donation = z.output<typeof donation>;

/** What a tap reveals. A hidden field is absent. */
export const revealedContact = z.object({
  contactPhone: z.string().optional(),
  contactEmail: z.string().optional(),
});
export type RevealedContact = z.output<typeof revealedContact>;

/** A member who has revealed my phone or email. `id` is hers. */
export const contactView = memberSummary.extend({
  sawPhone: z.boolean(),
  sawEmail: z.boolean(),
  times: z.number(),
  lastSeenAt: z.string(),
  blocked: z.boolean(),
});
export type ContactView = z.output<typeof contactView>;
