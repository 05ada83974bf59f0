import type { Feature } from 'geojson';
import type { Town } from '../../../../scripts/geonames';
import type { Bounds } from '../../src/constants/map-tiles';
import type { Place } from './newer-places';

const LABEL_ZOOMS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13];
/** Each label gets a square of the screen this wide, in pixels. */
const LABEL_ROOM = 72;
const LABELLED_FROM = 1_000;
const SMALL_UNDER = 15_000;
const FIRST_SMALL_ZOOM = 5;
const MAJOR_FROM = 500_000;

/** The share of a country's towns on each side that its first view may leave out, such as remote islands. */
const OUTLIERS = 0.02;

function labelSquare({ lat, lng }: Place, zoom: number): string {
  const squaresAcross = (256 * 2 ** zoom) / LABEL_ROOM;
  const north = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return `${zoom}/${Math.floor((lng / 360) * squaresAcross)}/${Math.floor(north * squaresAcross)}`;
}

/** Towns, then neighbourhoods, whose populations are left out: GeoNames gives some their whole city's. */
export function placesToLabel(towns: Town[]): Place[] {
  return [
    ...towns.filter((town) => !town.isNeighbourhood && (town.population >= LABELLED_FROM || town.isSeat)),
    ...towns.filter((town) => town.isNeighbourhood).map((town) => ({ ...town, population: 0 })),
  ];
}

/** Labels, each with the zoom from which no bigger town needs its room. Takes towns biggest first. */
export function townLabels(towns: Place[]): Feature[] {
  const taken = new Set<string>();
  return towns.flatMap((town): Feature[] => {
    const first = town.population < SMALL_UNDER ? FIRST_SMALL_ZOOM : 0;
    const zoom = LABEL_ZOOMS.find(
      (candidate) => candidate >= first && !taken.has(labelSquare(town, candidate)),
    );
    if (zoom === undefined) return [];
    for (const closer of LABEL_ZOOMS) if (closer >= zoom) taken.add(labelSquare(town, closer));
    const properties = { name: town.name, zoom, ...(town.population >= MAJOR_FROM && { major: true }) };
    return [{ type: 'Feature', properties, geometry: { type: 'Point', coordinates: [town.lng, town.lat] } }];
  });
}

function range(values: number[]): [number, number] {
  const sorted = values.sort((a, b) => a - b);
  const skipped = Math.floor(sorted.length * OUTLIERS);
  return [sorted[skipped] ?? 0, sorted.at(-1 - skipped) ?? 0];
}

function boundsOf(towns: Town[]): Bounds {
  const [south, north] = range(towns.map((town) => town.lat));
  // Fiji lies on both sides of the 180th meridian: the side of its biggest town is the one shown.
  const sameSide = towns.filter((town) => Math.abs(town.lng - (towns[0]?.lng ?? 0)) < 180);
  const [west, east] = range(sameSide.map((town) => town.lng));
  return [west, south, east, north];
}

/** Where each country's towns lie, for the map's first view. */
export function countryBounds(towns: Town[]): Record<string, Bounds> {
  const byCountry: Record<string, Town[]> = {};
  for (const town of towns) (byCountry[town.country] ??= []).push(town);
  return Object.fromEntries(Object.entries(byCountry).map(([code, itsTowns]) => [code, boundsOf(itsTowns)]));
}
