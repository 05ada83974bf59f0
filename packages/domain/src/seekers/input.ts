import { z } from 'zod';
import {
  calendarDate,
  cityName,
  countryCode,
  optional,
  optionalText,
  paragraphs,
  text,
  wholeNumber,
  type Problems,
} from '../core';
import { JOB_CATEGORIES, JOB_TYPES, SALARY_PERIODS } from '../job-kinds';
import { currencyCode, MAX_AMOUNT } from '../money';
import { sharedFilters } from '../search';
import { distinctSkills } from './skills';

export const AVAILABILITIES = ['now', 'fromDate', 'afterNotice', 'notLooking'] as const;
export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced', 'expert'] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];
export const LANGUAGE_LEVELS = ['basic', 'conversational', 'fluent', 'native'] as const;

/** The most that each list holds. */
export const SEEKER_LIMITS = {
  skills: 150,
  titles: 10,
  cities: 10,
  languages: 20,
  projects: 40,
  certificates: 40,
  links: 20,
} as const;
export const MAX_SKILL_FILTERS = 10;

export const skillText = text(80);
export const titleText = text(120);
const years = wholeNumber(0, 70);
/** Any text. Only web addresses are ever opened. */
const address = text(500);

export const wantedCity = z.object({ country: countryCode, city: cityName });
export const seekerLanguage = z.object({ name: text(60), level: optional(z.enum(LANGUAGE_LEVELS)) });
export const seekerProject = z.object({
  name: text(120),
  description: optional(paragraphs(4000)),
  url: optional(address),
});
export const seekerCertificate = z.object({
  name: text(200),
  issuer: optionalText(120),
  year: optional(wholeNumber(1950, 2199)),
  url: optional(address),
});
export const seekerLink = z.object({ label: optionalText(60), url: address });

/** In whole units of the currency. */
export const expectedSalary = z.object({
  amount: wholeNumber(1, MAX_AMOUNT),
  currency: currencyCode,
  period: z.enum(SALARY_PERIODS),
});

const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

export const seekerFields = z.object({
  categories: z.array(z.enum(JOB_CATEGORIES)).max(JOB_CATEGORIES.length).overwrite(distinct),
  types: z.array(z.enum(JOB_TYPES)).max(JOB_TYPES.length).overwrite(distinct),
  experienceYears: years,
  skills: z.array(skillText).max(SEEKER_LIMITS.skills).overwrite(distinctSkills),
  /** Levels of those `skills` that have one. */
  skillLevels: z.array(z.object({ name: skillText, level: z.enum(SKILL_LEVELS) })).max(SEEKER_LIMITS.skills),
  titles: z.array(titleText).max(SEEKER_LIMITS.titles).overwrite(distinct),
  summary: optional(paragraphs(4000)),
  availability: z.enum(AVAILABILITIES),
  availableFrom: optional(calendarDate),
  noticeWeeks: optional(wholeNumber(1, 52)),
  /** Where she would work, besides the city on her profile. */
  cities: z.array(wantedCity).max(SEEKER_LIMITS.cities),
  remote: z.boolean(),
  salary: optional(expectedSalary),
  salaryVisible: z.boolean(),
  languages: z.array(seekerLanguage).max(SEEKER_LIMITS.languages),
  projects: z.array(seekerProject).max(SEEKER_LIMITS.projects),
  certificates: z.array(seekerCertificate).max(SEEKER_LIMITS.certificates),
  links: z.array(seekerLink).max(SEEKER_LIMITS.links),
  visible: z.boolean(),
});

/** The body of `PATCH /me/seeker`. */
export const seekerChanges = seekerFields.partial();
export type SeekerChanges = z.output<typeof seekerChanges>;

/** The body of `PUT /me/seeker`. */
export const seekerInput = seekerChanges.extend(
  seekerFields.pick({ categories: true, types: true, experienceYears: true, skills: true }).shape,
);

export function seekerProblems({ availability, availableFrom }: SeekerChanges): Problems {
  return { availableFrom: availability === 'fromDate' && !availableFrom && 'common.required' };
}

export const candidateFilters = sharedFilters.extend({
  jobCategory: optional(z.enum(JOB_CATEGORIES)),
  jobType: optional(z.enum(JOB_TYPES)),
  experience: optional(years),
  availability: optional(z.enum(AVAILABILITIES)),
  skill: z.preprocess((given) => [given ?? []].flat(), z.array(skillText).max(MAX_SKILL_FILTERS)).optional(),
});
export type CandidateFilters = z.output<typeof candidateFilters>;
