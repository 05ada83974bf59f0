import { Stack } from 'expo-router';
import { lazy, type ReactNode, Suspense } from 'react';
import { Platform } from 'react-native';

import { useRetryToast } from '@/hooks/session/useRetryToast';

/** Puts the tabs under a screen that a link opened, so that Android's Back stays in the app. A browser has its own history. */
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

const LiveUpdates = lazy(() => import('@/components/shell/LiveUpdates'));
const OPTIONS = { headerShown: false };

export default function MemberLayout(): ReactNode {
  useRetryToast();
  return (
    <>
      <Stack screenOptions={OPTIONS} />
      <Suspense>
        <LiveUpdates />
      </Suspense>
    </>
  );
}
