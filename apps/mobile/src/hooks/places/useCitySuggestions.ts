import type { CitySuggestion } from '@community/domain/places';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchCitySuggestions } from '@/api/places';
import { useDebounced } from '@/hooks/ui/useDebounced';

/** Cities for what has been typed so far. Suggestions only help, so a failed call just gives none. */
export function useCitySuggestions(country: string | null, typed: string): CitySuggestion[] {
  const q = useDebounced(typed.trim(), 150);
  const enabled = !!country && !!q && !!typed;
  const { data } = useQuery({
    queryKey: ['places', 'cities', country, q],
    queryFn: ({ signal }) => fetchCitySuggestions({ country: country ?? '', q }, signal),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { persist: false },
  });
  return enabled ? (data?.items ?? []) : [];
}
