import { z } from 'zod';
import { wordsOf } from '../search';
import { skillName, type OwnSeeker } from '../seekers';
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

export type JobToFit = JobSummary & { cityKey: string | null; words: ReadonlySet<string> };

export type SeekerToFit = Pick<
  OwnSeeker,
  'categories' | 'types' | 'experienceYears' | 'skills' | 'titles' | 'remote'
> & {
  cityKeys: string[];
  /** Left out when a poster is the reader. */
  salary?: OwnSeeker['salary'];
};

const MAX_SKILLS_COUNTED = 4;
const MAX_YEARS_COUNTED = 5;

/** The words by which a job is found: those of its text, and the usual names of the skills among them. */
export function jobWords(text: string): string[] {
  return wordsOf([text, ...wordsOf(text).map(skillName)].join(' '));
}

/** The words that a job must all have in order to name this skill. */
export function skillWords(skill: string): string[] {
  return wordsOf(skillName(skill));
}

/** Null when the two cannot be compared. */
function paysEnough(job: JobSummary, wanted: SeekerToFit['salary']): boolean | null {
  const offered = job.salaryMax ?? job.salaryMin;
  if (!wanted || offered === null || job.currency !== wanted.currency) return null;
  const yearly = (amount: number, period: string): number => (period === 'month' ? amount * 12 : amount);
  if (yearly(offered, job.salaryPeriod) >= yearly(wanted.amount, wanted.period)) return true;
  return job.salaryMax === null ? null : false;
}

const hasAll = (words: ReadonlySet<string>, wanted: string[]): boolean =>
  wanted.length > 0 && wanted.every((word) => words.has(word));

/** Gives a function that judges jobs for this seeker. What she left empty counts neither way. */
export function fitterFor(seeker: SeekerToFit): (job: JobToFit) => Fit {
  const { categories, types, cityKeys, experienceYears: yearsHeld } = seeker;
  const titles = seeker.titles.map(wordsOf);
  const named = seeker.skills.map((skill) => ({ skill, words: skillWords(skill) }));
  return (job) => {
    const skills = named.filter(({ words }) => hasAll(job.words, words)).map(({ skill }) => skill);
    const titleWords = new Set(wordsOf(job.title));
    const inCity = job.cityKey !== null && cityKeys.includes(job.cityKey);
    const wantedType = types.includes(job.type) || (job.remote && types.includes('remote'));
    const yearsShort = job.minExperience - yearsHeld;
    const pay = paysEnough(job, seeker.salary);
    const gains = {
      title: titles.some((title) => hasAll(titleWords, title)) && 30,
      skills: 10 * Math.min(skills.length, MAX_SKILLS_COUNTED),
      city: inCity && 20,
      remote: !inCity && job.remote && (seeker.remote || types.includes('remote')) && 20,
      category: categories.includes(job.category) && 20,
      experience: yearsShort <= 0 && 10,
      type: wantedType && 10,
      salary: pay === true && 5,
    };
    const losses = {
      experience: yearsShort > 0 && 8 * Math.min(yearsShort, MAX_YEARS_COUNTED),
      city: !inCity && !job.remote && 20,
      salary: pay === false && 10,
      type: types.length > 0 && !wantedType && 5,
      category: categories.length > 0 && !gains.category && 5,
    };
    const total = (points: Record<string, number | false>): number =>
      Object.values(points).reduce<number>((sum, each) => sum + Number(each), 0);
    return {
      score: total(gains) - total(losses),
      reasons: REASONS.filter((kind) => gains[kind]),
      shortfalls: SHORTFALLS.filter((kind) => losses[kind]),
      ...{ skills, yearsHeld, yearsAsked: job.minExperience },
    };
  };
}

/** A place or a job type alone makes no match. */
export function isMatch({ reasons }: Fit): boolean {
  return reasons.some((kind) => kind === 'title' || kind === 'skills' || kind === 'category');
}
