import type { JobDetail, JobFilters, JobSummary } from '@community/domain/jobs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getJob, listJobs } from '@/api/jobs';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';
import type { Kept } from '@/store/offline-copy';

export function useJobs(filters: JobFilters): PagedListState<JobSummary> {
  return usePagedList({
    key: ['jobs', 'list', filters],
    fetchPage: (cursor, signal) => listJobs({ ...filters, cursor }, signal),
  });
}

export type KeptJob = Kept<JobDetail, 'applyContact'>;

export const isWholeJob = (job: KeptJob): job is JobDetail => 'applyContact' in job;

/** The apply contact may be a phone number, so it stays out of the offline copy. */
export function useJob(id: string): UseQueryResult<KeptJob> {
  return useQuery({
    queryKey: ['jobs', 'detail', id],
    queryFn: ({ signal }) => getJob(id, signal),
    meta: { leavesOut: 'applyContact' },
  });
}
