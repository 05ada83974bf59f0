import {
  EVENT_UPDATED,
  type EventDetail,
  type GoingTally,
  RSVP_COUNT,
  type RsvpReceipt,
} from '@community/domain/events';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { answerEvent, fetchEvent } from '@/api/events';
import { type ActionState, useAction } from '@/hooks/form/useAction';
import { useRoom } from '@/hooks/session/useRoom';
import type { Kept } from '@/store/offline-copy';

export type KeptEvent = Kept<EventDetail, 'contactInfo'>;

export const isWholeEvent = (event: KeptEvent): event is EventDetail => 'contactInfo' in event;

const keyOf = (id: string): string[] => ['events', 'one', id];

function useShowTally(): (tally: GoingTally | RsvpReceipt) => void {
  const queries = useQueryClient();
  return (tally) =>
    void queries.setQueryData<KeptEvent>(keyOf(tally.id), (event) => event && { ...event, ...tally });
}

/** An event, whose count and state follow the server while the screen is open. */
export function useLiveEvent(id: string): UseQueryResult<KeptEvent> {
  const queries = useQueryClient();
  const reload = (): void => void queries.invalidateQueries({ queryKey: ['events'] });
  useRoom(`event:${id}`, { [RSVP_COUNT]: useShowTally(), [EVENT_UPDATED]: reload, connect: reload });
  return useQuery({ queryKey: keyOf(id), queryFn: () => fetchEvent(id), meta: { leavesOut: 'contactInfo' } });
}

export function useAnswer(id: string): ActionState<boolean> {
  return useAction({
    perform: (going: boolean) => answerEvent(id, going),
    invalidate: ['events'],
    onDone: useShowTally(),
  });
}
