import type { CandidateView, FittingCandidate, FittingJob } from '@community/domain/jobs';
import { useTranslation } from 'react-i18next';
import { inviteToJob, listJobCandidates, listJobsForMe } from '@/api/candidates';
import { useAction, type ActionState } from '@/hooks/form/useAction';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';

/** Its key is among the seeker's, so that a change to her profile refreshes it. */
export function useJobsForMe(): PagedListState<FittingJob> {
  return usePagedList({ key: ['seekers', 'jobsForMe'], fetchPage: listJobsForMe });
}

/** A shared profile can be taken back, so these stay out of the offline copy. */
export function useJobCandidates(jobId: string, view: CandidateView): PagedListState<FittingCandidate> {
  return usePagedList({
    key: ['jobs', 'candidates', jobId, view],
    fetchPage: (cursor, signal) => listJobCandidates(jobId, { view, cursor }, signal),
    meta: { persist: false },
  });
}

/** Its input is the job's id. */
export function useInvite(userId: string, onDone?: () => void): ActionState<string> {
  const { t } = useTranslation('jobs');
  return useAction({
    perform: (jobId: string) => inviteToJob(jobId, userId),
    invalidate: ['jobs'],
    success: t('invite.sent'),
    onDone,
  });
}
