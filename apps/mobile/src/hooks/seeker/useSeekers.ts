import type { Candidate, CandidateFilters, ProfileShare, PublicSeeker } from '@community/domain/seekers';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchSeeker, listShares, searchCandidates } from '@/api/seeker';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';

/** A seeker may hide at any time, so no copy of her stays on another's device. */
const meta = { persist: false };

export function useSeeker(id: string): UseQueryResult<PublicSeeker> {
  return useQuery({ queryKey: ['seekers', 'one', id], queryFn: () => fetchSeeker(id), staleTime: 0, meta });
}

export function useCandidates(filters: CandidateFilters): PagedListState<Candidate> {
  return usePagedList({
    key: ['seekers', 'search', filters],
    fetchPage: (cursor, signal) => searchCandidates({ ...filters, cursor }, signal),
    meta,
  });
}

export function useShares(): PagedListState<ProfileShare> {
  return usePagedList({ key: ['seekers', 'shares'], fetchPage: listShares });
}
