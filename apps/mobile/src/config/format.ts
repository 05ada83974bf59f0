import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { i18n, useLanguage } from './i18n';
import { type Language, LANGUAGES, localDigits, localNumber } from './languages';

dayjs.extend(relativeTime);

const CLOCK = { hour: 'numeric', minute: '2-digit', hour12: true } as const;
const formatters = new Map<string, Intl.DateTimeFormat>();

function language(): Language {
  return useLanguage.getState().language;
}

/** Formatters are slow to build, and a list asks for the same one on every card. */
function momentText(iso: string, options: Intl.DateTimeFormatOptions): string {
  const locale = LANGUAGES[language()].locale;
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
    month: month ? 'short' : undefined,
    day: day ? 'numeric' : undefined,
    timeZone: date.includes('T') ? undefined : 'UTC',
  });
}

/** "6:30 pm" for the wall-clock time `18:30`. */
export function timeText(time: string): string {
  return momentText(`2000-01-01T${time}:00Z`, { ...CLOCK, timeZone: 'UTC' });
}

/** "Sun, 28 Mar 2027, 6:00 pm" for an instant, in the given zone or else the device's. */
export function dateTimeText(instant: string, timeZone?: string): string {
  const day = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;
  return momentText(instant, { ...day, ...CLOCK, timeZone });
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
