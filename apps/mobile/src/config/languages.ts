import en from '@/locales/en';

interface LanguageSpec {
  /** The language's name for itself. */
  name: string;
  /** The locale of its dates and numbers. */
  locale: string;
  digits: string;
  /** How months and weekdays are named. Not every language shortens them well. */
  dateNames: 'short' | 'long';
  load: () => Promise<Record<string, object>>;
}

export const LANGUAGES = {
  en: { name: 'English', locale: 'en-GB', digits: '0123456789', dateNames: 'short', load: async () => en },
  bn: {
    name: 'বাংলা',
    locale: 'bn-BD',
    digits: '০১২৩৪৫৬৭৮৯',
    dateNames: 'long',
    load: async () => (await import('@/locales/bn')).default,
  },
} satisfies Record<string, LanguageSpec>;

export type Language = keyof typeof LANGUAGES;

export function localDigits(text: string, language: Language): string {
  return text.replace(/\d/g, (digit) => LANGUAGES[language].digits.charAt(Number(digit)));
}

export function localNumber(value: number, language: Language): string {
  return localDigits(value.toLocaleString(LANGUAGES[language].locale), language);
}
