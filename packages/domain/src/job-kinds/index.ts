/** The vocabulary that jobs and seekers share. */
export const JOB_CATEGORIES = [
  'software',
  'health',
  'education',
  'engineering',
  'finance',
  'sales',
  'marketing',
  'design',
  'administration',
  'legal',
  'manufacturing',
  'transport',
  'hospitality',
  'agriculture',
  'nonprofit',
  'other',
] as const;
export type JobCategory = (typeof JOB_CATEGORIES)[number];

export const JOB_TYPES = ['fullTime', 'partTime', 'remote', 'contract'] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const SALARY_PERIODS = ['month', 'year'] as const;
