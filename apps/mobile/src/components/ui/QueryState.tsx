import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOf } from '@/hooks/form/refusal';
import { OfflineBanner } from './OfflineBanner';
import { DetailSkeleton } from './Skeleton';
import { Empty, LoadFailed } from './States';

interface Props<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** The states of a detail screen. A record that has gone is not shown from the cache. */
export function QueryState<T>({ query, skeleton = <DetailSkeleton />, children }: Props<T>): ReactNode {
  const retry = (): void => void query.refetch();
  if (refusalOf(query.error)?.status === 404) return <Gone />;
  if (query.data === undefined) {
    return query.error || query.isPaused ? <LoadFailed error={query.error} onRetry={retry} /> : skeleton;
  }
  return (
    <>
      <OfflineBanner onRetry={query.error ? retry : undefined} />
      {children(query.data)}
    </>
  );
}

function Gone(): ReactNode {
  const { t } = useTranslation();
  return (
    <Empty
      icon="eye-off-outline"
      tone="neutral"
      title={t('notFound')}
      message={t('notFoundDetail')}
      action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
