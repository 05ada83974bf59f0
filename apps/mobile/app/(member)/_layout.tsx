import { Stack } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { useRetryToast } from '@/hooks/session/useRetryToast';
import { useCode } from '@/hooks/ui/useCode';

/** Puts the tabs under a screen that a link opened, so that Android's Back stays in the app. A browser has its own history. */
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

const loadLiveUpdates = (): Promise<{ default: ComponentType }> => import('@/components/shell/LiveUpdates');
const OPTIONS = { headerShown: false };

export default function MemberLayout(): ReactNode {
  useRetryToast();
  const { code: live } = useCode(loadLiveUpdates);
  return (
    <>
      <Stack screenOptions={OPTIONS} />
      {live && <live.default />}
    </>
  );
}
