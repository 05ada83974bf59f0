import { z } from 'zod';
import {
  cityName,
  countryCode,
  geoPoint,
  homePoint,
  optional,
  optionalText,
  phoneText,
  text,
  timeZoneName,
} from '../core';
import { educationEntry, workEntry } from './entries';

const switches = {
  phoneVisible: z.boolean(),
  contactEmailVisible: z.boolean(),
  /** Off: no point is stored for the member or her donor record. */
  locationEnabled: z.boolean(),
  alertRequests: z.boolean(),
  alertDonorReminders: z.boolean(),
  alertJobs: z.boolean(),
  alertEvents: z.boolean(),
};

export const onboardingInput = z.object({
  displayName: text(60, 2),
  country: countryCode,
  city: cityName,
  timeZone: timeZoneName.optional(),
  geo: optional(homePoint),
});

export const profileInput = onboardingInput.extend({
  photoUrl: optionalText(300),
  headline: optionalText(120),
  profession: optionalText(80),
  contactPhone: optional(phoneText),
  contactEmail: optional(text(254).pipe(z.email())),
  ...switches,
});

/** The body of `PATCH /me`. */
export const profileChanges = profileInput.partial();
export type ProfileChanges = z.output<typeof profileChanges>;

/** The member's own record. Name, country and city are empty until `onboarded`. */
export const ownProfile = z.object({
  id: z.string(),
  authSubject: z.string(),
  status: z.enum(['active', 'deletionRequested', 'deleted']),
  onboarded: z.boolean(),
  moderator: z.boolean(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  headline: z.string().nullable(),
  profession: z.string().nullable(),
  country: z.string(),
  city: z.string(),
  timeZone: z.string(),
  geo: geoPoint.nullable(),
  contactPhone: z.string().nullable(),
  contactEmail: z.string().nullable(),
  ...switches,
  createdAt: z.string(),
  education: z.array(educationEntry),
  work: z.array(workEntry),
});
export type OwnProfile = z.output<typeof ownProfile>;

/** A member beside a post or in a list of names. */
export const memberSummary = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type MemberSummary = z.output<typeof memberSummary>;
