/** expo-localization would also work out each language's number format, which delays the first screen. */
export function deviceLanguages(): (string | null)[] {
  return navigator.languages.map((tag) => tag.split('-')[0] ?? null);
}
