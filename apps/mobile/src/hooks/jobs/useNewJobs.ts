import type { JobSummary } from '@community/domain/jobs';
import type { PagedListState } from '@/hooks/list/usePagedList';
import { useJobs } from './useJobs';

/** Open jobs, newest first. */
export function useNewJobs(): PagedListState<JobSummary> {
  return useJobs({});
}
