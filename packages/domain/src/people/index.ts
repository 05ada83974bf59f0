import { z } from 'zod';
import { bloodGroup } from '../blood';
import { geoPoint, text } from '../core';
import { publicDonor } from '../donors';
import { educationEntry, memberSummary, workEntry } from '../members';

const introduction = memberSummary.extend({
  headline: z.string().nullable(),
  profession: z.string().nullable(),
  country: z.string(),
  city: z.string(),
});

/** A member as others see her. */
export const publicProfile = introduction.extend({
  /** Whether a tap will reveal a phone number, and an email address. */
  hasPhone: z.boolean(),
  hasEmail: z.boolean(),
  education: z.array(educationEntry),
  work: z.array(workEntry),
  donor: publicDonor.nullable(),
});
export type PublicProfile = z.output<typeof publicProfile>;

/** A member in search results. */
export const personItem = introduction.extend({
  type: z.literal('people'),
  /** Rounded to the grid, and given only in a search around a point. */
  geo: geoPoint.nullable(),
  bloodGroup: bloodGroup.nullable(),
  education: z.array(educationEntry.pick({ institute: true, batchYear: true })),
});
export type PersonItem = z.output<typeof personItem>;

export const suggestionQuery = z.object({ field: z.enum(['institute', 'profession']), q: text(120) });
export type SuggestedField = z.output<typeof suggestionQuery>['field'];
