import type { RequestSummary } from '@community/domain/requests';
import type { PagedListState } from '@/hooks/list/usePagedList';
import { useMe } from '@/hooks/session/useMe';
import { useNeeds } from './useNeeds';

/** The open requests in the member's city, newest first. */
export function useRecentRequests(): PagedListState<RequestSummary> {
  const { city, country } = useMe();
  return useNeeds({ view: 'open', city, country });
}
