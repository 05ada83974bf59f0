import { jobTitleWords, postSkills, postWords, skillPhrase, type JobDetail } from '@community/domain/jobs';
import { wordsOf } from '@community/domain/search';
import { quoted, tagged, tagsFrom } from '#platform/tags';

type Searched = Pick<
  JobDetail,
  'title' | 'minExperience' | 'description' | 'company' | 'category' | 'type' | 'remote' | 'country' | 'city'
> & { cityKey: string | null };

/** The last position that a `tsvector` can hold. */
const ASIDE = 16_383;

/** A job has a `suits` tag for each number of years that is enough for it, up to this. Nearly all suit more. */
export const MOST_YEARS_TAGGED = 9;

/**
 * What a job is found by. In the `tsvector`, the post's own words have their positions and weight A, so that a skill
 * can be found there as a phrase.
 */
export function termsOfJob(job: Searched): { words: string; traits: string[] } {
  const [skills, inPost] = [postSkills(job), postWords(job)];
  const placed = new Set(inPost);
  const others = wordsOf([job.company, job.category, job.city, job.description, ...skills].join(' '));
  const shared = [...tagsFrom({ category: [job.category], city: [job.cityKey] }), ...skills.map(skillPhrase)];
  const tags = tagsFrom({
    type: [job.type, job.remote && 'remote'],
    country: [job.country],
    suits: Array.from({ length: MOST_YEARS_TAGGED + 1 }, (_, years) => years >= job.minExperience && years),
  });
  const words = [
    ...inPost.map((word, at) => `${quoted(word)}:${at + 1}A`),
    ...others.filter((word) => !placed.has(word)).map((word) => `${quoted(word)}:${ASIDE}`),
    ...[...shared, ...tags].map(tagged),
  ];
  return { words: words.join(' '), traits: [...shared, ...tagsFrom({ title: jobTitleWords(job.title) })] };
}
