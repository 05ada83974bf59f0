import type { OwnSeeker, SeekerChanges } from '@community/domain/seekers';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { changeSeeker, fetchMySeeker, removeSeeker, takeShareBack } from '@/api/seeker';
import { useAction, type ActionState } from '@/hooks/form/useAction';
import { dropDrafts } from '@/hooks/form/useDraft';

const MY_SEEKER_KEY = ['seekers', 'mine'];

/** The resources that show or depend on her seeker profile. */
export const SEEKER_RESOURCES = ['seekers', 'jobs', 'users'];

/** Her own seeker profile. `data` is null for a member who has none. */
export function useMySeeker(): UseQueryResult<OwnSeeker | null> {
  return useQuery({ queryKey: MY_SEEKER_KEY, queryFn: fetchMySeeker });
}

/** Shows the record that a save gave back, without waiting for a second trip. */
export function useShowSeeker(): (seeker: OwnSeeker | null) => void {
  const queries = useQueryClient();
  return (seeker) => void queries.setQueryData(MY_SEEKER_KEY, seeker);
}

export function useChangeSeeker(): ActionState<SeekerChanges> {
  return useAction({ perform: changeSeeker, invalidate: SEEKER_RESOURCES, onDone: useShowSeeker() });
}

export function useDeleteSeeker(): ActionState {
  const { t } = useTranslation('seeker');
  const show = useShowSeeker();
  return useAction({
    perform: removeSeeker,
    invalidate: SEEKER_RESOURCES,
    success: t('remove.done'),
    onDone: () => {
      dropDrafts('seeker');
      show(null);
    },
  });
}

export function useTakeShareBack(): ActionState<string> {
  const { t } = useTranslation('seeker');
  return useAction({ perform: takeShareBack, invalidate: SEEKER_RESOURCES, success: t('shares.takenBack') });
}
