import type { OwnProfile } from '../members';
import type { OwnSeeker } from './replies';

type Entries = Pick<OwnProfile, 'education' | 'work'>;
const ENOUGH_SKILLS = 3;

/** The most useful first. Nothing asks for a salary or for visibility, and a project stands in for a graduate's first job. */
const STEPS = [
  { step: 'wanted', weight: 20, done: ({ categories, types }) => categories.length > 0 && types.length > 0 },
  { step: 'skills', weight: 20, done: ({ skills }) => skills.length >= ENOUGH_SKILLS },
  { step: 'titles', weight: 10, done: ({ titles }) => titles.length > 0 },
  { step: 'work', weight: 15, done: (own) => own.experienceYears === 0 || own.work.length > 0 },
  {
    step: 'projects',
    weight: 15,
    done: (own) => own.experienceYears > 0 || own.work.length + own.projects.length > 0,
  },
  { step: 'education', weight: 10, done: ({ education }) => education.length > 0 },
  { step: 'summary', weight: 15, done: ({ summary }) => summary !== null },
  { step: 'languages', weight: 10, done: ({ languages }) => languages.length > 0 },
] as const satisfies { step: string; weight: number; done(profile: OwnSeeker & Entries): boolean }[];

export type SeekerStep = (typeof STEPS)[number]['step'];

/** How complete a profile is, and the step that would help it most. */
export function completenessOf(
  seeker: OwnSeeker,
  entries: Entries,
): { percent: number; next: SeekerStep | null } {
  const profile = { ...seeker, education: entries.education, work: entries.work };
  const open = STEPS.filter(({ done }) => !done(profile));
  return { percent: open.reduce((left, { weight }) => left - weight, 100), next: open[0]?.step ?? null };
}
