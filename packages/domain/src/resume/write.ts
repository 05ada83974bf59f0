import type { OwnProfile } from '../members';
import { skillKey, type OwnSeeker } from '../seekers';
import { writeDate } from './dates';
import type { ResumeDocument } from './document';
import { jobPreferences } from './preferences';
import { splitStory } from './story';

const SCHEMA_ADDRESS = 'https://raw.githubusercontent.com/jsonresume/resume-schema/v1.0.0/schema.json';
const WEB_ADDRESS = /^https?:\/\/[\w\-.~:/?#@!$&'()*+,;=%]+$/i;

function addressOf(written?: string | null): { url?: string; website?: string } {
  if (!written) return {};
  return WEB_ADDRESS.test(written) ? { url: written } : { website: written };
}

function basicsOf(profile: OwnProfile, seeker: OwnSeeker): ResumeDocument['basics'] {
  return {
    name: profile.displayName,
    label: profile.headline ?? seeker.titles[0] ?? profile.profession ?? undefined,
    email: profile.contactEmail ?? undefined,
    phone: profile.contactPhone ?? undefined,
    summary: seeker.summary ?? undefined,
    location: { city: profile.city, countryCode: profile.country },
    profiles: seeker.links.map((link) => {
      const { url, website: username } = addressOf(link.url);
      return { network: link.label ?? undefined, url, username };
    }),
  };
}

/** The file may go to an employer, so a salary that she keeps private stays out of it. */
function preferencesOf(seeker: OwnSeeker): Record<string, unknown> {
  const keys = jobPreferences.keyof().options.filter((key) => key !== 'salary' || seeker.salaryVisible);
  return { titles: seeker.titles, ...Object.fromEntries(keys.map((key) => [key, seeker[key]])) };
}

/** A member's own profile as JSON Resume. */
export function writeResume(profile: OwnProfile, seeker: OwnSeeker): ResumeDocument {
  const levels = new Map(seeker.skillLevels.map(({ name, level }) => [skillKey(name), level]));
  return {
    $schema: SCHEMA_ADDRESS,
    basics: basicsOf(profile, seeker),
    work: profile.work.map((job) => ({
      name: job.company || undefined,
      position: job.role || undefined,
      startDate: writeDate(job.fromYear, job.fromMonth),
      endDate: writeDate(job.toYear, job.toMonth),
      ...splitStory(job.description),
    })),
    education: profile.education.map((study) => ({
      institution: study.institute,
      studyType: study.degree ?? undefined,
      area: study.subject ?? undefined,
      startDate: writeDate(study.fromYear, study.fromMonth),
      endDate: writeDate(study.batchYear, study.toMonth),
      ...splitStory(study.description),
    })),
    skills: seeker.skills.map((name) => ({ name, level: levels.get(skillKey(name)) })),
    languages: seeker.languages.map(({ name, level }) => ({ language: name, fluency: level ?? undefined })),
    projects: seeker.projects.map(({ name, description, url }) => {
      const { summary, highlights } = splitStory(description);
      return { name, description: summary, highlights, ...addressOf(url) };
    }),
    certificates: seeker.certificates.map(({ name, issuer, year, url }) => ({
      name,
      issuer: issuer ?? undefined,
      date: writeDate(year),
      ...addressOf(url),
    })),
    meta: { jobPreferences: preferencesOf(seeker) },
  };
}
