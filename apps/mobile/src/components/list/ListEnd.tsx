import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { CardSkeletons } from '@/components/ui/Skeleton';
import type { PagedListState } from '@/hooks/list/usePagedList';

interface Props {
  list: Pick<PagedListState<unknown>, 'more' | 'loadMore'>;
  refreshing: boolean;
  onRefresh: () => void;
}

/** What follows the last card. Browsers have no pull to refresh, so they get a button. */
export function ListEnd({ list, refreshing, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  switch (list.more) {
    case 'loading':
      return <CardSkeletons count={1} />;
    case 'waiting':
      return <Button small variant="secondary" label={t('showMore')} onPress={list.loadMore} />;
    case 'failed':
      return (
        <Note alert tone="warning" action={{ label: t('retry'), onPress: list.loadMore }}>
          {t('moreFailed')}
        </Note>
      );
    case 'none':
      return (
        Platform.OS === 'web' && (
          <Button
            small
            variant="ghost"
            icon="refresh"
            label={t('refresh')}
            loading={refreshing}
            onPress={onRefresh}
          />
        )
      );
  }
}
