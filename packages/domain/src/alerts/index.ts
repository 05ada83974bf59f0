import { z } from 'zod';
import { bloodGroup } from '../blood';
import { recordId, text } from '../core';

/** A member's notification switches, as fields of `/me`. */
export type AlertSwitch = 'alertRequests' | 'alertDonorReminders' | 'alertJobs' | 'alertEvents';

/** Each kind of alert, with the switch that silences it. News of one's own posts and offers has none. */
export const ALERT_KINDS = {
  'request:new': 'alertRequests',
  'request:ask': 'alertRequests',
  'request:response': null,
  'request:withdrawn': null,
  'request:changed': null,
  'request:unsuitable': null,
  'request:closed': null,
  'donor:ready': 'alertDonorReminders',
  'donor:confirm': 'alertDonorReminders',
  'job:invite': 'alertJobs',
  'job:interest': 'alertJobs',
  'event:changed': 'alertEvents',
  'event:cancelled': 'alertEvents',
  'report:hidden': null,
  'report:restored': null,
  'report:removed': null,
} as const satisfies Record<string, AlertSwitch | null>;
export type AlertKind = keyof typeof ALERT_KINDS;

/** What an alert's wording needs. It never holds a phone number. */
const alertDetails = z
  .object({
    /** A job's, event's or listing's title. */
    title: z.string(),
    bloodGroup,
    units: z.number(),
    place: z.string(),
    city: z.string(),
    /** How a request closed. */
    status: z.string(),
    /** What a `report:` alert is about. */
    targetType: z.enum(['user', 'request', 'job', 'event', 'listing']),
  })
  .partial();
export type AlertDetails = z.output<typeof alertDetails>;

export const inboxAlert = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(ALERT_KINDS) as AlertKind[]),
  targetId: z.string(),
  details: alertDetails,
  /** The member whose action caused the alert. */
  actorName: z.string().nullable(),
  createdAt: z.string(),
  seenAt: z.string().nullable(),
});
export type InboxAlert = z.output<typeof inboxAlert>;

/** The payload of the socket event named by `alert.kind`. `id` is the request's, job's or event's. */
export interface AlertFrame {
  id: string;
  alert: InboxAlert;
}

export const unseenCount = z.object({ count: z.number() });

/** Without `ids`, every alert is marked. */
export const seenInput = z.object({ ids: z.array(recordId).max(100).optional() });

export const deviceInput = z.object({ pushToken: text(400), platform: z.enum(['ios', 'android', 'web']) });
export type DeviceInput = z.output<typeof deviceInput>;
export const device = z.object({ id: z.string(), pushToken: z.string(), platform: z.string() });
