import type { EventSummary, EventView } from '@community/domain/events';
import { listEvents } from '@/api/events';
import { type PagedListState, usePagedList } from '@/hooks/list/usePagedList';

/** The events that have not ended, soonest first; or with `mine`, the member's own. */
export function useUpcomingEvents(view: EventView = 'upcoming'): PagedListState<EventSummary> {
  return usePagedList({ key: ['events', 'list', view], fetchPage: (cursor) => listEvents(view, cursor) });
}
