import { z } from 'zod';
import { fold } from '../core';

export interface YearMonth {
  year: number | null;
  month: number | null;
}

/** `ambiguous`: the day and the month could be swapped, so only the year is certain. */
type ReadDate = YearMonth & { ambiguous?: true };

const MONTH_NAMES = [
  'january february march april may june july august september october november december',
  'জানুয়ারি ফেব্রুয়ারি মার্চ এপ্রিল মে জুন জুলাই আগস্ট সেপ্টেম্বর অক্টোবর নভেম্বর ডিসেম্বর',
].map((names) => fold(names).split(' '));
const ONGOING = /^(|-+|present|current(ly)?|now|ongoing|today|(to|till) (date|now)|null|বর্তমান|চলমান)$/;
const VAGUE_WORDS = /\b(expected|spring|summer|autumn|fall|winter|of)\b|(?<=\d)(st|nd|rd|th)\b/g;
const TIME_OF_DAY = /[t ]\d{1,2}:\d\d.*$/;
const LONGEST_DATE = 60;

function monthNamed(word: string): number {
  const places = MONTH_NAMES.map((names) =>
    names.findIndex((name) => name === word || (word.length >= 3 && name.startsWith(word))),
  );
  return Math.max(...places) + 1;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function onCalendar(year: number, month: number, day = 1): YearMonth | null {
  const real = z.iso.date().safeParse(`${year}-${twoDigits(month)}-${twoDigits(day)}`).success;
  return real ? { year, month } : null;
}

/** A day and a month in either order, as in 25/03/2011 and 03/25/2011. */
function eitherOrder(year: number, first: number, second: number): ReadDate | null {
  const dayFirst = onCalendar(year, second, first);
  const monthFirst = onCalendar(year, first, second);
  if (dayFirst && monthFirst && first !== second) return { year, month: null, ambiguous: true };
  return dayFirst ?? monthFirst;
}

function readParts(parts: string[]): ReadDate | null {
  const yearAt = parts.findIndex((part) => /^[12]\d{3}$/.test(part));
  if (yearAt < 0 || parts.length > 3) return null;
  const year = Number(parts[yearAt]);
  const rest = parts.filter((_, index) => index !== yearAt);
  const [first, second] = rest.filter((part) => /^\d+$/.test(part)).map(Number);
  const [word, otherWord] = rest.filter((part) => !/^\d+$/.test(part));
  if (word) return otherWord ? null : onCalendar(year, monthNamed(word), first);
  if (first === undefined) return { year, month: null };
  if (second === undefined || yearAt === 0) return onCalendar(year, first, second);
  return eitherOrder(year, first, second);
}

/**
 * The year and month of a date as resumes spell it; both null for a blank or "Present", and null for no date at all.
 * It never goes through `Date`, which would invent a month and shift with the time zone.
 */
export function readDate(value: unknown): ReadDate | null {
  if (value != null && typeof value !== 'string' && typeof value !== 'number') return null;
  const written = fold(String(value ?? ''));
  if (written.length > LONGEST_DATE) return null;
  if (ONGOING.test(written)) return { year: null, month: null };
  const date = written
    .replace(TIME_OF_DAY, '')
    .replace(VAGUE_WORDS, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return readParts(date.split(/[-\s/.,()年月日]+/).filter(Boolean));
}

/** `2011-03`, or `2011` when the month is not known. */
export function writeDate(year?: number | null, month?: number | null): string | undefined {
  if (year == null) return undefined;
  return month == null ? String(year) : `${year}-${twoDigits(month)}`;
}
