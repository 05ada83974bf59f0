import { z } from 'zod';
import type { OwnSeeker } from '../seekers';
import { jobTitleWords, skillPhrase, wantedTitleWords } from './phrases';
import type { JobSummary } from './replies';

/** Reasons come in this order, the most telling first. */
const REASONS = ['title', 'skills', 'city', 'remote', 'category', 'experience', 'type', 'salary'] as const;
const SHORTFALLS = ['experience', 'city', 'salary', 'type', 'category'] as const;

export const fit = z.object({
  score: z.number(),
  reasons: z.array(z.enum(REASONS)),
  shortfalls: z.array(z.enum(SHORTFALLS)),
  /** The seeker's skills that the job names. */
  skills: z.array(z.string()),
  yearsAsked: z.number(),
  yearsHeld: z.number(),
});
export type Fit = z.output<typeof fit>;

export type JobFacts = Pick<
  JobSummary,
  'type' | 'remote' | 'minExperience' | 'salaryMin' | 'salaryMax' | 'currency' | 'salaryPeriod'
>;
export type JobToFit = JobSummary & {
  cityKey: string | null;
  /** Its `skillPhrasesIn`, or at least those that the seeker has. */
  phrases: ReadonlySet<string>;
};

export type SeekerFacts = Pick<OwnSeeker, 'categories' | 'types' | 'experienceYears' | 'remote'> & {
  /** Left out when a poster is the reader. */
  salary?: OwnSeeker['salary'];
};
export type SeekerToFit = SeekerFacts & Pick<OwnSeeker, 'skills' | 'titles'> & { cityKeys: string[] };

/** What a job and a seeker have in common, of the things that an index can look up. */
export interface Overlap {
  title: boolean;
  skills: number;
  category: boolean;
  city: boolean;
}

const MAX_SKILLS_COUNTED = 4;
const MAX_YEARS_COUNTED = 5;

const yearly = (amount: number, period: string): number => (period === 'month' ? amount * 12 : amount);

/** Nothing either way when the two cannot be compared, or the offer has no upper end. */
function salaryPoints(wanted: SeekerFacts['salary'], job: JobFacts): number {
  const offered = job.salaryMax ?? job.salaryMin;
  if (!wanted || offered === null || job.currency !== wanted.currency) return 0;
  if (yearly(offered, job.salaryPeriod) >= yearly(wanted.amount, wanted.period)) return 5;
  return job.salaryMax === null ? 0 : -10;
}

/** What each point of comparison adds to the score, or takes from it. What she left empty counts neither way. */
function pointsOf(
  seeker: SeekerFacts,
  job: JobFacts,
  overlap: Overlap,
): Record<Fit['reasons'][number], number> {
  const { categories, types } = seeker;
  const yearsShort = job.minExperience - seeker.experienceYears;
  const remoteType = job.remote && types.includes('remote');
  const wantedType = remoteType || types.includes(job.type) || (seeker.remote && job.type === 'remote');
  return {
    title: overlap.title ? 30 : 0,
    skills: 10 * Math.min(overlap.skills, MAX_SKILLS_COUNTED),
    city: overlap.city ? 20 : job.remote ? 0 : -20,
    remote: !overlap.city && (remoteType || (job.remote && seeker.remote)) ? 20 : 0,
    category: overlap.category ? 20 : categories.length > 0 ? -5 : 0,
    experience: yearsShort <= 0 ? 10 : -8 * Math.min(yearsShort, MAX_YEARS_COUNTED),
    type: wantedType ? 10 : types.length > 0 ? -5 : 0,
    salary: salaryPoints(seeker.salary, job),
  };
}

export function scoreOf(seeker: SeekerFacts, job: JobFacts, overlap: Overlap): number {
  const { title, skills, city, remote, category, experience, type, salary } = pointsOf(seeker, job, overlap);
  return title + skills + city + remote + category + experience + type + salary;
}

/** With the same overlap, no job scores more for this seeker. */
export function idealJob({ types, salary }: SeekerFacts): JobFacts {
  const pay = { salaryMin: Infinity, salaryMax: null, currency: salary?.currency ?? null };
  return { ...pay, salaryPeriod: 'year', type: types[0] ?? 'remote', remote: true, minExperience: 0 };
}

/** With the same overlap, no seeker scores more for this job, as its poster sees them. */
export function idealSeeker({ type, minExperience }: JobFacts): SeekerFacts {
  return { categories: [], types: [type], remote: true, experienceYears: minExperience };
}

/** Her skills by their `skillPhrase`. Two that a job could not tell apart count once. */
export function skillsByPhrase(skills: string[]): Map<string, string> {
  return new Map(skills.map((skill) => [skillPhrase(skill), skill]));
}

const hasAll = (words: string[], wanted: string[]): boolean =>
  wanted.length > 0 && wanted.every((word) => words.includes(word));

/** Gives a function that judges jobs for this seeker. */
export function fitterFor(seeker: SeekerToFit): (job: JobToFit) => Fit {
  const titles = seeker.titles.map(wantedTitleWords);
  const held = [...skillsByPhrase(seeker.skills)];
  return (job) => {
    const skills = held.filter(([phrase]) => job.phrases.has(phrase)).map(([, skill]) => skill);
    const titleWords = jobTitleWords(job.title);
    const overlap = {
      title: titles.some((title) => hasAll(titleWords, title)),
      skills: skills.length,
      category: seeker.categories.includes(job.category),
      city: job.cityKey !== null && seeker.cityKeys.includes(job.cityKey),
    };
    const points = pointsOf(seeker, job, overlap);
    return {
      score: scoreOf(seeker, job, overlap),
      reasons: REASONS.filter((kind) => points[kind] > 0),
      shortfalls: SHORTFALLS.filter((kind) => points[kind] < 0),
      ...{ skills, yearsHeld: seeker.experienceYears, yearsAsked: job.minExperience },
    };
  };
}
