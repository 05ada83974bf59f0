import { addDays, type CalendarDate, type Problems } from '../core';
import type { JobInput } from './inputs';

export const MAX_JOB_DAYS = 90;

export function isRemote({ type, remote }: Pick<JobInput, 'type' | 'remote'>): boolean {
  return type === 'remote' || remote === true;
}

export interface JobDays {
  today: CalendarDate;
  postedOn: CalendarDate;
  /** An edit may leave this as it is, though it has passed. */
  savedExpiry?: CalendarDate;
}

function expiryProblem(expiresAt: CalendarDate, { today, postedOn, savedExpiry }: JobDays): Problems[string] {
  if (expiresAt === savedExpiry) return null;
  if (expiresAt < today) return 'jobs.expiryPast';
  return expiresAt > addDays(postedOn, MAX_JOB_DAYS) && 'jobs.expiryTooFar';
}

export function salaryIsReversed({
  salaryMin,
  salaryMax,
}: Pick<JobInput, 'salaryMin' | 'salaryMax'>): boolean {
  return typeof salaryMin === 'number' && typeof salaryMax === 'number' && salaryMax < salaryMin;
}

export function jobProblems(job: JobInput, days: JobDays): Problems {
  return {
    city: !job.city && !isRemote(job) && 'jobs.cityNeeded',
    salaryMax: salaryIsReversed(job) && 'jobs.salaryOrder',
    currency: (job.salaryMin ?? job.salaryMax) != null && !job.currency && 'jobs.currencyNeeded',
    expiresAt: expiryProblem(job.expiresAt, days),
  };
}
