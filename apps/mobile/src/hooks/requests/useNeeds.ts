import type { RequestSummary } from '@community/domain/requests';
import { fetchNeeds, type NeedFilters } from '@/api/requests';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';

/** A list of blood requests: everyone's open ones, or another view. */
export function useNeeds(filters: NeedFilters): PagedListState<RequestSummary> {
  return usePagedList({
    key: ['requests', 'list', filters],
    fetchPage: (cursor) => fetchNeeds(filters, cursor),
  });
}
