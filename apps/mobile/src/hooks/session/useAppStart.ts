import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { restoreSession } from '@/api/session';
import { restoreLanguage } from '@/config/i18n';
import { watchDeviceState } from '@/platform/device-state';

void SplashScreen.preventAutoHideAsync();

/** Starts what the whole app depends on, and holds the splash screen until the member and her language are known. */
export function useAppStart(): void {
  useEffect(() => {
    watchDeviceState();
    void Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => SplashScreen.hide());
  }, []);
}
