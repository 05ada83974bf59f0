import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { restoreSession } from '@/api/session';
import { watchDeviceState } from '@/platform/device-state';

void SplashScreen.preventAutoHideAsync();

/** Starts what the whole app depends on, and holds the splash screen until it is known who is signed in. */
export function useAppStart(): void {
  useEffect(() => {
    watchDeviceState();
    void restoreSession().finally(SplashScreen.hide);
  }, []);
}
