import { fold } from '../core';
import { seekerLanguage, skillText, type OwnSeeker, type SkillLevel } from '../seekers';
import { isRecord, readEach, type Found, type Place } from './reader';

type Language = OwnSeeker['languages'][number];
type Levels<Level> = [level: Level, words: RegExp][];

export interface Skill {
  name: string;
  level?: SkillLevel;
}

/** The first match wins, so "limited working" is tried before "working". */
const SKILL_WORDS: Levels<SkillLevel> = [
  ['beginner', /beginner|novice|basic|elementary|familiar/],
  ['intermediate', /intermediate|competent/],
  ['expert', /expert|master/],
  ['advanced', /advanced|proficient/],
];
const LANGUAGE_WORDS: Levels<NonNullable<Language['level']>> = [
  ['fluent', /(near|non).native/],
  ['native', /native|mother|bilingual|মাতৃ/],
  ['basic', /basic|beginner|elementary|\ba[12]\b/],
  ['conversational', /conversational|intermediate|limited|\bb[12]\b/],
  ['fluent', /fluent|advanced|professional|proficient|\bc[12]\b/],
];

function levelAt<Level>(place: Place, levels: Levels<Level>): Level | undefined {
  const written = fold(place.text());
  const level = levels.find(([, words]) => words.test(written))?.[0];
  if (written && !level) place.skip('resumes.unknownLevel');
  return level;
}

function skillAt(place: Place, written: string, level?: SkillLevel): Found<Skill>[] {
  const name = place.check(skillText, written);
  return name ? [{ place, value: { name, level } }] : [];
}

/** A skill and its keywords each become a skill, at the same level. */
function readSkillGroup(group: Place): Found<Skill>[] {
  const level = levelAt(group.at('level'), SKILL_WORDS);
  const name = group.name('name');
  const keywords = group.at('keywords').items();
  group.at('id');
  group.skipRest();
  return [
    ...(name || keywords.length === 0 ? skillAt(group, name, level) : []),
    ...keywords.flatMap((keyword) => skillAt(keyword, keyword.text(), level)),
  ];
}

/** The skills section, and skills that jobs and projects name without pointing into it. */
export function readSkills(section: Place, mentions: Place[]): Found<Skill>[] {
  const groups = section.items();
  const ids = new Set(groups.map(({ value }) => (isRecord(value) ? value.id : undefined)));
  return [...groups, ...mentions.filter(({ value }) => !ids.has(value))].flatMap(readSkillGroup);
}

export function readLanguages(section: Place): Found<Language>[] {
  return readEach(section, (item) =>
    item.check(seekerLanguage, {
      name: item.name('language', 'name'),
      level: levelAt(item.at('fluency', 'level'), LANGUAGE_WORDS) ?? null,
    }),
  );
}
