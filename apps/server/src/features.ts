import type { Migration } from 'kysely';
import { accountsFeature } from '#modules/accounts';
import { alertsFeature } from '#modules/alerts';
import { candidatesFeature } from '#modules/candidates';
import { contactsFeature } from '#modules/contacts';
import { deletionFeature } from '#modules/deletion';
import { donorsFeature } from '#modules/donors';
import { eventsFeature } from '#modules/events';
import { finderFeature } from '#modules/finder';
import { jobsFeature } from '#modules/jobs';
import { listingsFeature } from '#modules/listings';
import { mediaFeature } from '#modules/media';
import { membersFeature } from '#modules/members';
import { moderationFeature } from '#modules/moderation';
import { peopleFeature } from '#modules/people';
import { placesFeature } from '#modules/places';
import { requestsFeature } from '#modules/requests';
import { resumesFeature } from '#modules/resumes';
import { searchFeature } from '#modules/search';
import { seekersFeature } from '#modules/seekers';
import type { Feature } from '#platform/feature';
import { housekeeping } from '#platform/housekeeping';

/** Hooks run in this order, so a module comes after those that it builds on. */
export const features: readonly Feature[] = [
  housekeeping,
  accountsFeature,
  membersFeature,
  alertsFeature,
  placesFeature,
  mediaFeature,
  contactsFeature,
  donorsFeature,
  finderFeature,
  requestsFeature,
  seekersFeature,
  resumesFeature,
  jobsFeature,
  candidatesFeature,
  eventsFeature,
  listingsFeature,
  peopleFeature,
  searchFeature,
  moderationFeature,
  deletionFeature,
];

export const migrations: Record<string, Migration> = Object.assign(
  {},
  ...features.map((feature) => feature.migrations),
);
