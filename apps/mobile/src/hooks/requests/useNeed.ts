import {
  REQUEST_SEEN,
  REQUEST_UPDATED,
  type AskableDonor,
  type ReceivedOffer,
  type RequestDetail,
} from '@community/domain/requests';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchMatchingDonors, fetchNeed, fetchOffers, markNeedSeen } from '@/api/requests';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';
import { useRoom } from '@/hooks/session/useRoom';

const detailKey = (id: string): string[] => ['requests', id, 'detail'];

/** One request. Its number is kept on the device, for a hospital with no signal. */
export function useNeed(id: string): UseQueryResult<RequestDetail> {
  return useQuery({ queryKey: detailKey(id), queryFn: () => fetchNeed(id), meta: { keepsContact: true } });
}

/** Shows the request that a save gave back, without waiting for a second trip. */
export function useShowNeed(): (need: RequestDetail) => void {
  const queries = useQueryClient();
  return (need) => void queries.setQueryData(detailKey(need.id), need);
}

export function useOffers(id: string): PagedListState<ReceivedOffer> {
  return usePagedList({ key: ['requests', id, 'offers'], fetchPage: (cursor) => fetchOffers(id, cursor) });
}

export function useMatchingDonors({ id, status }: RequestDetail): PagedListState<AskableDonor> {
  return usePagedList({
    key: ['requests', id, 'donors'],
    fetchPage: (cursor) => fetchMatchingDonors(id, cursor),
    enabled: status === 'open',
  });
}

/** Follows a request on screen, and gives a way to reload it. A visitor's look counts as "seen" on the owner's board. */
export function useLiveNeed(id: string, own: boolean): () => void {
  const queries = useQueryClient();
  const reload = (queryKey: string[]): void => void queries.invalidateQueries({ queryKey });
  const changed = own ? ['requests', id] : detailKey(id);
  useRoom(`request:${id}`, {
    [REQUEST_UPDATED]: (event: { id: string }) => event.id === id && reload(changed),
    connect: () => reload(changed),
  });
  useRoom(own ? `board:${id}` : null, {
    [REQUEST_SEEN]: (event: { id: string }) => event.id === id && reload(detailKey(id)),
  });

  const { mutate: markSeen } = useMutation({ mutationFn: markNeedSeen, onSuccess: () => reload(['alerts']) });
  useEffect(() => {
    if (!own) markSeen(id);
  }, [id, own, markSeen]);

  return () => reload(changed);
}
