import type { JobDetail, JobFilters, JobSummary } from '@community/domain/jobs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getJob, listJobs } from '@/api/jobs';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';

export function useJobs(filters: JobFilters): PagedListState<JobSummary> {
  return usePagedList({
    key: ['jobs', 'list', filters],
    fetchPage: (cursor, signal) => listJobs({ ...filters, cursor }, signal),
  });
}

/** The apply contact may be a phone number, so a job's details stay out of the offline copy. */
export function useJob(id: string): UseQueryResult<JobDetail> {
  return useQuery({
    queryKey: ['jobs', 'detail', id],
    queryFn: ({ signal }) => getJob(id, signal),
    meta: { persist: false },
  });
}
