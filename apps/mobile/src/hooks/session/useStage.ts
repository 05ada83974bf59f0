import { useSession } from '@/store/session';

import { useMeQuery } from './useMe';

/** How far the person at this device has come. `loading` is signed in, with no record of her yet. */
export type Stage = 'restoring' | 'signedOut' | 'loading' | 'onboarding' | 'member';

export function useStage(): Stage {
  const status = useSession((session) => session.status);
  const me = useMeQuery().data;
  if (status !== 'signedIn') return status;
  if (!me) return 'loading';
  return me.onboarded ? 'member' : 'onboarding';
}
