import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AlertBanner } from '@/components/alerts/AlertBanner';
import { useLiveLink } from '@/hooks/session/useLiveLink';
import { useRetryToast } from '@/hooks/session/useRetryToast';

/** Puts the tabs under a screen that a link opened, so that Android's Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

const OPTIONS = { headerShown: false };

export default function MemberLayout(): ReactNode {
  useLiveLink();
  useRetryToast();
  return (
    <>
      <Stack screenOptions={OPTIONS} />
      <AlertBanner />
    </>
  );
}
