import { z } from 'zod';
import {
  cityName,
  countryCode,
  geoPoint,
  instant,
  optional,
  pageQuery,
  paragraphs,
  text,
  timeZoneName,
} from '../core';
import { uploadedPhoto } from '../media';

export const EVENT_KINDS = ['adda', 'meet', 'reunion'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** The city, country and zone default to the organiser's. */
export const eventInput = z.object({
  title: text(120),
  kind: z.enum(EVENT_KINDS),
  startAt: instant,
  endAt: instant,
  timeZone: timeZoneName.optional(),
  venue: text(160),
  city: cityName.optional(),
  country: countryCode.optional(),
  geo: optional(geoPoint),
  details: paragraphs(4000),
  contactInfo: text(200),
  coverUrl: optional(uploadedPhoto),
});
export type EventInput = z.output<typeof eventInput>;

/** The body of `PATCH /events/:id`. */
export const eventChanges = eventInput.partial().extend({ status: z.literal('cancelled').optional() });
export type EventChanges = z.output<typeof eventChanges>;

/** Everyone's events that have not ended, and those that I organise or am going to. */
export const EVENT_VIEWS = ['upcoming', 'mine'] as const;
export type EventView = (typeof EVENT_VIEWS)[number];

export const eventFilters = pageQuery.extend({
  view: optional(z.enum(EVENT_VIEWS)),
  city: optional(cityName),
  country: optional(countryCode),
});
export type EventFilters = z.output<typeof eventFilters>;

export const rsvpInput = z.object({ going: z.boolean() });
