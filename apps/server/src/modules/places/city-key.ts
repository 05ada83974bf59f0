import { fold } from '@community/domain/core';
import { countrySpellings } from '@community/domain/places';
import { LRUCache } from 'lru-cache';
import { type City, gazetteerOf, nameKey } from './gazetteer';

const SEPARATOR = /[,;/()،，、]| - /;

/** Words around a name that do not change which city is meant, and postcodes. */
const LEADING_FILLER = /^(city of|greater|г\.|город|\p{Nd}+) /u;
const TRAILING_FILLER =
  /( (city|town|district|zila|sadar|metro|division|শহর|সিটি|জেলা|সদর|বিভাগ)|[ -]*\p{Nd}+|[市시])$/u;

/** Here the words after a comma name a state, which may share a city's name: "Avoca, New York". */
const STATE_FOLLOWS_TOWN = new Set(['AR', 'AU', 'BR', 'CA', 'MX', 'US']);

/** The comma-separated parts of what was typed, without the country's own name. */
function partsOf(country: string, typed: string): string[] {
  const countryNames = countrySpellings(country).map(fold);
  const withoutCountry = (part: string): string => {
    const suffix = countryNames.find((name) => part.endsWith(` ${name}`));
    return suffix && !gazetteerOf(country).has(nameKey(part)) ? part.slice(0, -suffix.length - 1) : part;
  };
  const parts = typed.split(SEPARATOR).map(fold).filter(nameKey);
  return parts
    .filter((part, index) => index === 0 || !countryNames.map(nameKey).includes(nameKey(part)))
    .map(withoutCountry);
}

/** The city that a name means, dropping filler words one at a time until it is known. */
function lookUp(country: string, name: string): City | undefined {
  const known = gazetteerOf(country).get(nameKey(name));
  if (known) return known.city;
  const shorter = name.replace(TRAILING_FILLER.test(name) ? TRAILING_FILLER : LEADING_FILLER, '');
  return shorter === name ? undefined : lookUp(country, shorter);
}

/** The known city in text as people type it: "Dhaka city", "Mirpur, Dhaka-1216, Bangladesh". */
export function findCity(country: string, typed: string): City | undefined {
  const parts = partsOf(country, typed);
  const candidates = STATE_FOLLOWS_TOWN.has(country) ? parts.slice(0, 1) : parts;
  return [fold(typed), ...candidates].map((name) => lookUp(country, name)).find(Boolean);
}

/** Most searches name one of a few cities, and reading a name takes a dozen foldings. */
const recentKeys = new LRUCache<string, string>({ max: 5000 });

/**
 * The key under which a city is stored and matched, such as `BD:dhaka`. It is the same for every spelling
 * and script of one city, and differs between countries. Unknown text matches itself.
 */
export function cityKeyOf(country: string, city: string): string {
  const typed = `${country}:${city}`;
  const recent = recentKeys.get(typed);
  if (recent) return recent;
  const name = findCity(country, city)?.key ?? nameKey(partsOf(country, city).join(' '));
  const key = `${country}:${name || fold(city)}`;
  recentKeys.set(typed, key);
  return key;
}
