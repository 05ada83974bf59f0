import { bloodGroupParam, type BloodGroup } from '@community/domain/blood';
import {
  cityName,
  countryCode,
  decimalNumber,
  HOUR_MS,
  todayIn,
  type GeoPoint,
} from '@community/domain/core';
import { requestInput, type RequestDetail } from '@community/domain/requests';
import { z } from 'zod';

/** A request expires at midnight, so one posted late in the day starts on tomorrow's date. */
const SHORTEST_DEFAULT_LIFE_MS = 6 * HOUR_MS;

/** What a donor search, or an expired request, passes on in the address. A part that makes no sense is left out. */
const prefill = z.object({
  bloodGroup: bloodGroupParam.optional().catch(undefined),
  units: requestInput.shape.units.optional().catch(undefined),
  place: requestInput.shape.place.optional().catch(undefined),
  city: cityName.optional().catch(undefined),
  country: countryCode.optional().catch(undefined),
  lat: decimalNumber(-90, 90).optional().catch(undefined),
  lng: decimalNumber(-180, 180).optional().catch(undefined),
});

export interface NeedValues {
  bloodGroup: BloodGroup | null;
  units: number;
  place: string;
  city: string;
  country: string;
  geo: GeoPoint | null;
  neededBy: string;
  contactPhone: string;
  notes: string;
}

interface Poster {
  city: string;
  country: string;
  timeZone: string;
  contactPhone: string | null;
}

export function newNeedValues({ city, country, timeZone, contactPhone }: Poster, now: Date): NeedValues {
  return {
    bloodGroup: null,
    units: 1,
    place: '',
    city,
    country,
    geo: null,
    neededBy: todayIn(timeZone, new Date(now.getTime() + SHORTEST_DEFAULT_LIFE_MS)),
    contactPhone: contactPhone ?? '',
    notes: '',
  };
}

/** A city or a point that comes alone clears the other, which may be of another town. */
export function linkedNeedValues(params: object): Partial<NeedValues> {
  const { lat, lng, ...need } = prefill.parse(params);
  if (lat !== undefined && lng !== undefined) return { ...need, city: need.city ?? '', geo: { lat, lng } };
  return need.city ? { ...need, geo: null } : need;
}

export function savedNeedValues(need: RequestDetail): NeedValues {
  const { bloodGroup, units, place, city, country, geo, neededBy } = need;
  const words = { contactPhone: need.contactPhone ?? '', notes: need.notes ?? '' };
  return { bloodGroup, units, place, city, country, geo, neededBy, ...words };
}
