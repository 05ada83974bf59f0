import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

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

interface Branch {
  path?: string;
  params?: object;
  /** Among params, it may instead be a query's own `state`, as in the sign-in redirect. */
  state?: { index?: number; routes?: readonly Branch[] };
}

/**
 * The link that asked for a route which was never drawn, and so has no address yet. A link that started the
 * app ends a chain of states, and one that came later ends a chain of params.
 */
function linkBehind({ path, params, state }: Branch): string | undefined {
  const next = state?.routes?.at(state.index ?? -1) ?? params;
  return path ?? (next && linkBehind(next));
}

/** Whether a route may be shown. If not, sends the person on, and keeps her link until she is a member. */
export function useGuard(route: string): boolean {
  const stage = useStage();
  const navigation = useNavigation();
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
      const href = linkBehind({ state: navigation.getState() });
      // The screen on which a member signed out is no link for the next one to follow.
      if (route === '(member)' && !wasAllowed.current && href && href !== '/') keepLink(href);
      const kept = stage === 'member' && link;
      if (router.canDismiss()) router.dismissAll();
      // The web has no anchor, and would show the option in the address.
      router.replace(kept || first, kept && Platform.OS !== 'web' ? { withAnchor: true } : undefined);
    }, [allowed, stage, route, navigation, link]),
  );

  return allowed;
}
