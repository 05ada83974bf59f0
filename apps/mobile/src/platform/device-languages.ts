import { getLocales } from 'expo-localization';

/** The codes of the device's languages, the preferred one first. */
export function deviceLanguages(): (string | null)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
