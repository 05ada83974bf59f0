import { distanceKm, type GeoPoint } from '@community/domain/core';
import type { DonorFilters } from '@community/domain/finder';
import { RADII_KM } from '@community/domain/search';
import { useQuery } from '@tanstack/react-query';
import { useLocationAccess } from '@/hooks/session/useLocationAccess';
import { useMe } from '@/hooks/session/useMe';

const [, USUAL_RADIUS_KM] = RADII_KM;
const POSITION_LIFE_MS = 5 * 60_000;

export interface SearchPlace {
  kind: 'nearMe' | 'point' | 'city' | 'country';
  centre: GeoPoint | null;
  filters: Pick<DonorFilters, 'city' | 'country' | 'lat' | 'lng' | 'radiusKm'>;
}

export function isSameTown(one: GeoPoint, other: GeoPoint): boolean {
  return distanceKm(one, other) <= USUAL_RADIUS_KM;
}

/** Where to search: the place in the link, else around the member, else in her city. */
export function useSearchPlace({ city, country, lat, lng, ...asked }: DonorFilters): SearchPlace {
  const me = useMe();
  const location = useLocationAccess();
  const radiusKm = asked.radiusKm ?? USUAL_RADIUS_KM;
  const point = lat != null && lng != null ? { lat, lng } : null;
  const nearMe = !point && !city && !country && location.status === 'granted';
  const { data: position } = useQuery({
    queryKey: ['position'],
    queryFn: location.locate,
    enabled: nearMe,
    staleTime: POSITION_LIFE_MS,
    networkMode: 'always',
    meta: { persist: false },
  });
  const inCity = city ? { city, country: country ?? me.country } : {};
  if (point) return { kind: 'point', centre: point, filters: { ...inCity, ...point, radiusKm } };
  if (city) return { kind: 'city', centre: null, filters: inCity };
  if (country) return { kind: 'country', centre: null, filters: { country } };

  const home = { city: me.city, country: me.country };
  // A fix can take seconds indoors. Until it comes, her saved point or her city stands in.
  const centre = nearMe ? (position ?? me.geo) : null;
  if (!centre) return { kind: 'city', centre, filters: home };
  const away = me.geo && !isSameTown(me.geo, centre);
  return { kind: 'nearMe', centre, filters: { ...(!away && home), ...centre, radiusKm } };
}
