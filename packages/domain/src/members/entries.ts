import { z } from 'zod';
import { optional, optionalText, paragraphs, text, wholeNumber, type Problems } from '../core';

/** Of each kind, per member. */
export const MAX_ENTRIES = 60;
const YEARS_OF_STUDY_AHEAD = 6;

const year = wholeNumber(1950, 2199);
const month = optional(wholeNumber(1, 12));

const sharedInput = {
  fromMonth: month,
  toMonth: month,
  description: optional(paragraphs(4000)),
  /** "Show on my profile". Off, the entry follows the seeker profile's visibility. On for a typed entry. */
  onProfile: z.boolean().optional(),
  /** The same for the description, which starts off. */
  descriptionOnProfile: z.boolean().optional(),
};

export const educationInput = z.object({
  institute: text(120),
  degree: optionalText(120),
  /** The field of study. */
  subject: optionalText(120),
  fromYear: optional(year),
  /** The year of graduation, which ends in `toMonth`. */
  batchYear: optional(year),
  ...sharedInput,
});
export type EducationInput = z.output<typeof educationInput>;

/** No `toYear` means ongoing. */
export const workInput = z.object({
  company: text(120),
  role: text(120),
  fromYear: optional(year),
  toYear: optional(year),
  ...sharedInput,
});
export type WorkInput = z.output<typeof workInput>;

const sharedReply = {
  id: z.string(),
  fromYear: z.number().nullable(),
  fromMonth: z.number().nullable(),
  toMonth: z.number().nullable(),
  description: z.string().nullable(),
  onProfile: z.boolean(),
  descriptionOnProfile: z.boolean(),
};

export const educationEntry = z.object({
  ...sharedReply,
  institute: z.string(),
  degree: z.string().nullable(),
  subject: z.string().nullable(),
  batchYear: z.number().nullable(),
});
export type EducationEntry = z.output<typeof educationEntry>;

export const workEntry = z.object({
  ...sharedReply,
  company: z.string(),
  role: z.string(),
  toYear: z.number().nullable(),
});
export type WorkEntry = z.output<typeof workEntry>;

type Span = Pick<WorkInput, 'fromYear' | 'fromMonth' | 'toYear' | 'toMonth'>;

function spanProblems({ fromYear, fromMonth, toYear, toMonth }: Span, endField: string): Problems {
  const reversed =
    fromYear != null && toYear != null && toYear * 12 + (toMonth ?? 12) < fromYear * 12 + (fromMonth ?? 1);
  return {
    fromMonth: fromMonth != null && fromYear == null && 'members.monthNeedsYear',
    toMonth: toMonth != null && toYear == null && 'members.monthNeedsYear',
    [endField]: reversed && 'members.endsBeforeStart',
  };
}

export function educationProblems(entry: EducationInput, thisYear: number): Problems {
  if ((entry.batchYear ?? 0) > thisYear + YEARS_OF_STUDY_AHEAD)
    return { batchYear: 'members.batchYearTooLate' };
  return spanProblems({ ...entry, toYear: entry.batchYear }, 'batchYear');
}

export function workProblems(entry: WorkInput, thisYear: number): Problems {
  if ((entry.fromYear ?? 0) > thisYear + 1) return { fromYear: 'members.startsInFuture' };
  return spanProblems(entry, 'toYear');
}

/** The entries as a stranger sees them on the profile. */
export function publicEntries<Entry extends EducationEntry | WorkEntry>(entries: Entry[]): Entry[] {
  return entries
    .filter((entry) => entry.onProfile)
    .map((entry) => (entry.descriptionOnProfile ? entry : { ...entry, description: null }));
}
