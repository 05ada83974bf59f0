import { fold } from '../core';

/** Widely spoken languages by ISO 639 code: the language's own name, then other names that people type. */
const NAMES: Record<string, [own: string, ...others: string[]]> = {
  bn: ['বাংলা', 'Bengali', 'Bangla'],
  en: ['English', 'ইংরেজি'],
  hi: ['हिन्दी', 'Hindi', 'हिंदी', 'হিন্দি'],
  ur: ['اردو', 'Urdu', 'উর্দু'],
  ar: ['العربية', 'Arabic', 'আরবি'],
  es: ['Español', 'Spanish'],
  fr: ['Français', 'French'],
  pt: ['Português', 'Portuguese'],
  de: ['Deutsch', 'German'],
  zh: ['中文', 'Chinese'],
  ru: ['Русский', 'Russian'],
  id: ['Bahasa Indonesia', 'Indonesian'],
  ms: ['Bahasa Melayu', 'Malay'],
  ja: ['日本語', 'Japanese'],
  ko: ['한국어', 'Korean'],
  tr: ['Türkçe', 'Turkish'],
  it: ['Italiano', 'Italian'],
  fa: ['فارسی', 'Persian', 'Farsi'],
  vi: ['Tiếng Việt', 'Vietnamese'],
  ta: ['தமிழ்', 'Tamil'],
  te: ['తెలుగు', 'Telugu'],
  mr: ['मराठी', 'Marathi'],
  pa: ['ਪੰਜਾਬੀ', 'Punjabi'],
  ne: ['नेपाली', 'Nepali'],
  sw: ['Kiswahili', 'Swahili'],
  ha: ['Hausa'],
  yo: ['Yorùbá'],
  ig: ['Igbo'],
};

export const SPOKEN_LANGUAGES = Object.keys(NAMES);

const CODES = new Map(
  Object.entries(NAMES).flatMap(([code, names]) =>
    [code, ...names].map((name) => [fold(name), code] as const),
  ),
);

/** The form in which languages are matched: `Bangla`, `bengali` and `বাংলা` are all `bn`. Others match themselves. */
export function languageKey(written: string): string {
  return CODES.get(fold(written)) ?? fold(written);
}

/** A known language in its own name; any other as it was written. */
export function languageName(written: string): string {
  const code = CODES.get(fold(written));
  return (code && NAMES[code]?.[0]) ?? written;
}

/** The own names of the known languages that start with what was typed, in any of their names. */
export function findLanguages(typed: string): string[] {
  const start = fold(typed);
  return Object.values(NAMES)
    .filter((names) => names.some((name) => fold(name).startsWith(start)))
    .map(([own]) => own);
}
