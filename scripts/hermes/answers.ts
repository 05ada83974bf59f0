import * as accounts from '@community/domain/accounts';
import * as blood from '@community/domain/blood';
import * as core from '@community/domain/core';
import * as donors from '@community/domain/donors';
import * as events from '@community/domain/events';
import * as finder from '@community/domain/finder';
import * as jobs from '@community/domain/jobs';
import * as listings from '@community/domain/listings';
import * as members from '@community/domain/members';
import { describeIssue, type Translate } from '@community/domain/messages';
import * as money from '@community/domain/money';
import * as phone from '@community/domain/phone';
import * as posts from '@community/domain/posts';
import * as requests from '@community/domain/requests';
import * as resume from '@community/domain/resume';
import * as search from '@community/domain/search';
import * as seekers from '@community/domain/seekers';
import * as trust from '@community/domain/trust';
import { z } from 'zod';
import { DAYS, POINTS, TYPED } from './samples';

/** Calls a rule with each input, and records what it gave. */
type Ask = <Input>(rule: string, inputs: readonly Input[], answer: (input: Input) => unknown) => void;

const TOPICS = [
  accounts,
  core,
  donors,
  events,
  finder,
  jobs,
  listings,
  members,
  requests,
  search,
  seekers,
  trust,
];
const translate: Translate = (key, params) => key + JSON.stringify(params ?? '');
const pairsOf = <T>(items: readonly T[]): [T, T][] => items.flatMap((a) => items.map((b): [T, T] => [a, b]));

function verdict(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  return error ? error.issues.map((issue) => [issue.path, describeIssue(issue, translate)]) : data;
}

function askTextRules(ask: Ask): void {
  const rules: Record<string, (typed: string) => unknown> = {
    fold: core.fold,
    cleanParagraphs: core.cleanParagraphs,
    wordsOf: search.wordsOf,
    parseBloodGroup: blood.parseBloodGroup,
    parsePhone: (typed) => phone.formatPhone(phone.parsePhone(typed, 'BD') ?? ''),
    parseAmount: (typed) => [0, 2, 3].map((decimals) => money.parseAmount(typed, decimals)),
    skills: (typed) => [seekers.skillKey(typed), seekers.findSkills(typed)],
    findLanguages: donors.findLanguages,
    contactLinkOf: (typed) => posts.contactLinkOf(typed, 'BD'),
  };
  for (const [name, rule] of Object.entries(rules)) ask(name, TYPED, rule);
}

function askDonorRules(ask: Ask): void {
  ask('donorGroupsFor', blood.BLOOD_GROUPS, blood.donorGroupsFor);
  ask('snapToGrid', POINTS, core.snapToGrid);
  // Each engine has its own sine, so the last digits may differ.
  ask('distanceKm', pairsOf(POINTS), ([from, to]) => core.distanceKm(from, to).toFixed(6));
  ask('donorStatus', pairsOf(DAYS), ([lastDonation, today]) => {
    const donor = { available: true, lastDonation, restDays: 90, pausedUntil: null };
    return [
      donors.donorStatus(donor, today),
      donors.eligibleFrom(donor),
      core.daysBetween(lastDonation, today),
    ];
  });
}

/** Every object schema and each of its fields, so that a new form is covered without a change here. */
function askSchemas(ask: Ask): void {
  const asked = new Set<z.ZodType>([core.timeZoneName]);
  for (const [name, schema] of TOPICS.flatMap((topic) => Object.entries<unknown>(topic))) {
    if (!(schema instanceof z.ZodObject)) continue;
    ask(name, [{}], (input) => verdict(schema, input));
    for (const [key, field] of Object.entries<z.ZodType>(schema.shape)) {
      const inner = field instanceof z.ZodOptional ? (field.unwrap() as z.ZodType) : field;
      const onlyChecksType = /^(string|number|boolean|nullable|array)$/.test(inner.type) && !inner.def.checks;
      if (asked.has(inner) || onlyChecksType || /zone/i.test(key)) continue;
      asked.add(inner);
      ask(`${name}.${key}`, TYPED, (typed) => verdict(inner, typed));
    }
  }
}

function askResumeImport(ask: Ask): void {
  ask('planImport', TYPED, (typed) => {
    const document = {
      basics: { name: typed, summary: typed, website: typed, location: typed },
      work: [{ company: 'Padma', position: typed, startDate: typed }],
      skills: [{ name: typed, keywords: [typed] }],
    };
    const reading = new resume.Reading(translate, { year: 2026, month: 6 });
    return resume.planImport(document, { work: [], education: [] }, null, reading);
  });
}

/** One line for each question, in ASCII so that no console changes it. Nothing here needs `Intl`. */
export function answers(): string[] {
  const lines: string[] = [];
  const escaped = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const ask: Ask = (rule, inputs, answer) => {
    for (const input of inputs)
      lines.push(JSON.stringify([rule, input, answer(input)]).replace(/[^ -~]/g, escaped));
  };
  for (const askSome of [askTextRules, askDonorRules, askSchemas, askResumeImport]) askSome(ask);
  return lines;
}
