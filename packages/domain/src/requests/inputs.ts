import { z } from 'zod';
import { bloodGroupInput, bloodGroupParam } from '../blood';
import {
  calendarDate,
  cityName,
  countryCode,
  geoPoint,
  optional,
  pageQuery,
  paragraphs,
  phoneText,
  recordId,
  text,
  timeZoneName,
  wholeNumber,
} from '../core';

export const MAX_UNITS = 10;
export const MAX_REQUEST_NOTES = 500;
export const MAX_OFFER_MESSAGE = 300;

export const requestInput = z.object({
  bloodGroup: bloodGroupInput,
  units: wholeNumber(1, MAX_UNITS),
  place: text(120),
  city: cityName,
  country: countryCode.optional(),
  geo: optional(geoPoint),
  neededBy: calendarDate,
  timeZone: timeZoneName.optional(),
  contactPhone: phoneText,
  notes: optional(paragraphs(MAX_REQUEST_NOTES)),
});
export type RequestInput = z.output<typeof requestInput>;

const closing = z.enum(['fulfilled', 'cancelled']);
/** The ways in which an owner can close her request. */
export type Closing = z.output<typeof closing>;

/** The body of `PATCH /requests/:id`. */
export const requestChanges = requestInput.partial().extend({ status: closing.optional() });
export type RequestChanges = z.output<typeof requestChanges>;

/** Everyone's open requests, those I can answer, those I posted, and those I offered to help with. */
export const REQUEST_VIEWS = ['open', 'answerable', 'mine', 'offers'] as const;
export type RequestView = (typeof REQUEST_VIEWS)[number];

export const requestFilters = pageQuery.extend({
  view: optional(z.enum(REQUEST_VIEWS)),
  /** Leaves the closed ones out of `mine` and `offers`. */
  status: optional(z.literal('open')),
  bloodGroup: optional(bloodGroupParam),
  city: optional(cityName),
  country: optional(countryCode),
});
export type RequestFilters = z.output<typeof requestFilters>;

/** What a donor may add to "I can help". Only the request's owner gets it. */
export const offerInput = z.object({
  message: optional(paragraphs(MAX_OFFER_MESSAGE)),
  phone: optional(phoneText),
});
export type OfferInput = z.output<typeof offerInput>;

export const askInput = z.object({ donorId: recordId });
