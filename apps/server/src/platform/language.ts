import { LANGUAGES, type Language, type Translate } from '@community/domain/messages';
import bn from '@community/domain/messages/bn';
import en from '@community/domain/messages/en';
import { createInstance } from 'i18next';

const catalog = createInstance({
  resources: { en: { translation: en }, bn: { translation: bn } },
  fallbackLng: 'en',
  initAsync: false,
  // Messages leave as JSON; a page that shows one escapes it.
  interpolation: { escapeValue: false },
});
void catalog.init();

/** The first language in an Accept-Language header that the server speaks. */
export function languageOf(acceptLanguage = ''): Language {
  const wanted = acceptLanguage.toLowerCase().split(',');
  return wanted.flatMap((tag) => LANGUAGES.filter((language) => tag.trim().startsWith(language)))[0] ?? 'en';
}

export function translatorFor(language: Language): Translate {
  return (key, params) => catalog.t(key, { lng: language, replace: params });
}
