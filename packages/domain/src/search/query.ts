import { z } from 'zod';
import { bloodGroupParam } from '../blood';
import {
  cityName,
  countryCode,
  decimalNumber,
  flag,
  optional,
  optionalText,
  pageQuery,
  wholeNumber,
  withRules,
  type GeoPoint,
} from '../core';

export const SEARCH_TYPES = ['all', 'people', 'donors', 'jobs', 'products', 'events', 'seekers'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

export const RADII_KM = [5, 25, 100] as const;
const DEFAULT_RADIUS_KM = 25;

/** The filters that several types of search share. Each type adds its own. */
export const sharedFilters = pageQuery.extend({
  q: optionalText(200),
  city: optional(cityName),
  country: optional(countryCode),
  lat: optional(decimalNumber(-90, 90)),
  lng: optional(decimalNumber(-180, 180)),
  radiusKm: optional(wholeNumber(0, 1000).pipe(z.literal(RADII_KM))),
  profession: optionalText(80),
  institute: optionalText(120),
  batchYear: optional(wholeNumber(1950, 2199)),
  workplace: optionalText(120),
  language: optionalText(40),
  bloodGroup: optional(bloodGroupParam),
  forPatient: optional(bloodGroupParam),
  includeUnavailable: optional(flag),
});
export type SharedFilters = z.output<typeof sharedFilters>;

/** Refuses half a point, and a radius without one. */
export function withWholePoint<S extends z.ZodType<SharedFilters>>(filters: S): S {
  return withRules(filters, ({ lat, lng, radiusKm }) => {
    const wanted = lat != null || lng != null || radiusKm != null;
    return {
      [lat == null ? 'lat' : 'lng']: wanted && (lat == null || lng == null) && 'common.pointIncomplete',
    };
  });
}

export interface Circle {
  centre: GeoPoint;
  radiusKm: number;
}

export function circleOf({ lat, lng, radiusKm }: SharedFilters): Circle | null {
  return lat == null || lng == null
    ? null
    : { centre: { lat, lng }, radiusKm: radiusKm ?? DEFAULT_RADIUS_KM };
}
