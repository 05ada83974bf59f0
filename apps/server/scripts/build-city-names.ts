import { mkdirSync, writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { readTowns, type Town } from '../../../scripts/geonames';

const OUTPUT = new URL('../src/modules/places/generated/', import.meta.url);

/** Smaller towns are listed under their own name only, so that no city's nickname swallows them. */
const LISTED_FROM = 5_000;
const ALTERNATES_FROM = 15_000;
const BIG_FROM = 100_000;

/** Airport codes and machine romanisations: nobody types them, and they collide with real names. */
const NOISE = /^([A-Z]{2,4}|[a-z' -]+)$/;

/** A village that is a seat is listed, unless it would take a big city's name (București has a namesake). */
function listedTowns(): Town[] {
  const towns = readTowns().filter((town) => !town.isNeighbourhood);
  const bigNames = new Set(
    towns
      .filter((town) => town.population >= BIG_FROM)
      .flatMap((town) => town.alternateNames.map((name) => town.country + name)),
  );
  return towns.filter(
    (town) => town.population >= LISTED_FROM || (town.isSeat && !bigNames.has(town.country + town.asciiName)),
  );
}

function namesOf(town: Town): string[] {
  const hasAlternates = town.isSeat || town.population >= ALTERNATES_FROM;
  const alternates = hasAlternates ? town.alternateNames.filter((name) => !NOISE.test(name)) : [];
  return [...new Set([town.name, town.asciiName, ...alternates])];
}

/** One line a city, biggest first, with its names between tabs. No coordinates are kept. */
function linesByCountry(): Map<string, string[]> {
  const lines = new Map<string, string[]>();
  for (const town of listedTowns()) {
    if (!lines.has(town.country)) lines.set(town.country, []);
    lines.get(town.country)?.push(namesOf(town).join('\t'));
  }
  return lines;
}

const table = [...linesByCountry()].map(([country, lines]) => [
  country,
  deflateSync(lines.join('\n')).toString('base64'),
]);
mkdirSync(OUTPUT, { recursive: true });
writeFileSync(new URL('city-names.json', OUTPUT), JSON.stringify(Object.fromEntries(table)));
