import { z } from 'zod';
import { LANGUAGE_LEVELS, SKILL_LEVELS } from '../seekers';

export const MAX_RESUME_BYTES = 1024 * 1024;

const words = z.string().optional();
const span = { startDate: words, endDate: words };
/** `url` must be a web address, so any other text goes under the old key `website`. */
const address = { url: words, website: words };
const story = { summary: words, highlights: z.array(z.string()).optional() };

/** The part of JSON Resume that an export fills. The CV is drawn from it too. */
export const resumeDocument = z.object({
  $schema: z.string(),
  basics: z.object({
    name: z.string(),
    label: words,
    email: words,
    phone: words,
    summary: words,
    location: z.object({ city: z.string(), countryCode: z.string() }),
    profiles: z.array(z.object({ network: words, url: words, username: words })),
  }),
  work: z.array(z.object({ name: words, position: words, ...span, ...story })),
  education: z.array(z.object({ institution: z.string(), studyType: words, area: words, ...span, ...story })),
  skills: z.array(z.object({ name: z.string(), level: z.enum(SKILL_LEVELS).optional() })),
  languages: z.array(z.object({ language: z.string(), fluency: z.enum(LANGUAGE_LEVELS).optional() })),
  projects: z.array(
    z.object({ name: z.string(), description: words, highlights: story.highlights, ...address }),
  ),
  certificates: z.array(z.object({ name: z.string(), issuer: words, date: words, ...address })),
  /** What JSON Resume has no place for. */
  meta: z.object({ jobPreferences: z.record(z.string(), z.unknown()) }),
});
export type ResumeDocument = z.output<typeof resumeDocument>;

export const IMPORT_SECTIONS = [
  'summary',
  'titles',
  'work',
  'education',
  'skills',
  'languages',
  'projects',
  'certificates',
  'links',
  'preferences',
] as const;
export type ImportSection = (typeof IMPORT_SECTIONS)[number];

/** The answer to an import and to its preview. */
export const importReport = z.object({
  preview: z.boolean(),
  /** The seeker profile before the import. Where there is none, a hidden one is made. */
  profile: z.enum(['none', 'hidden', 'visible']),
  added: z.array(z.object({ section: z.enum(IMPORT_SECTIONS), label: z.string() })),
  /** Entries that the profile has already. */
  alreadyThere: z.number(),
  /** `path` is the place in the file, such as `work[1].startDate`. */
  skipped: z.array(z.object({ path: z.string(), reason: z.string() })),
});
export type ImportReport = z.output<typeof importReport>;
