import { router, useFocusEffect, useUnstableGlobalHref } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { keepLink, usePendingLink } from '@/store/pending-link';

import { type Stage, useStage } from './useStage';

/** The stage that each route of the root stack is for. Any other route is open to everyone. */
const STAGE_OF_ROUTE: Record<string, Stage> = {
  '(auth)/welcome': 'signedOut',
  '(auth)/auth': 'signedOut',
  '(auth)/onboarding': 'onboarding',
  '(member)': 'member',
};

const FIRST_SCREEN: Partial<Record<Stage, string>> = {
  signedOut: '/welcome',
  onboarding: '/onboarding',
  member: '/',
};

/** Whether a route may be shown. If not, sends the person on, and keeps her link until she is a member. */
export function useGuard(route: string): boolean {
  const stage = useStage();
  const href = useUnstableGlobalHref();
  const link = usePendingLink();
  const allowed = (STAGE_OF_ROUTE[route] ?? stage) === stage;
  const wasAllowed = useRef(false);
  const sentOn = useRef<Stage>(undefined);

  useEffect(() => {
    wasAllowed.current ||= allowed;
    if (allowed && route === '(member)') keepLink(null);
  }, [allowed, route]);

  useFocusEffect(
    useCallback(() => {
      const first = FIRST_SCREEN[stage];
      if (allowed || !first || sentOn.current === stage) return;
      sentOn.current = stage;
      // The screen on which a member signed out is no link for the next one to follow.
      if (route === '(member)' && !wasAllowed.current && href !== '/') keepLink(href);
      const kept = stage === 'member' && link;
      if (router.canDismiss()) router.dismissAll();
      router.replace(kept || first, { withAnchor: Boolean(kept) });
    }, [allowed, stage, route, href, link]),
  );

  return allowed;
}
