import { z } from 'zod';
import { JOB_CATEGORIES, JOB_TYPES, SALARY_PERIODS } from '../job-kinds';
import { educationEntry, memberSummary, workEntry } from '../members';
import { AVAILABILITIES, LANGUAGE_LEVELS, SKILL_LEVELS } from './input';

const name = z.string();
const maybeText = z.string().nullish();

const brief = z.object({
  categories: z.array(z.enum(JOB_CATEGORIES)),
  types: z.array(z.enum(JOB_TYPES)),
  experienceYears: z.number(),
  skills: z.array(z.string()),
  titles: z.array(z.string()),
  availability: z.enum(AVAILABILITIES),
  availableFrom: z.string().nullable(),
  noticeWeeks: z.number().nullable(),
  remote: z.boolean(),
});

const details = z.object({
  userId: z.string(),
  skillLevels: z.array(z.object({ name, level: z.enum(SKILL_LEVELS) })),
  summary: z.string().nullable(),
  cities: z.array(z.object({ country: z.string(), city: z.string() })),
  salary: z.object({ amount: z.number(), currency: z.string(), period: z.enum(SALARY_PERIODS) }).nullable(),
  languages: z.array(z.object({ name, level: z.enum(LANGUAGE_LEVELS).nullish() })),
  projects: z.array(z.object({ name, description: maybeText, url: maybeText })),
  certificates: z.array(z.object({ name, issuer: maybeText, year: z.number().nullish(), url: maybeText })),
  links: z.array(z.object({ label: maybeText, url: z.string() })),
});

/** The member's own record. Her education and work are on her profile. */
export const ownSeeker = brief.extend({ ...details.shape, salaryVisible: z.boolean(), visible: z.boolean() });
export type OwnSeeker = z.output<typeof ownSeeker>;

/** A seeker in a list. The id is the member's. */
export const candidate = brief.extend({
  ...memberSummary.shape,
  headline: z.string().nullable(),
  country: z.string(),
  city: z.string(),
});
export type Candidate = z.output<typeof candidate>;

/** All that an employer gets. `salary` is null unless she shows it. */
export const publicSeeker = candidate.extend({
  ...details.shape,
  education: z.array(educationEntry),
  work: z.array(workEntry),
  hasPhone: z.boolean(),
  hasEmail: z.boolean(),
});
export type PublicSeeker = z.output<typeof publicSeeker>;

/** A poster who may open her profile even while it is hidden. */
export const profileShare = memberSummary.extend({ sharedAt: z.string() });
export type ProfileShare = z.output<typeof profileShare>;

/** What a new profile holds before anything is filled in. */
export const BLANK_SEEKER: Omit<OwnSeeker, 'userId'> = {
  categories: [],
  types: [],
  experienceYears: 0,
  skills: [],
  skillLevels: [],
  titles: [],
  summary: null,
  availability: 'now',
  availableFrom: null,
  noticeWeeks: null,
  cities: [],
  remote: false,
  salary: null,
  salaryVisible: false,
  languages: [],
  projects: [],
  certificates: [],
  links: [],
  visible: false,
};
