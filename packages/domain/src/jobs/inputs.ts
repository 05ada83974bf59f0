import { z } from 'zod';
import {
  calendarDate,
  cityName,
  countryCode,
  flag,
  optional,
  paragraphs,
  text,
  timeZoneName,
  wholeNumber,
} from '../core';
import { JOB_CATEGORIES, JOB_TYPES, SALARY_PERIODS } from '../job-kinds';
import { rule } from '../messages';
import { currencyCode, MAX_AMOUNT, parseAmount } from '../money';
import { sharedFilters } from '../search';

/** Whole units, as a number or as typed. */
const salary = z.preprocess((value: number | string, check) => {
  if (typeof value !== 'string') return value;
  const { amount, problem } = parseAmount(value, 0);
  if (problem) check.addIssue({ code: 'custom', message: rule(problem), input: value });
  return amount;
}, z.number().int().min(0).max(MAX_AMOUNT));

export const jobInput = z.object({
  title: text(120),
  company: text(120),
  category: z.enum(JOB_CATEGORIES),
  type: z.enum(JOB_TYPES),
  minExperience: wholeNumber(0, 40),
  remote: z.boolean().optional(),
  country: countryCode.optional(),
  city: optional(cityName),
  salaryMin: optional(salary),
  salaryMax: optional(salary),
  currency: optional(currencyCode),
  salaryPeriod: z.enum(SALARY_PERIODS).optional(),
  description: paragraphs(5000),
  applyContact: text(300),
  expiresAt: calendarDate,
  timeZone: timeZoneName.optional(),
});
export type JobInput = z.output<typeof jobInput>;

export const jobChanges = jobInput.partial().extend({ status: z.enum(['open', 'closed']).optional() });
export type JobChanges = z.output<typeof jobChanges>;

export const jobSearchFilters = sharedFilters.extend({
  jobCategory: optional(z.enum(JOB_CATEGORIES)),
  jobType: optional(z.enum(JOB_TYPES)),
  experience: optional(wholeNumber(0, 70)),
});

export const jobFilters = jobSearchFilters
  .pick({
    page: true,
    cursor: true,
    q: true,
    city: true,
    country: true,
    jobCategory: true,
    jobType: true,
    experience: true,
  })
  .extend({ mine: optional(flag), status: optional(z.literal('open')) });
export type JobFilters = z.output<typeof jobFilters>;
