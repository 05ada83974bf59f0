import { languageKey } from '@community/domain/donors';
import { skillPhrase, titlePhrase } from '@community/domain/jobs';
import type { EducationInput, OwnProfile, WorkInput } from '@community/domain/members';
import { wordsOf } from '@community/domain/search';
import { skillKey, skillName, type CandidateFilters, type OwnSeeker } from '@community/domain/seekers';
import { onSphere } from '#modules/finder';
import { cityKeyOf } from '#modules/places';
import { quoted, tagged, tagsFrom } from '#platform/tags';
import { initialsOf, typedWords } from '#platform/text-search';

type Person = Pick<OwnProfile, 'displayName' | 'profession' | 'country' | 'city' | 'geo'> & {
  headline?: string | null;
  education: Pick<EducationInput, 'institute' | 'degree' | 'subject' | 'batchYear'>[];
  work: Pick<WorkInput, 'company' | 'role'>[];
};

/** A seeker has a tag for each number of years that she has reached, up to this. */
const MOST_YEARS_TAGGED = 30;

/** What a seeker is found by. Her salary and contact details are never part of it. */
export function termsOf(
  seeker: Omit<OwnSeeker, 'userId'>,
  person: Person,
): { cityKeys: string[]; words: string; place: string | null; traits: string[] } {
  const places = [person, ...seeker.cities];
  const cityKeys = [...new Set(places.map(({ country, city }) => cityKeyOf(country, city)))];
  const tags = tagsFrom({
    category: seeker.categories,
    type: [...seeker.types, seeker.remote ? 'remote' : null],
    availability: [seeker.availability, seeker.availability === 'fromDate' && 'now'],
    years: Array.from({ length: Math.min(seeker.experienceYears, MOST_YEARS_TAGGED) }, (_, less) => less + 1),
    skill: seeker.skills.map(skillKey),
    city: cityKeys,
    country: places.map(({ country }) => country),
    language: seeker.languages.map(({ name }) => languageKey(name)),
    profession: wordsOf(person.profession ?? ''),
    institute: person.education.flatMap(({ institute }) => wordsOf(`${institute} ${initialsOf(institute)}`)),
    batch: person.education.map(({ batchYear }) => batchYear),
    workplace: person.work.flatMap(({ company }) => wordsOf(company)),
  });
  const texts = [
    [person.displayName, person.headline, person.profession, person.city, seeker.summary],
    [...seeker.titles, ...seeker.skills, ...seeker.skills.map(skillName)],
    [...seeker.projects, ...seeker.certificates].map(({ name }) => name),
    person.education.flatMap(({ institute, degree, subject }) => [
      institute,
      initialsOf(institute),
      degree,
      subject,
    ]),
    person.work.flatMap(({ company, role }) => [company, role]),
  ];
  const words = [...wordsOf(texts.flat().join(' ')).map(quoted), ...tags.map(tagged)];
  const traits = new Set([
    ...tagsFrom({ category: seeker.categories, city: cityKeys }),
    ...seeker.skills.map(skillPhrase),
    ...seeker.titles.map(titlePhrase),
  ]);
  return { cityKeys, words: words.join(' '), place: person.geo && onSphere(person.geo), traits: [...traits] };
}

/** The tags that a seeker needs to pass these filters. Text without a word is kept whole, and so finds nobody. */
export function tagsWanted(filters: CandidateFilters, homeCountry: string): string[] {
  const { city, country, language } = filters;
  const words = (text?: string | null): (typeof text)[] =>
    text && wordsOf(text).length > 0 ? typedWords(text) : [text];
  return tagsFrom({
    category: [filters.jobCategory],
    type: [filters.jobType],
    availability: [filters.availability],
    years: [Math.min(filters.experience ?? 0, MOST_YEARS_TAGGED) || null],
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
