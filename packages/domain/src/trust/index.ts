import { z } from 'zod';
import { optional, paragraphs, recordId } from '../core';

/** Reports from this many different members hide an item until a moderator has looked. */
export const REPORTS_TO_HIDE = 3;

/** What the report sheet offers. The API takes any text as a reason. */
export const REPORT_REASONS = ['scam', 'sellingBlood', 'false', 'abuse', 'privacy', 'spam', 'other'] as const;

const targetType = z.enum(['user', 'request', 'job', 'event', 'listing']);
export type TargetType = z.output<typeof targetType>;

export const reportTarget = z.object({ targetType, targetId: recordId });
export type ReportTarget = z.output<typeof reportTarget>;

const details = optional(paragraphs(500));
export const reportForm = z.object({ reason: z.enum(REPORT_REASONS), details });
export const reportInput = reportTarget.extend({ reason: paragraphs(500), details });
export type ReportInput = z.output<typeof reportInput>;

const complaint = z.object({ reason: z.string(), details: z.string().nullable() });

export const report = complaint.extend({
  id: z.string(),
  reporterId: z.string(),
  targetType,
  targetId: z.string(),
  createdAt: z.string(),
});
export type Report = z.output<typeof report>;

/** A reported item in the moderators' queue. */
export const reviewCase = z.object({
  id: z.string(),
  targetType,
  targetId: z.string(),
  ownerName: z.string(),
  /** The wording when it was first reported. */
  title: z.string(),
  text: z.string(),
  editedTo: z.string().nullable(),
  deleted: z.boolean(),
  hidden: z.boolean(),
  reportCount: z.int(),
  /** The newest few. Moderators are not told who reported. */
  reports: z.array(complaint),
  openedAt: z.string(),
});
export type ReviewCase = z.output<typeof reviewCase>;

export const VERDICTS = ['restore', 'remove', 'suspend'] as const;
export type Verdict = (typeof VERDICTS)[number];
export const verdictInput = z.object({ verdict: z.enum(VERDICTS) });

const moderationAction = z.enum([...VERDICTS, 'hide', 'reinstate', 'appoint', 'dismiss']);
export type ModerationAction = z.output<typeof moderationAction>;

/** A line in the record of who did what. */
export const moderationEntry = z.object({
  id: z.string(),
  action: moderationAction,
  targetType,
  targetId: z.string(),
  by: z.enum(['moderator', 'operator', 'reports']),
  /** Null once that member is deleted. */
  moderatorName: z.string().nullable(),
  ownerName: z.string().nullable(),
  createdAt: z.string(),
});
export type ModerationEntry = z.output<typeof moderationEntry>;

export const deletionReceipt = z.object({
  id: z.string(),
  status: z.literal('deletionRequested'),
  purgeBy: z.string(),
});
export type DeletionReceipt = z.output<typeof deletionReceipt>;

/** What the operator has set, for anyone to read. */
export const siteDetails = z.object({
  supportContact: z.string().nullable(),
  sentryDsn: z.string().nullable(),
});
export type SiteDetails = z.output<typeof siteDetails>;
