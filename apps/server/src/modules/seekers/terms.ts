import { languageKey } from '@community/domain/donors';
import type { EducationInput, OwnProfile, WorkInput } from '@community/domain/members';
import { wordsOf } from '@community/domain/search';
import { skillKey, skillName, type CandidateFilters, type OwnSeeker } from '@community/domain/seekers';
import { cityKeyOf } from '#modules/places';

type Person = Pick<OwnProfile, 'displayName' | 'profession' | 'country' | 'city'> & {
  headline?: string | null;
  education: Pick<EducationInput, 'institute' | 'degree' | 'subject' | 'batchYear'>[];
  work: Pick<WorkInput, 'company' | 'role'>[];
};
type Values = (string | number | null | undefined)[];

function tagsFrom(kinds: Record<string, Values>): string[] {
  const tags = Object.entries(kinds).flatMap(([kind, values]) =>
    values.flatMap((value) => (value == null ? [] : [`${kind}:${value}`])),
  );
  return [...new Set(tags)];
}

/** What a seeker is found by. Her salary and contact details are never part of it. */
export function termsOf(
  seeker: Omit<OwnSeeker, 'userId'>,
  person: Person,
): { skillKeys: string[]; cityKeys: string[]; tags: string[]; text: string } {
  const places = [person, ...seeker.cities];
  const skillKeys = seeker.skills.map(skillKey);
  const cityKeys = [...new Set(places.map(({ country, city }) => cityKeyOf(country, city)))];
  const tags = tagsFrom({
    category: seeker.categories,
    type: [...seeker.types, seeker.remote ? 'remote' : null],
    availability: [seeker.availability],
    skill: skillKeys,
    city: cityKeys,
    country: places.map(({ country }) => country),
    language: seeker.languages.map(({ name }) => languageKey(name)),
    profession: wordsOf(person.profession ?? ''),
    institute: person.education.flatMap(({ institute }) => wordsOf(institute)),
    batch: person.education.map(({ batchYear }) => batchYear),
    workplace: person.work.flatMap(({ company }) => wordsOf(company)),
  });
  const texts = [
    [person.displayName, person.headline, person.profession, person.city, seeker.summary],
    [...seeker.titles, ...seeker.skills, ...seeker.skills.map(skillName)],
    [...seeker.projects, ...seeker.certificates].map(({ name }) => name),
    person.education.flatMap(({ institute, degree, subject }) => [institute, degree, subject]),
    person.work.flatMap(({ company, role }) => [company, role]),
  ];
  return { skillKeys, cityKeys, tags, text: texts.flat().join(' ') };
}

/** The tags that a seeker needs to pass these filters. Text without a word is kept whole, and so finds nobody. */
export function tagsWanted(filters: CandidateFilters, homeCountry: string): string[] {
  const { city, country, language } = filters;
  const words = (text?: string | null): Values => (text && wordsOf(text).length > 0 ? wordsOf(text) : [text]);
  return tagsFrom({
    category: [filters.jobCategory],
    type: [filters.jobType],
    availability: [filters.availability],
    skill: filters.skill?.map(skillKey) ?? [],
    city: [city && cityKeyOf(country ?? homeCountry, city)],
    country: city ? [] : [country],
    language: [language && languageKey(language)],
    profession: words(filters.profession),
    institute: words(filters.institute),
    batch: [filters.batchYear],
    workplace: words(filters.workplace),
  });
}
