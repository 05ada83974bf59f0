import { findCity } from './city-key';
import { type City, gazetteerOf, nameKey } from './gazetteer';

const MOST_SUGGESTIONS = 6;
const LATIN = /^[\p{Script=Latin}\P{L}]*$/u;

/** GeoNames lists odd spellings in dozens of languages; a Latin one counts only from this many letters. */
const LATIN_ALTERNATES_FROM = 4;

/** A city is offered under its usual name, or in the member's script when she types in another. */
function nameToOffer(city: City, written: string): string {
  return LATIN.test(written) ? city.name : written;
}

/** Cities with a name that starts with the typed text: an exact match first, then the biggest. */
export function suggestCities(country: string, typed: string): string[] {
  const prefix = nameKey(typed);
  const ownNamesOnly = prefix.length < LATIN_ALTERNATES_FROM && LATIN.test(prefix);
  const matches = new Map<City, string>();
  for (const [key, { written, city }] of gazetteerOf(country)) {
    const counts = key.startsWith(prefix) && (key === city.key || key === prefix || !ownNamesOnly);
    if (counts && !matches.has(city)) matches.set(city, written);
  }
  const exact = findCity(country, typed);
  if (exact && !matches.has(exact)) matches.set(exact, exact.name);
  return [...matches]
    .sort(([a], [b]) => Number(b === exact) - Number(a === exact) || a.rank - b.rank)
    .slice(0, MOST_SUGGESTIONS)
    .map(([city, written]) => nameToOffer(city, written));
}
