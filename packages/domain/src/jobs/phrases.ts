import { wordsInOrder, wordsOf } from '../search';
import { isKnownSkill, knownSkillsIn, skillKey } from '../seekers';

/** Only the start of a longer skill, title or post is compared. */
const MOST_WORDS = { skill: 5, wantedTitle: 4, jobTitle: 10, post: 1500 };
/** Written like this, these are not the skills Go, Word, Swift, R, .NET, Excel, React, Machine learning and C. */
const EVERYDAY = new RegExp(
  [
    /\b(?:go|word|swift|R&D)\b|(?<!\.)\b[Nn]et\b/,
    /\b(?:will|to|who|must) (?:excel|react)\b|\bexcel (?:at|in)\b|\breact (?:to|quickly|fast)\b|\d ?m[lL]\b/,
    /\b(?:[Bb]lock|[Ss]ector|[Ss]ection|[Gg]rade|[Cc]lass|[Vv]itamin|[Hh]epatitis)[ #:-]+[CR]\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

type Post = { title: string; description: string };

/** The words of a job's title and description, in order. */
export function postWords({ title, description }: Post): string[] {
  return wordsInOrder(`${title} ${description}`).slice(0, MOST_WORDS.post);
}

/** The usual names of the well-known skills that a job asks for. */
export function postSkills({ title, description }: Post): string[] {
  return knownSkillsIn(wordsInOrder(`${title} ${description}`.replace(EVERYDAY, '0')));
}

/** The words that a job must have side by side to name a skill that is not well known. */
export function skillWords(skill: string): string[] {
  return wordsInOrder(skill).slice(0, MOST_WORDS.skill);
}

/** The form in which a seeker's skill is looked for among `skillPhrasesIn` a job. */
export function skillPhrase(skill: string): string {
  return isKnownSkill(skill) ? `skill:${skillKey(skill)}` : `words:${skillWords(skill).join(' ')}`;
}

/** Every skill that a job could be said to name: the well-known ones, and each short run of its words. */
export function skillPhrasesIn(post: Post): Set<string> {
  const words = postWords(post);
  const runs = words.flatMap((_, start) =>
    words.slice(start, start + MOST_WORDS.skill).map((_, last, run) => run.slice(0, last + 1).join(' ')),
  );
  return new Set([...postSkills(post).map(skillPhrase), ...runs.map((run) => `words:${run}`)]);
}

/** A job's title fits a wanted one if its `jobTitleWords` hold all of these, in any order. */
export function wantedTitleWords(title: string): string[] {
  return wordsOf(title).slice(0, MOST_WORDS.wantedTitle).sort();
}

export function jobTitleWords(title: string): string[] {
  return wordsOf(title).slice(0, MOST_WORDS.jobTitle).sort();
}

const asTitlePhrase = (words: string[]): string => `title:${words.join(' ')}`;

export function titlePhrase(wantedTitle: string): string {
  return asTitlePhrase(wantedTitleWords(wantedTitle));
}

/** The `titlePhrase` of every wanted title that this job's title would fit. */
export function titlePhrasesIn(jobTitle: string): string[] {
  const choices: string[][] = [[]];
  for (const word of jobTitleWords(jobTitle)) {
    const open = choices.filter(({ length }) => length < MOST_WORDS.wantedTitle);
    choices.push(...open.map((chosen) => [...chosen, word]));
  }
  return choices.slice(1).map(asTitlePhrase);
}
