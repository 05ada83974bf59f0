import type { GeoPoint } from '@community/domain/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { search, type SearchResult } from '@/api/search';
import { toParams } from '@/hooks/finder/search-params';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';
import { useLocationAccess } from '@/hooks/session/useLocationAccess';
import { useMe } from '@/hooks/session/useMe';
import { readSheetFilters, typeChoice, withOnePlace, type Filters, type TypeChoice } from './filters';

const POSITION_LIFE_MS = 5 * 60_000;

export interface Search {
  q: string;
  type: TypeChoice;
  filters: Filters;
  /** Where distances are measured from, in a search near the member. */
  origin: GeoPoint | null;
  /** False while Home shows its sections instead. */
  active: boolean;
  list: PagedListState<SearchResult>;
  change: (changes: Filters & { q?: string | null; type?: TypeChoice | null }) => void;
}

/** The member's position. Until a fix comes, her saved point stands in. */
function useOrigin(wanted: boolean): GeoPoint | null {
  const { geo } = useMe();
  const { locate } = useLocationAccess();
  const { data } = useQuery({
    queryKey: ['position'],
    queryFn: locate,
    enabled: wanted,
    staleTime: POSITION_LIFE_MS,
    networkMode: 'always',
    meta: { persist: false },
  });
  return wanted ? (data ?? geo) : null;
}

/** The one search. Its text, type and filters live in the URL. */
export function useSearch(): Search {
  const params = useLocalSearchParams<Record<string, string>>();
  const me = useMe();
  const { status } = useLocationAccess();
  const q = String(params.q ?? '');
  const type = typeChoice.parse(params.type);
  const filters = withOnePlace(readSheetFilters(params, type), status === 'granted');
  const nearMe = filters.radiusKm != null;
  const origin = useOrigin(nearMe);
  const around = origin ?? { city: me.city, radiusKm: undefined };
  const query = { type, q: q.trim().slice(0, 200) || undefined, ...filters, ...(nearMe && around) };
  const active = type !== 'all' || !!query.q || Object.keys(filters).length > 0;
  const list = usePagedList<SearchResult>({
    key: ['search', 'home', query],
    fetchPage: (cursor, signal) => search({ ...query, cursor }, signal),
    enabled: active,
  });
  return { q, type, filters, origin, active, list, change: (changes) => router.setParams(toParams(changes)) };
}
