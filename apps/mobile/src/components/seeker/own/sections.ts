import type { OwnProfile } from '@community/domain/members';
import type { OwnSeeker } from '@community/domain/seekers';
import { router } from 'expo-router';
import { i18n } from '@/config/i18n';
import { availabilityText, experienceText, placesText, salaryText, wantedText } from '../wording';

export const SECTION_ICONS = {
  wanted: 'briefcase-outline',
  availability: 'calendar-outline',
  places: 'location-outline',
  salary: 'cash-outline',
  about: 'person-outline',
  skills: 'sparkles-outline',
  work: 'business-outline',
  education: 'school-outline',
  languages: 'language-outline',
  projects: 'construct-outline',
  certificates: 'ribbon-outline',
  links: 'link-outline',
} as const;
export type SectionName = keyof typeof SECTION_ICONS;

export const isSectionName = (name: string): name is SectionName => Object.keys(SECTION_ICONS).includes(name);
export const editSection = (section: SectionName): void => router.push(`/seeker/edit/${section}`);

const GLIMPSED = 4;
const glimpse = (names: string[]): string =>
  names.slice(0, GLIMPSED).join(' · ') + (names.length > GLIMPSED ? ' …' : '');
const named = (items: { name: string }[]): string => glimpse(items.map(({ name }) => name));

/** A line on what each section holds; empty where she has added nothing. */
export function sectionSummaries(seeker: OwnSeeker, me: OwnProfile): Record<SectionName, string> {
  const { salary, salaryVisible, summary } = seeker;
  return {
    wanted: wantedText(seeker),
    availability: availabilityText(seeker),
    places: placesText({ ...seeker, cities: [me, ...seeker.cities] }),
    salary: salary
      ? `${salaryText(salary)} · ${i18n.t(salaryVisible ? 'seeker:shown' : 'seeker:private')}`
      : '',
    about: glimpse([...seeker.titles, ...(summary ? [i18n.t('seeker:field.summary')] : [])]),
    skills: glimpse([experienceText(seeker.experienceYears), ...seeker.skills]),
    work: glimpse(me.work.map(({ company, role }) => company || role)),
    education: glimpse(me.education.map(({ institute }) => institute)),
    languages: named(seeker.languages),
    projects: named(seeker.projects),
    certificates: named(seeker.certificates),
    links: glimpse(seeker.links.map(({ label, url }) => label ?? url)),
  };
}
