import { wallClockIn } from '@community/domain/core';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { i18n, useLanguage } from './i18n';
import { type Language, LANGUAGES, localDigits, localNumber } from './languages';

dayjs.extend(relativeTime);

/** Each with the hour that ends it. `Intl` would write a Latin "PM" in Bengali, which names the part of the day. */
const DAY_PARTS = [
  ['smallHours', 4],
  ['dawn', 6],
  ['morning', 12],
  ['midday', 15],
  ['afternoon', 18],
  ['evening', 20],
] as const;
const formatters = new Map<string, Intl.DateTimeFormat>();

function language(): Language {
  return useLanguage.getState().language;
}

/** Formatters are slow to build, and a list asks for the same one on every card. */
function momentText(iso: string, options: Intl.DateTimeFormatOptions): string {
  const { locale } = LANGUAGES[language()];
  const key = locale + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return digitsText(formatter.format(new Date(iso)));
}

/** The language's digits, ungrouped: for years and the like. */
export function digitsText(value: number | string): string {
  return localDigits(String(value), language());
}

/** "150,000" or "১,৫০,০০০". */
export function numberText(value: number): string {
  return localNumber(value, language());
}

/** "1 Apr 2026" for `2026-04-01`, the same in every zone. Also takes `YYYY-MM`, `YYYY` or an instant. */
export function dateText(date: string): string {
  const [, month, day] = date.split('-');
  return momentText(date, {
    year: 'numeric',
    month: month ? LANGUAGES[language()].dateNames : undefined,
    day: day ? 'numeric' : undefined,
    timeZone: date.includes('T') ? undefined : 'UTC',
  });
}

/** "6:30 pm" for the wall-clock time `18:30`. */
export function timeText(time: string): string {
  const [hour, minute] = time.split(':');
  const part = DAY_PARTS.find(([, end]) => Number(hour) < end)?.[0] ?? 'night';
  return i18n.t(`clock.${part}`, { time: digitsText(`${Number(hour) % 12 || 12}:${minute}`) });
}

/** "Sun, 28 Mar 2027, 6:00 pm" for an instant, in the given zone or else the device's. */
export function dateTimeText(instant: string, timeZone = ''): string {
  const [date = '', time = ''] = wallClockIn(timeZone, new Date(instant)).split('T');
  const names = LANGUAGES[language()].dateNames;
  const day = { weekday: names, day: 'numeric', month: names, year: 'numeric', timeZone: 'UTC' } as const;
  return `${momentText(date, day)}, ${timeText(time)}`;
}

/** "5 minutes ago" or "in 3 days". */
export function relativeText(instant: string): string {
  const moment = dayjs(instant);
  // The server's clock may be a little ahead of the device's.
  if (Math.abs(moment.diff(dayjs(), 'second')) < 60) return i18n.t('justNow');
  return digitsText(moment.locale(language()).fromNow());
}

/** "about 4 km". Points are rounded to about 2 km, so nothing nearer is claimed. */
export function distanceText(km: number): string {
  return km < 2 ? i18n.t('nearby') : i18n.t('aboutKm', { km: Math.round(km) });
}
