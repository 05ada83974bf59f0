import type { LANGUAGE_LEVELS, SkillLevel } from '../seekers';
import type { ResumeDocument } from './document';
import type { Story } from './story';

type Level = SkillLevel | (typeof LANGUAGE_LEVELS)[number];
type Heading = 'summary' | 'work' | 'education' | 'projects' | 'skills' | 'certificates' | 'languages';

/** The CV's own words, in the member's language. */
export interface CvWording {
  language: string;
  heading(section: Heading): string;
  /** Words `YYYY` or `YYYY-MM`. */
  date(date: string): string;
  present: string;
  level(level: Level): string;
  country(code: string): string;
}

export interface CvEntry extends Story {
  title?: string;
  subtitle?: string;
  dates?: string;
}

export interface CvSection {
  heading: string;
  entries: CvEntry[];
  /** Short items that run on in a line, such as skills. */
  tags: { name: string; level?: string }[];
}

/** A CV laid out and worded, ready for either rendering. */
export interface Cv {
  language: string;
  name: string;
  headline?: string;
  contacts: string[];
  sections: CvSection[];
}

const present = (...parts: (string | undefined)[]): string[] => parts.flatMap((part) => part || []);

function spanText(span: { startDate?: string; endDate?: string }, wording: CvWording): string {
  const start = span.startDate && wording.date(span.startDate);
  const end = span.endDate ? wording.date(span.endDate) : start && wording.present;
  return [...new Set(present(start, end))].join(' – ');
}

function entriesOf(resume: ResumeDocument, wording: CvWording): Partial<Record<Heading, CvEntry[]>> {
  const dated = (entry: ResumeDocument['work'][number], ...names: (string | undefined)[]): CvEntry => {
    const [title, subtitle] = present(...names);
    const { summary, highlights } = entry;
    return { title, subtitle, summary, highlights, dates: spanText(entry, wording) };
  };
  return {
    summary: present(resume.basics.summary).map((summary) => ({ summary })),
    work: resume.work.map((job) => dated(job, job.position, job.name)),
    education: resume.education.map((study) =>
      dated(study, present(study.studyType, study.area).join(', '), study.institution),
    ),
    projects: resume.projects.map((project) =>
      dated({ ...project, summary: project.description }, project.name, project.url ?? project.website),
    ),
    certificates: resume.certificates.map(({ name, issuer, url, website, date }) =>
      dated({ endDate: date }, name, present(issuer, url, website).join(' · ')),
    ),
  };
}

/** Lays out a CV. Someone who has not worked since her studies leads with her education. */
export function layOutCv(resume: ResumeDocument, wording: CvWording): Cv {
  const { name, label, location, phone, email, profiles } = resume.basics;
  const entries = entriesOf(resume, wording);
  const tag = (text: string, level?: Level): CvSection['tags'][number] => ({
    name: text,
    level: level && wording.level(level),
  });
  const tags: Partial<Record<Heading, CvSection['tags']>> = {
    skills: resume.skills.map((skill) => tag(skill.name, skill.level)),
    languages: resume.languages.map(({ language, fluency }) => tag(language, fluency)),
  };
  const workedSinceStudy = resume.work.some(
    ({ endDate }) => !endDate || resume.education.every((study) => (study.endDate ?? '') < endDate),
  );
  const career: Heading[] = workedSinceStudy ? ['work', 'education'] : ['education', 'work'];
  const order: Heading[] = ['summary', ...career, 'projects', 'skills', 'certificates', 'languages'];
  return {
    language: wording.language,
    name,
    headline: label,
    contacts: present(
      present(location.city, wording.country(location.countryCode)).join(', '),
      phone,
      email,
      ...profiles.map((link) => link.url ?? link.username),
    ),
    sections: order
      .map((id) => ({ heading: wording.heading(id), entries: entries[id] ?? [], tags: tags[id] ?? [] }))
      .filter((section) => section.entries.length + section.tags.length > 0),
  };
}
