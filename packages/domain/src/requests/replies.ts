import { z } from 'zod';
import { bloodGroup } from '../blood';
import { geoPoint } from '../core';
import { donorItem } from '../finder';
import { memberSummary } from '../members';

const requestStatus = z.enum(['open', 'fulfilled', 'cancelled', 'expired']);
export type RequestStatus = z.output<typeof requestStatus>;

/** A request in a list. It never has a phone number. */
export const requestSummary = z.object({
  id: z.string(),
  ownerId: z.string(),
  bloodGroup,
  units: z.number(),
  place: z.string(),
  city: z.string(),
  country: z.string(),
  geo: geoPoint.nullable(),
  neededBy: z.string(),
  timeZone: z.string(),
  notes: z.string().nullable(),
  status: requestStatus,
  /** Hidden pending review. Only its owner and its responders get such a request. */
  hidden: z.boolean(),
  offerCount: z.number(),
  /** Whether the caller's own offer stands. */
  responded: z.boolean(),
  createdAt: z.string(),
});
export type RequestSummary = z.output<typeof requestSummary>;

const offerFields = {
  id: z.string(),
  requestId: z.string(),
  donorId: z.string(),
  message: z.string().nullable(),
  /** The donor's number, if she added it. */
  phone: z.string().nullable(),
  createdAt: z.string(),
};

export const requestDetail = requestSummary.extend({
  owner: memberSummary,
  /** For the owner, and for a donor whose offer stands while the request is open. */
  contactPhone: z.string().nullable(),
  myResponse: z.object(offerFields).nullable(),
  /** For the owner: how many donors were alerted or asked, and how many of them have seen it. */
  reach: z.object({ alerted: z.number(), seen: z.number() }).nullable(),
});
export type RequestDetail = z.output<typeof requestDetail>;

/** The answer to "I can help": the saved offer, and the request's number. */
export const offerReceipt = z.object({ ...offerFields, contactPhone: z.string() });
export type OfferReceipt = z.output<typeof offerReceipt>;

/** An offer as the request's owner sees it. */
export const receivedOffer = z.object({ ...offerFields, donor: memberSummary, bloodGroup });
export type ReceivedOffer = z.output<typeof receivedOffer>;

/** A donor in a request's list. The two flags are always false for anyone but the owner. */
export const askableDonor = donorItem.extend({ asked: z.boolean(), responded: z.boolean() });
export type AskableDonor = z.output<typeof askableDonor>;

export const askReceipt = z.object({ requestId: z.string(), donorId: z.string() });

/** Socket events that say only "load it again", with the request's `id`. */
export const REQUEST_UPDATED = 'request:updated';
export const REQUEST_SEEN = 'request:seen';
