import { inflateSync } from 'node:zlib';
import { fold } from '@community/domain/core';
import packedNames from './generated/city-names.json' with { type: 'json' };
import { OVERLAY } from './overlay';

export interface City {
  name: string;
  key: string;
  /** Its place in the country by population. Cities that only the overlay knows come last. */
  rank: number;
}

/** A country's spellings, by `nameKey`, each with the city that it means. */
export type Gazetteer = Map<string, { written: string; city: City }>;

const PACKED: Record<string, string | undefined> = packedNames;

/** Letters and digits only, so that "Cox's Bazar" and "coxsbazar" are one name. */
export function nameKey(name: string): string {
  return fold(name).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function geoNamesRows(country: string): string[][] {
  const packed = PACKED[country];
  if (!packed) return [];
  const lines = inflateSync(Buffer.from(packed, 'base64')).toString().split('\n');
  return lines.map((line) => line.split('\t'));
}

/** The first claim on a spelling wins: the overlay, then cities' own names, then alternates by size. */
function build(country: string): Gazetteer {
  const gazetteer: Gazetteer = new Map();
  const claim = (written: string, city: City): void => {
    const key = nameKey(written);
    if (key && !gazetteer.has(key)) gazetteer.set(key, { written, city });
  };
  const cityNamed = (name = ''): City => {
    const key = nameKey(name);
    const city = gazetteer.get(key)?.city ?? { name, key, rank: Number.MAX_SAFE_INTEGER };
    claim(name, city);
    return city;
  };
  const claimAll = (names: string[]): void => {
    const city = cityNamed(names[0]);
    for (const name of names) claim(name, city);
  };
  const rows = geoNamesRows(country);
  OVERLAY[country]?.forEach(claimAll);
  rows.forEach(([name], rank) => {
    const city = cityNamed(name);
    city.rank = Math.min(city.rank, rank);
  });
  rows.forEach(claimAll);
  return gazetteer;
}

const loaded = new Map<string, Gazetteer>();

/** A country's names stay compressed until someone asks about that country. */
export function gazetteerOf(country: string): Gazetteer {
  const gazetteer = loaded.get(country) ?? build(country);
  loaded.set(country, gazetteer);
  return gazetteer;
}
