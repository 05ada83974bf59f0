import { z } from 'zod';
import { RADII_KM, circleOf } from '../search';
import { DETAIL_FILTERS, detailsInUse, type DonorFilters } from './search';

/** Counting stops here; a screen shows more as "50+". */
export const MAX_COUNTED = 50;

const WAYS = [
  'within25',
  'within100',
  ...DETAIL_FILTERS,
  'anyDetails',
  'anyDetailsWithin100',
  'compatible',
  'country',
  'notReady',
] as const;
/** A way to loosen a search. A filter's name stands for dropping that filter. */
export type Way = (typeof WAYS)[number];

export const widerSearches = z.object({ items: z.array(z.object({ way: z.enum(WAYS), count: z.number() })) });
export type WiderSearches = z.output<typeof widerSearches>;

const [, NEAR_KM, FAR_KM] = RADII_KM;
const NO_DETAILS = Object.fromEntries(DETAIL_FILTERS.map((name) => [name, null]));

/** The ways that would loosen this search, the smallest change first. */
export function waysToWiden(filters: DonorFilters): Way[] {
  const radiusKm = circleOf(filters)?.radiusKm ?? Infinity;
  const details = detailsInUse(filters);
  const ways: (Way | false)[] = [
    radiusKm < NEAR_KM && 'within25',
    radiusKm < FAR_KM && 'within100',
    ...details,
    details.length > 1 && 'anyDetails',
    details.length > 0 && radiusKm < FAR_KM && 'anyDetailsWithin100',
    Boolean(filters.bloodGroup && filters.forPatient) && 'compatible',
    Boolean(filters.city || radiusKm <= FAR_KM) && 'country',
    !filters.includeUnavailable && 'notReady',
  ];
  return ways.filter((way) => way !== false);
}

/** The filters to change for a way. `country` is the one to search when the search names none. */
export function widen(filters: DonorFilters, way: Way, country: string): DonorFilters {
  switch (way) {
    case 'within25':
      return { radiusKm: NEAR_KM };
    case 'within100':
      return { radiusKm: FAR_KM };
    case 'anyDetails':
      return NO_DETAILS;
    case 'anyDetailsWithin100':
      return { ...NO_DETAILS, radiusKm: FAR_KM };
    case 'compatible':
      return { bloodGroup: null };
    case 'country':
      return { lat: null, lng: null, radiusKm: null, city: null, country: filters.country ?? country };
    case 'notReady':
      return { includeUnavailable: true };
    default:
      return { [way]: null };
  }
}
