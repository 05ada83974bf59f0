import type { OwnProfile, ProfileChanges } from '@community/domain/members';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import { fetchMe, saveMe } from '@/api/me';
import { ME_KEY } from '@/store/query-cache';
import { useSession } from '@/store/session';

/** Holds the member's record for the screens behind the guards, until the last of them has gone. */
export const MeContext = createContext<OwnProfile | null>(null);

/** The query behind `useMe`, for the guards that wait for it. */
export function useMeQuery(): UseQueryResult<OwnProfile> {
  const enabled = useSession((session) => session.status === 'signedIn');
  return useQuery({ queryKey: ME_KEY, queryFn: fetchMe, enabled, meta: { keepsContact: true } });
}

/** The signed-in member's own record. Member screens, their sheets and onboarding always have it. */
export function useMe(): OwnProfile {
  const me = use(MeContext);
  if (!me) throw new Error('useMe() was called on a screen that needs no sign-in.');
  return me;
}

/** Saves the given fields of the member's record, and leaves the others as they are. */
export function useSaveMe(): UseMutationResult<OwnProfile, Error, ProfileChanges> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: saveMe,
    onSuccess: async (me) => {
      await client.cancelQueries({ queryKey: ME_KEY, exact: true });
      client.setQueryData(ME_KEY, me);
      // Her name, city and switches show in, or shape, most other lists.
      void client.invalidateQueries({ predicate: (query) => query.queryHash !== JSON.stringify(ME_KEY) });
    },
  });
}
