import { z } from 'zod';
import { JOB_CATEGORIES, JOB_TYPES, SALARY_PERIODS } from '../job-kinds';
import { memberSummary } from '../members';

export const jobSummary = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  company: z.string(),
  category: z.enum(JOB_CATEGORIES),
  type: z.enum(JOB_TYPES),
  minExperience: z.number(),
  remote: z.boolean(),
  country: z.string(),
  city: z.string().nullable(),
  salaryMin: z.number().nullable(),
  salaryMax: z.number().nullable(),
  currency: z.string().nullable(),
  salaryPeriod: z.enum(SALARY_PERIODS),
  expiresAt: z.string(),
  status: z.enum(['open', 'closed', 'expired']),
  /** By reports. Only the poster still sees such a job. */
  hidden: z.boolean(),
  createdAt: z.string(),
});
export type JobSummary = z.output<typeof jobSummary>;

/** In search `type` names the kind of result, so the job's own is `jobType`. */
export const jobItem = jobSummary.extend({ type: z.literal('jobs'), jobType: z.enum(JOB_TYPES) });
export type JobItem = z.output<typeof jobItem>;

export const jobDetail = jobSummary.extend({
  description: z.string(),
  applyContact: z.string(),
  timeZone: z.string(),
  owner: memberSummary,
});
export type JobDetail = z.output<typeof jobDetail>;
