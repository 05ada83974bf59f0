import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { Guard } from '@/components/shell/Guard';
import { useAppStart } from '@/hooks/session/useAppStart';
import { startCrashReports } from '@/platform/crash-reports';

export { ErrorBoundary } from '@/components/trust/ErrorBoundary';

startCrashReports();

const OPTIONS = { headerShown: false, animation: 'fade' } as const;

const guarded: ComponentProps<typeof Stack>['screenLayout'] = ({ route, children }) => (
  <Guard route={route.name}>{children}</Guard>
);

export default function RootLayout(): ReactNode {
  useAppStart();
  return (
    <AppProviders>
      <Stack screenOptions={OPTIONS} screenLayout={guarded} />
    </AppProviders>
  );
}
