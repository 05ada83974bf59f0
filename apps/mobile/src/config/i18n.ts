import '@/platform/plural-rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';
import en from '@/locales/en';
import { deviceLanguages } from '@/platform/device-languages';
import { LANGUAGES, type Language, localDigits, localNumber } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const STORAGE_KEY = 'language';

/** Numbers in messages get the language's digits; `{{value, number}}` also groups them. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, format) => {
    if (typeof value !== 'number') return value;
    const { language } = useLanguage.getState();
    return format === 'number' ? localNumber(value, language) : localDigits(String(value), language);
  },
};

export const i18n = createInstance();

void i18n
  .use(numberFormatter)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

interface LanguageState {
  language: Language;
  /** Switches the app's language and remembers the choice. Rejects if its words cannot be fetched. */
  setLanguage: (language: Language) => Promise<void>;
}

export const useLanguage = create<LanguageState>(() => ({
  language: 'en',
  setLanguage: async (language) => {
    await switchTo(language);
    await AsyncStorage.setItem(STORAGE_KEY, language);
  },
}));

async function switchTo(language: Language): Promise<void> {
  const namespaces = await LANGUAGES[language].load();
  for (const [name, words] of Object.entries(namespaces)) i18n.addResourceBundle(language, name, words);
  useLanguage.setState({ language });
  await i18n.changeLanguage(language);
}

function isLanguage(code: string | null): code is Language {
  return code !== null && code in LANGUAGES;
}

/** Takes the member's earlier choice, or else the first of the device's languages that the app has. */
export async function restoreLanguage(): Promise<void> {
  const wishes = [await AsyncStorage.getItem(STORAGE_KEY), ...deviceLanguages()];
  const language = wishes.find(isLanguage) ?? 'en';
  if (language !== useLanguage.getState().language) await switchTo(language);
}
