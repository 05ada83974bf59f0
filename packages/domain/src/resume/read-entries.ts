import type { z } from 'zod';
import { text } from '../core';
import {
  educationInput,
  educationProblems,
  workInput,
  workProblems,
  type EducationInput,
  type WorkInput,
} from '../members';
import { seekerCertificate, seekerProject, type OwnSeeker } from '../seekers';
import type { YearMonth } from './dates';
import { isRecord, type Place } from './reader';
import { joinStory } from './story';

/** JSON Resume needs neither a job's title nor its employer. One of the two is enough here. */
const mayBeEmpty = (field: 'company' | 'role'): z.ZodString => text(workInput.shape[field].maxLength ?? 0, 0);
const importedWork = workInput.extend({ company: mayBeEmpty('company'), role: mayBeEmpty('role') });

const PRIVATE = { onProfile: false, descriptionOnProfile: false };

const joined = (parts: unknown[], separator: string): string => parts.filter(Boolean).join(separator);

/** An entry's own words, then the given lines, then its highlights. */
function descriptionOf(item: Place, ...lines: string[]): string {
  const summary = joined([item.at('description').text(), item.at('summary').text(), ...lines], '\n');
  return item.shortened(joinStory({ summary, highlights: item.at('highlights').texts() }));
}

/** With a date that cannot be read the whole entry is left out, since without its end it would read as ongoing. */
function spanOf(item: Place): { from: YearMonth; to: YearMonth } | undefined {
  const from = item.at('startDate').date();
  const to = from && item.at('endDate').date();
  return from && to ? { from, to } : undefined;
}

export function readWork(item: Place): WorkInput | undefined {
  const company = item.name('name', 'company');
  const role = item.at('position', 'title', 'role').text();
  if (!company && !role) return void item.skip('resumes.noName');
  const span = spanOf(item);
  if (!span) return undefined;
  const { from, to } = span;
  const dates = { fromYear: from.year, fromMonth: from.month, toYear: to.year, toMonth: to.month };
  return item.check(
    importedWork,
    { company, role, ...dates, description: descriptionOf(item), ...PRIVATE },
    (entry) => workProblems(entry, item.reading.today.year),
  );
}

export function readEducation(item: Place): EducationInput | undefined {
  const span = spanOf(item);
  if (!span) return undefined;
  const { from, to } = span;
  const { translate, today } = item.reading;
  const score = item.at('score', 'gpa').text();
  const courses = item.at('courses').texts().join('; ');
  const entry = {
    institute: item.name('institution', 'school'),
    degree: item.at('studyType', 'degree').text(),
    subject: item.at('area').text(),
    fromYear: from.year,
    fromMonth: from.month,
    batchYear: to.year,
    toMonth: to.month,
    description: descriptionOf(
      item,
      score && translate('resumes.score', { score }),
      courses && translate('resumes.courses', { courses }),
    ),
  };
  return item.check(educationInput, { ...entry, ...PRIVATE }, (study) =>
    educationProblems(study, today.year),
  );
}

/** A project, volunteer role or publication. A project has no dates of its own, so its years go in the text. */
export function readProject(item: Place): OwnSeeker['projects'][number] | undefined {
  const dates = [item.at('startDate', 'releaseDate').date(), item.at('endDate').date()];
  if (dates.includes(null)) return undefined;
  const years = joined([...new Set(dates.map((date) => date?.year))], '–');
  const facts = [item.at('roles').texts().join(', '), item.at('entity', 'publisher').text(), years];
  return item.check(seekerProject, {
    name: joined([item.at('position').text(), item.name('name', 'organization', 'title')], ', '),
    description: descriptionOf(item, joined(facts, ' · '), item.at('keywords').texts().join(', ')),
    url: item.at('url', 'website').text(),
  });
}

/** A certificate or an award. */
export function readCertificate(item: Place): OwnSeeker['certificates'][number] | undefined {
  const date = item.at('date').date();
  if (!date) return undefined;
  return item.check(seekerCertificate, {
    name: item.name('name', 'title'),
    issuer: item.at('issuer', 'awarder').text(),
    year: date.year,
    url: item.at('url', 'website').text(),
  });
}

/** Whether this is an object with at least one of JSON Resume's sections. */
export function isResume(document: unknown): boolean {
  if (!isRecord(document)) return false;
  const lists = [
    'work',
    'education',
    'skills',
    'projects',
    'certificates',
    'volunteer',
    'awards',
    'publications',
    'languages',
  ];
  return isRecord(document.basics) || lists.some((name) => Array.isArray(document[name]));
}
