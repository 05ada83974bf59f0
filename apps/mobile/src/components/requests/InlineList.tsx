import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { LoadFailed } from '@/components/ui/States';
import type { PagedListState } from '@/hooks/list/usePagedList';

interface Props<T> {
  list: PagedListState<T>;
  renderItem: (item: T) => ReactNode;
  empty: ReactNode;
}

/** A short paged list inside something that already scrolls. */
export function InlineList<T extends { id: string }>({ list, renderItem, empty }: Props<T>): ReactNode {
  const { t } = useTranslation('requests');
  if (list.status === 'loading') return <CardSkeletons count={1} />;
  if (list.status === 'failed') return <LoadFailed error={list.error} onRetry={() => void list.refresh()} />;
  if (list.items.length === 0) return empty;
  return (
    <Column gap="cards">
      {list.items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {list.more !== 'none' && (
        <Button
          small
          variant="secondary"
          label={t('more')}
          loading={list.more === 'loading'}
          onPress={list.loadMore}
        />
      )}
    </Column>
  );
}
