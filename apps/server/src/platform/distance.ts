import { EARTH_RADIUS_KM, type GeoPoint } from '@community/domain/core';
import { sql, type RawBuilder } from 'kysely';

/** The haversine distance of a row with `lat` and `lng` columns; null if it has no point. */
export function kmFrom({ lat, lng }: GeoPoint): RawBuilder<number | null> {
  // Adding two turns rounds away a difference so tiny that its square would underflow, which is an error in SQL.
  return sql`(case when lat is not null then ${2 * EARTH_RADIUS_KM}::float8 * asin(least(1, sqrt(
    sind((lat - ${lat} + 720) / 2) ^ 2 + cosd(lat) * cosd(${lat}) * sind((lng - ${lng} + 720) / 2) ^ 2))) end)`;
}

/** Whether such a row lies in a circle. The band of latitudes lets an index on `lat` serve. */
export function withinKm(centre: GeoPoint, radiusKm: number): RawBuilder<boolean> {
  const degrees = (radiusKm / EARTH_RADIUS_KM) * (180 / Math.PI);
  return sql`(lat between ${centre.lat - degrees} and ${centre.lat + degrees} and ${kmFrom(centre)} <= ${radiusKm})`;
}
