import { fold } from '../core';
import { wordsOf } from '../search';

/** Well-known skills: the usual name, then other names that people type. */
// prettier-ignore
const KNOWN_SKILLS: [name: string, ...aliases: string[]][] = [
  ['JavaScript', 'JS', 'ECMAScript', 'ES6'], ['TypeScript', 'TS'], ['Python', 'Python3'], ['Java'], ['C'],
  ['C++', 'cpp'], ['C#', 'C Sharp'], ['.NET', 'dotnet'], ['Go', 'Golang'], ['Rust'], ['PHP'], ['Ruby'],
  ['Kotlin'], ['Swift'], ['Objective-C', 'ObjC'], ['R'], ['SQL'], ['PostgreSQL', 'Postgres', 'psql'], ['MySQL'],
  ['MongoDB', 'Mongo'], ['HTML', 'HTML5'], ['CSS', 'CSS3'], ['React', 'React.js'], ['React Native'],
  ['Vue', 'Vue.js'], ['Angular'], ['Node.js', 'Node'], ['Django'], ['Laravel'], ['Ruby on Rails', 'Rails'],
  ['Flutter'], ['Android'], ['iOS'], ['Git'], ['Linux'], ['Docker'], ['Kubernetes', 'k8s'],
  ['AWS', 'Amazon Web Services'], ['Machine learning', 'ML'], ['Data analysis', 'Data analytics'],
  ['Software testing'], ['Excel', 'MS Excel', 'Microsoft Excel', 'এক্সেল'], ['Word', 'MS Word', 'Microsoft Word'],
  ['PowerPoint', 'MS PowerPoint'], ['Power BI'], ['Data entry', 'ডেটা এন্ট্রি'], ['Accounting', 'হিসাবরক্ষণ'],
  ['Bookkeeping'], ['Auditing'], ['Payroll'], ['Tally'], ['Project management'], ['Recruitment', 'Recruiting'],
  ['Customer service', 'Customer support', 'গ্রাহক সেবা'], ['Sales', 'বিক্রয়'], ['Negotiation'],
  ['Digital marketing', 'ডিজিটাল মার্কেটিং'], ['SEO', 'Search engine optimization', 'Search engine optimisation'],
  ['Copywriting'], ['Translation', 'অনুবাদ'], ['Public speaking'], ['Graphic design', 'গ্রাফিক ডিজাইন'],
  ['UX design', 'UX'], ['Figma'], ['Photoshop', 'Adobe Photoshop'], ['Illustrator', 'Adobe Illustrator'],
  ['Video editing'], ['Photography'], ['AutoCAD'], ['MATLAB'], ['Teaching', 'শিক্ষকতা'], ['Lesson planning'],
  ['Tutoring'], ['Research'], ['Nursing', 'নার্সিং'], ['Patient care'], ['First aid', 'প্রাথমিক চিকিৎসা'],
  ['Phlebotomy'], ['Pharmacy'], ['Driving', 'ড্রাইভিং'], ['Cooking', 'রান্না'], ['Sewing', 'সেলাই'], ['Welding'],
  ['Plumbing'], ['Electrical wiring'], ['Merchandising'], ['Quality control', 'QC'], ['Logistics'], ['Fundraising'],
  ['Communication', 'Communication skills'], ['Teamwork'], ['Leadership'], ['Problem solving'], ['Time management'],
  ['English', 'ইংরেজি'],
];

/** Spaces, hyphens and dots after a letter tell no skills apart. `+`, `#` and a version's dot do. */
function spelling(written: string): string {
  return (
    fold(written)
      .replace(/\u266F/g, '#')
      .replace(/(\p{L})\./gu, '$1')
      .replace(/[\s_-]/g, '') || fold(written)
  );
}

const USUAL_NAMES = new Map(
  KNOWN_SKILLS.flatMap((names) => names.map((name) => [spelling(name), names[0]] as const)),
);

const LONGEST_NAME_WORDS = 3;
let namesByWords: Map<string, string> | undefined;

export interface Phrase {
  words: string[];
  /** The usual name of the known skill that they spell. */
  skill?: string;
}

/** Cuts a text into known skills and single other words. The longest name wins, so "Node.js" is not also JS. */
export function phrasesIn(words: string[]): Phrase[] {
  namesByWords ??= new Map([...USUAL_NAMES].map(([key, name]) => [wordsOf(key).join(''), name]));
  const phrases: Phrase[] = [];
  for (let at = 0; at < words.length;) {
    const run = words.slice(at, at + LONGEST_NAME_WORDS);
    while (run.length > 1 && !namesByWords.has(run.join(''))) run.pop();
    phrases.push({ words: run, skill: namesByWords.get(run.join('')) });
    at += run.length;
  }
  return phrases;
}

/** The usual names of the known skills among a text's words. */
export function knownSkillsIn(words: string[]): string[] {
  return [...new Set(phrasesIn(words).flatMap(({ skill }) => skill ?? []))];
}

export function isKnownSkill(written: string): boolean {
  return USUAL_NAMES.has(spelling(written));
}

/** A known skill's usual name; any other as it was written. */
export function skillName(written: string): string {
  return USUAL_NAMES.get(spelling(written)) ?? written;
}

/** The form in which skills are matched: `JS` and `javascript` share one, and C, C++ and C# do not. */
export function skillKey(written: string): string {
  return spelling(skillName(written));
}

/** Keeps the first spelling of each skill. */
export function distinctSkills(skills: string[]): string[] {
  const keys = skills.map(skillKey);
  return skills.filter((skill, at) => keys.indexOf(skillKey(skill)) === at);
}

/** Known skills that start with what was typed, in any of their names. No member's skill is ever suggested. */
export function findSkills(typed: string): string[] {
  const start = spelling(typed);
  const names = [...USUAL_NAMES].flatMap(([key, name]) => (key.startsWith(start) ? [name] : []));
  const exact = USUAL_NAMES.get(start);
  return [...new Set(exact ? [exact, ...names] : names)];
}
