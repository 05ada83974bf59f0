import { PAGE_SIZE, recordId } from '@community/domain/core';
import {
  widen,
  type DonorFilters,
  type DonorItem,
  type Way,
  type WiderSearches,
} from '@community/domain/finder';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { countWiderSearches, searchDonors } from '@/api/finder';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';
import { useMe } from '@/hooks/session/useMe';
import { readFilters, toParams } from './search-params';
import { useSearchPlace, type SearchPlace } from './useSearchPlace';

/** With no more results than this, the ways to widen are offered under them. */
const FEW = PAGE_SIZE / 4;

export interface DonorSearch {
  /** What the server is asked. */
  filters: DonorFilters;
  place: SearchPlace;
  /** Her request, if she came from its board. She can then ask any donor whom she finds. */
  askFor?: string;
  list: PagedListState<DonorItem>;
  wider: WiderSearches['items'];
  change: (changes: DonorFilters) => void;
  widenBy: (way: Way) => void;
  /** Opens the request form, filled in from the search. */
  postRequest: () => void;
}

/** The Find donors screen. Its filters live in the address, so Back, a reload and a link all keep them. */
export function useDonorSearch(): DonorSearch {
  const me = useMe();
  const link = useLocalSearchParams();
  const asked = readFilters(link);
  const place = useSearchPlace(asked);
  const { city, country, lat, lng, radiusKm, ...wanted } = asked;
  const filters = { ...wanted, forPatient: asked.forPatient ?? asked.bloodGroup, ...place.filters };
  const list = usePagedList({
    key: ['search', 'donors', filters],
    fetchPage: (cursor, signal) => searchDonors({ ...filters, cursor }, signal),
    enabled: Boolean(filters.forPatient),
  });
  const few = list.status === 'ready' && list.items.length <= FEW;
  const wider = useQuery({
    queryKey: ['search', 'widerDonors', filters],
    queryFn: ({ signal }) => countWiderSearches(filters, signal),
    enabled: few,
    meta: { persist: false },
  });
  const change = (changes: DonorFilters): void =>
    router.setParams(toParams({ forPatient: filters.forPatient, ...changes }));

  return {
    filters,
    place,
    askFor: recordId.safeParse(link.askFor).data,
    list,
    wider: (few && wider.data?.items) || [],
    change,
    widenBy: (way) => change(widen(filters, way, me.country)),
    postRequest() {
      const { radiusKm, ...where } = place.filters;
      const params = toParams({ bloodGroup: filters.forPatient, ...where });
      router.push({ pathname: '/requests/new', params });
    },
  };
}
