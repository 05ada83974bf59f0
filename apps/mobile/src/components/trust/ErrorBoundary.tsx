import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { KitProvider } from '@/components/ui/KitProvider';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { reportError } from '@/platform/crash-reports';
import { restartAtHome } from '@/platform/restart';

/** Stands in for the whole app after a crash, so it brings its own providers. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation('trust');
  useEffect(() => reportError(error), [error]);
  const buttons = (
    <>
      <Button icon="refresh" label={t('crash.retry')} onPress={() => void retry()} />
      <Button variant="secondary" label={t('crash.home')} onPress={() => void restartAtHome(retry)} />
    </>
  );
  return (
    <SafeAreaProvider>
      <KitProvider>
        <Screen header={null} footer={buttons}>
          <Empty icon="warning-outline" title={t('crash.title')} message={t('crash.message')} />
        </Screen>
      </KitProvider>
    </SafeAreaProvider>
  );
}
