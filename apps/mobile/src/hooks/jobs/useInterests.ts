import type { InterestState, JobInterest } from '@community/domain/jobs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getInterest, listInterests, removeInterest, saveInterest, stopSharing } from '@/api/candidates';
import { useAction, type ActionState } from '@/hooks/form/useAction';
import { usePagedList, type PagedListState } from '@/hooks/list/usePagedList';

const invalidate = ['jobs', 'seekers'];

export function useInterest(jobId: string): UseQueryResult<InterestState> {
  return useQuery({
    queryKey: ['seekers', 'interest', jobId],
    queryFn: ({ signal }) => getInterest(jobId, signal),
  });
}

export function useInterests(): PagedListState<JobInterest> {
  return usePagedList({ key: ['seekers', 'interests'], fetchPage: listInterests });
}

/** Records an interest. Its input is whether the seeker profile is shared with the poster; undefined leaves that as it is. */
export function useSaveInterest(jobId: string, onDone: () => void): ActionState<boolean | undefined> {
  return useAction({
    perform: async (share: boolean | undefined) =>
      saveInterest(jobId, share ?? (await getInterest(jobId)).shared),
    invalidate,
    onDone,
  });
}

export function useInterestActions(jobId: string): { takeBack: ActionState; remove: ActionState } {
  const { t } = useTranslation('jobs');
  return {
    takeBack: useAction({ perform: () => stopSharing(jobId), invalidate, success: t('interests.takenBack') }),
    remove: useAction({ perform: () => removeInterest(jobId), invalidate }),
  };
}
