import { z } from 'zod';
import { geoPoint } from '../core';
import { memberSummary } from '../members';
import { EVENT_KINDS } from './inputs';

const eventStatus = z.enum(['scheduled', 'cancelled', 'past']);
export type EventStatus = z.output<typeof eventStatus>;

export const eventSummary = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  kind: z.enum(EVENT_KINDS),
  startAt: z.string(),
  endAt: z.string(),
  /** The venue's. */
  timeZone: z.string(),
  venue: z.string(),
  city: z.string(),
  country: z.string(),
  geo: geoPoint.nullable(),
  coverUrl: z.string().nullable(),
  status: eventStatus,
  /** Hidden pending review. Only its organiser gets such an event. */
  hidden: z.boolean(),
  goingCount: z.number(),
  /** Whether the caller is going. */
  going: z.boolean(),
  createdAt: z.string(),
});
export type EventSummary = z.output<typeof eventSummary>;

export const eventDetail = eventSummary.extend({
  details: z.string(),
  contactInfo: z.string(),
  owner: memberSummary,
});
export type EventDetail = z.output<typeof eventDetail>;

/** An event in the results of `GET /search`. */
export const eventItem = eventSummary.extend({ type: z.literal('events') });
export type EventItem = z.output<typeof eventItem>;

export const rsvpReceipt = eventSummary.pick({ id: true, going: true, goingCount: true });
export type RsvpReceipt = z.output<typeof rsvpReceipt>;

/** Sent to the room `event:<id>` with a `GoingTally`. */
export const RSVP_COUNT = 'rsvp:count';
export type GoingTally = Omit<RsvpReceipt, 'going'>;
/** Sent to the same room with the event's `id`. It says only "load it again". */
export const EVENT_UPDATED = 'event:updated';
