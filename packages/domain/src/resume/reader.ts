import type { z } from 'zod';
import { cleanLine, cleanParagraphs, listProblems, type Problems } from '../core';
import { describeIssue, type MessageKey, type MessageParams, type Translate } from '../messages';
import { readDate, type YearMonth } from './dates';
import type { ImportReport } from './document';

/** Values looked at in one file, far above what a profile holds. */
const MAX_VALUES = 5000;
const MAX_SKIPPED = 300;
const MAX_DESCRIPTION = 4000;
const LONGEST_QUOTE = 60;

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return !value.trim();
  return value == null || (typeof value === 'object' && Object.keys(value).length === 0);
}

/** One pass over a file: what it has left out so far, and why. */
export class Reading {
  readonly skipped: ImportReport['skipped'] = [];
  valuesLeft = MAX_VALUES;

  constructor(
    readonly translate: Translate,
    readonly today: { year: number; month: number },
  ) {}

  skip(path: string, reason: string): void {
    if (this.skipped.length < MAX_SKIPPED) this.skipped.push({ path, reason });
    else this.skipped[MAX_SKIPPED] = { path: '…', reason: this.translate('resumes.moreSkipped') };
  }
}

/** A value at its place in the file. It remembers which keys were read, so that nothing is dropped in silence. */
export class Place {
  private readonly readKeys = new Set<string>();

  constructor(
    readonly reading: Reading,
    readonly value: unknown,
    readonly path = '',
  ) {}

  get filled(): boolean {
    return !isBlank(this.value);
  }

  skip(key: MessageKey, params?: MessageParams): void {
    this.reading.skip(this.path, this.reading.translate(key, params));
  }

  /** The first of these keys that holds something. */
  at(...keys: [string, ...string[]]): Place {
    const record = isRecord(this.value) ? this.value : {};
    const key = keys.find((name) => !isBlank(record[name])) ?? keys[0];
    this.readKeys.add(key);
    const name = cleanLine(key.slice(0, LONGEST_QUOTE));
    return new Place(this.reading, record[key], this.path ? `${this.path}.${name}` : name);
  }

  /** The items of a list. A lone value counts as a list of one. */
  items(): Place[] {
    if (!Array.isArray(this.value)) return this.filled ? [this] : [];
    const values: unknown[] = this.value.slice(0, this.reading.valuesLeft);
    this.reading.valuesLeft -= values.length;
    if (values.length < this.value.length) this.skip('resumes.tooMany');
    return values
      .map((value, index) => new Place(this.reading, value, `${this.path}[${index}]`))
      .filter((item) => item.filled);
  }

  text(): string {
    if (typeof this.value === 'string' || typeof this.value === 'number')
      return cleanParagraphs(String(this.value));
    if (this.filled) this.skip('resumes.notText');
    return '';
  }

  texts(): string[] {
    return this.items().flatMap((item) => cleanLine(item.text()) || []);
  }

  /** The text under one of these keys, or the item itself where a list holds bare names. */
  name(...keys: [string, ...string[]]): string {
    return (isRecord(this.value) ? this.at(...keys) : this).text();
  }

  /** Null, with the reason listed, for something that is no date. */
  date(): YearMonth | null {
    const date = readDate(this.value);
    const written = typeof this.value === 'object' ? '…' : String(this.value).slice(0, LONGEST_QUOTE);
    if (!date) this.skip('resumes.badDate', { written: cleanLine(written) });
    if (date?.ambiguous) this.skip('resumes.ambiguousDate', { written: cleanLine(written) });
    return date;
  }

  /** A long description is cut, so that its entry is not lost with it. */
  shortened(description: string): string {
    if (description.length <= MAX_DESCRIPTION) return description;
    this.skip('resumes.shortened', { limit: MAX_DESCRIPTION });
    return description.slice(0, MAX_DESCRIPTION);
  }

  /** Holds what was read here to the profile's own rules. */
  check<Value>(
    schema: z.ZodType<Value>,
    input: unknown,
    rules?: (value: Value) => Problems,
  ): Value | undefined {
    const { translate } = this.reading;
    const { data, error } = schema.safeParse(input, { reportInput: true });
    const [issue] = error?.issues ?? [];
    const [problem] = data && rules ? listProblems(rules(data)) : [];
    const why = issue ? describeIssue(issue, translate) : problem && translate(problem[1]);
    if (!why) return data;
    if (issue?.code === 'too_small' && issue.origin === 'string') this.skip('resumes.noName');
    else this.skip('resumes.breaksRule', { why });
    return undefined;
  }

  /** Lists every key here that nothing has read. */
  skipRest(): void {
    const keys = isRecord(this.value) ? Object.keys(this.value) : [];
    for (const key of keys.filter((name) => !this.readKeys.has(name)).slice(0, MAX_SKIPPED)) {
      const place = this.at(key);
      if (place.filled) place.skip('resumes.noPlace');
    }
  }
}

/** Something valid, with where it was found. */
export interface Found<Value> {
  place: Place;
  value: Value;
}

/** Reads each item of a list; one that fails never takes the others with it. */
export function readEach<Value>(list: Place, read: (item: Place) => Value | undefined): Found<Value>[] {
  return list.items().flatMap((place) => {
    const value = read(place);
    if (value === undefined) return [];
    place.skipRest();
    return [{ place, value }];
  });
}
