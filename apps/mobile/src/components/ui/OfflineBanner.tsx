import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/session/useOnline';
import { Note } from './Note';

/** Sits over cached content while the device is offline. With `onRetry`, also when a refresh failed. */
export function OfflineBanner({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (online && !onRetry) return null;
  return online && onRetry ? (
    <Note alert tone="warning" action={{ label: t('retry'), onPress: onRetry }}>
      {t('notRefreshed')}
    </Note>
  ) : (
    <Note alert tone="warning" icon="cloud-offline-outline" title={t('offline')}>
      {t('offlineDetail')}
    </Note>
  );
}
