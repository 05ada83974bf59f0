import { fold } from '../core';
import { languageKey } from '../donors';
import { MAX_ENTRIES, type EducationInput, type OwnProfile, type WorkInput } from '../members';
import {
  BLANK_SEEKER,
  SEEKER_LIMITS,
  seekerFields,
  skillKey,
  type OwnSeeker,
  type SeekerChanges,
} from '../seekers';
import type { ImportReport } from './document';
import { jobPreferences, yearsWorked } from './preferences';
import { readResume, type Items, type ReadResume } from './read';
import type { Reading } from './reader';

interface Identity<Item> {
  label(item: Item): string;
  /** Two items with one key are the same, unless both have a `month` and those differ. */
  key(item: Item): string;
  month?(item: Item): number | null | undefined;
}

const keyOf = (...parts: unknown[]): string => parts.map((part) => fold(String(part ?? ''))).join('\n');
const labelOf = (...parts: unknown[]): string => parts.filter(Boolean).join(', ');
const nameOf = ({ name }: { name: string }): string => name;

const IDENTITIES: { [List in keyof Items]: Identity<Items[List]> } = {
  titles: { label: (title) => title, key: fold },
  work: {
    label: ({ role, company }) => labelOf(role, company),
    key: ({ role, company, fromYear }) => keyOf(role, company, fromYear),
    month: ({ fromMonth }) => fromMonth,
  },
  education: {
    label: ({ degree, institute }) => labelOf(degree, institute),
    key: ({ institute, degree, subject, batchYear }) => keyOf(institute, degree, subject, batchYear),
  },
  skills: { label: nameOf, key: ({ name }) => skillKey(name) },
  languages: { label: nameOf, key: ({ name }) => languageKey(name) },
  projects: { label: nameOf, key: ({ name }) => fold(name) },
  certificates: { label: nameOf, key: ({ name, issuer, year }) => keyOf(name, issuer, year) },
  links: { label: ({ url }) => url, key: ({ url }) => fold(url).replace(/^https?:\/\/(www\.)?|\/$/g, '') },
};
const LIMITS = { ...SEEKER_LIMITS, work: MAX_ENTRIES, education: MAX_ENTRIES };

type Tally = Pick<ImportReport, 'added' | 'alreadyThere'>;
type Seeker = Omit<OwnSeeker, 'userId'>;

/** The found items that the list lacks and has room for. */
function newItems<List extends keyof Items>(
  section: List,
  held: Items[List][],
  resume: ReadResume,
  tally: Tally,
): Items[List][] {
  const { key, month, label } = IDENTITIES[section];
  const markOf = (item: Items[List]): { key: string; month?: number | null } => ({
    key: key(item),
    month: month?.(item),
  });
  const marks = held.map(markOf);
  return resume.lists[section].flatMap(({ place, value }) => {
    const mark = markOf(value);
    const twin = marks.findIndex(
      (other) => other.key === mark.key && (!other.month || !mark.month || other.month === mark.month),
    );
    if (twin >= held.length) place.skip('resumes.repeated');
    else if (twin >= 0) tally.alreadyThere += 1;
    else if (marks.length >= LIMITS[section]) place.skip('resumes.listFull', { limit: LIMITS[section] });
    else {
      marks.push(mark);
      tally.added.push({ section, label: label(value) });
      return [value];
    }
    return [];
  });
}

function mergeSummary({ summary }: ReadResume, held: Seeker, tally: Tally): SeekerChanges {
  if (!summary) return {};
  if (!held.summary) {
    tally.added.push({ section: 'summary', label: summary.value });
    return { summary: summary.value };
  }
  if (held.summary === summary.value) tally.alreadyThere += 1;
  else summary.place.skip('resumes.keptYours');
  return {};
}

function mergeLists(resume: ReadResume, held: Seeker, tally: Tally): SeekerChanges {
  const grown = <List extends keyof Items>(list: List, items: Items[List][]): Items[List][] => [
    ...items,
    ...newItems(list, items, resume, tally),
  ];
  const heldSkills = held.skills.map((name) => ({ name }));
  const skills = newItems('skills', heldSkills, resume, tally);
  return {
    skills: [...held.skills, ...skills.map(nameOf)],
    skillLevels: [
      ...held.skillLevels,
      ...skills.flatMap(({ name, level }) => (level ? { name, level } : [])),
    ],
    titles: grown('titles', held.titles),
    languages: grown('languages', held.languages),
    projects: grown('projects', held.projects),
    certificates: grown('certificates', held.certificates),
    links: grown('links', held.links),
  };
}

/** Preferences are choices, so a file sets them only on a profile that it makes. */
function mergePreferences({ preferences }: ReadResume, held: Seeker | null, tally: Tally): SeekerChanges {
  if (!preferences) return {};
  if (!held) {
    tally.added.push({ section: 'preferences', label: '' });
    return preferences.value;
  }
  const written = (values: object): string => JSON.stringify(jobPreferences.safeParse(values).data);
  if (written({ ...held, ...preferences.value }) !== written(held))
    preferences.place.skip('resumes.keptYours');
  return {};
}

export interface ImportPlan {
  changes: SeekerChanges;
  work: WorkInput[];
  education: EducationInput[];
  report: Omit<ImportReport, 'preview'>;
}

/** What a file would add to a profile. It only ever adds, so importing twice changes nothing more. */
export function planImport(
  document: unknown,
  profile: Pick<OwnProfile, 'work' | 'education'>,
  seeker: OwnSeeker | null,
  reading: Reading,
): ImportPlan {
  const resume = readResume(document, reading);
  const tally: Tally = { added: [], alreadyThere: 0 };
  const work = newItems('work', profile.work, resume, tally);
  const education = newItems('education', profile.education, resume, tally);
  const years = yearsWorked([...profile.work, ...work], reading.today);
  const changes = {
    ...(!seeker && { experienceYears: seekerFields.shape.experienceYears.catch(0).parse(years) }),
    ...mergeSummary(resume, seeker ?? BLANK_SEEKER, tally),
    ...mergeLists(resume, seeker ?? BLANK_SEEKER, tally),
    ...mergePreferences(resume, seeker, tally),
  };
  const audience = seeker?.visible ? 'visible' : 'hidden';
  const report = { ...tally, skipped: reading.skipped, profile: seeker ? audience : 'none' } as const;
  return { changes, work, education, report };
}
