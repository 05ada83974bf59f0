// A straight line between two points on the unit sphere grows with their haversine distance,
// so the database orders by that line, and neither the poles nor the 180th meridian is special.
import { EARTH_RADIUS_KM, GRID_DEGREES, type GeoPoint } from '@community/domain/core';
import type { Circle } from '@community/domain/search';

const RADIANS = Math.PI / 180;
const TILE_DEGREES = 0.5;
const TILES_AROUND = 360 / TILE_DEGREES;
/** Near a pole a circle covers too many tiles for them to narrow a search. */
const MAX_TILES = 100;

/** The point as a `cube`. */
export function onSphere({ lat, lng }: GeoPoint): string {
  const ring = Math.cos(lat * RADIANS);
  return `(${ring * Math.cos(lng * RADIANS)},${ring * Math.sin(lng * RADIANS)},${Math.sin(lat * RADIANS)})`;
}

/** The straight line that spans a distance along the surface. */
export function chordOf(km: number): number {
  return 2 * Math.sin(km / EARTH_RADIUS_KM / 2);
}

/** Names the grid cell of a rounded point. */
export function cellOf({ lat, lng }: GeoPoint): string {
  return `${Math.round(lat / GRID_DEGREES)},${Math.round(lng / GRID_DEGREES)}`;
}

const tileAt = (row: number, column: number): string =>
  `${row},${(column + 2 * TILES_AROUND) % TILES_AROUND}`;

/** Names the tile around a point. */
export function tileOf({ lat, lng }: GeoPoint): string {
  return tileAt(Math.floor(lat / TILE_DEGREES), Math.floor(lng / TILE_DEGREES));
}

function tilesAcross(middle: number, span: number): number[] {
  const first = Math.floor((middle - span) / TILE_DEGREES);
  return Array.from(
    { length: Math.floor((middle + span) / TILE_DEGREES) - first + 1 },
    (_, step) => first + step,
  );
}

/** The tiles that a circle may touch, or null if they are too many. */
export function tilesUnder({ centre, radiusKm }: Circle): string[] | null {
  const angle = (radiusKm + 0.001) / EARTH_RADIUS_KM;
  const sine = Math.sin(angle) / Math.cos(centre.lat * RADIANS);
  if (sine >= 1) return null;
  const tiles = tilesAcross(centre.lat, angle / RADIANS).flatMap((row) =>
    tilesAcross(centre.lng, Math.asin(sine) / RADIANS).map((column) => tileAt(row, column)),
  );
  return tiles.length > MAX_TILES ? null : tiles;
}
