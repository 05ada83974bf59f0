import { z } from 'zod';
import { optional, pageQuery, recordId } from '../core';
import { candidate } from '../seekers';
import { fit } from './fit';
import { jobSummary } from './replies';

export const interestInput = z.object({ shareProfile: z.boolean().optional() }).nullish();

export const interestState = z.object({
  /** The job's. */
  id: z.string(),
  interested: z.boolean(),
  shared: z.boolean(),
  /** Whether the caller has a seeker profile. */
  canShare: z.boolean(),
  /** How many are interested. Only the poster is told. */
  count: z.number().nullable(),
});
export type InterestState = z.output<typeof interestState>;

export const jobInterest = jobSummary.extend({ shared: z.boolean() });
export type JobInterest = z.output<typeof jobInterest>;

export const fittingJob = jobSummary.extend({ fit });
export type FittingJob = z.output<typeof fittingJob>;

export const CANDIDATE_VIEWS = ['matching', 'shared'] as const;
export type CandidateView = (typeof CANDIDATE_VIEWS)[number];
export const jobCandidatesQuery = pageQuery.extend({ view: optional(z.enum(CANDIDATE_VIEWS)) });

export const fittingCandidate = candidate.extend({ fit, invited: z.boolean() });
export type FittingCandidate = z.output<typeof fittingCandidate>;

export const inviteInput = z.object({ userId: recordId });
export const inviteReceipt = z.object({ jobId: z.string(), userId: z.string() });
