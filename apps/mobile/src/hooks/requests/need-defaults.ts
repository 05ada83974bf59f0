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

/** A new request, filled in as far as the search and the member's profile allow. */
export function newNeedValues(me: Poster, params: object, now: Date): NeedValues {
  const {
    bloodGroup = null,
    city = me.city,
    country = me.country,
    lat,
    lng,
    ...need
  } = prefill.parse(params);
  return {
    bloodGroup,
    units: need.units ?? 1,
    place: need.place ?? '',
    city,
    country,
    geo: lat === undefined || lng === undefined ? null : { lat, lng },
    neededBy: todayIn(me.timeZone, new Date(now.getTime() + SHORTEST_DEFAULT_LIFE_MS)),
    contactPhone: me.contactPhone ?? '',
    notes: '',
  };
}

export function savedNeedValues(need: RequestDetail): NeedValues {
  const { bloodGroup, units, place, city, country, geo, neededBy } = need;
  const words = { contactPhone: need.contactPhone ?? '', notes: need.notes ?? '' };
  return { bloodGroup, units, place, city, country, geo, neededBy, ...words };
}
