import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { LoadFailed } from '@/components/ui/States';
import type { PagedListState } from '@/hooks/list/usePagedList';
import { useOnline } from '@/hooks/session/useOnline';
import { space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ListEnd } from './ListEnd';

interface Props<T> {
  list: PagedListState<T, unknown>;
  renderItem: (item: T, index: number) => ReactNode;
  keyOf?: (item: T) => string;
  /** In a list of several kinds of card, lets each be reused for its own kind. */
  kindOf?: (item: T) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  /** Something to put after every so many items, such as an ad. */
  between?: { every: number; render: () => ReactNode };
  /** Refreshes whatever else the screen shows. */
  onRefresh?: () => unknown;
}

const idOf = (item: unknown): string => (item as { id: string }).id;
/** As on phones. The web's default is twice that, and the first cards are all drawn in one task. */
const DRAW_DISTANCE = 250;
/** A changing header must not make the list scroll to hold its first card in place. */
const FREE_POSITION = { disabled: true };

/** The one list: skeleton, error, empty or cards, with refresh, endless scrolling and the offline banner. */
export function PagedList<T>({
  list,
  renderItem,
  keyOf = idOf,
  kindOf,
  header,
  footer,
  empty,
  between,
  onRefresh,
}: Props<T>): ReactNode {
  const { colors } = useTheme();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    if (!online) return;
    setRefreshing(true);
    void Promise.allSettled([list.refresh(), onRefresh?.()]).then(() => setRefreshing(false));
  };
  const placeholder = {
    idle: null,
    loading: <CardSkeletons />,
    failed: <LoadFailed error={list.error} onRetry={refresh} />,
    ready: empty,
  }[list.status];

  return (
    <FlashList
      testID="paged-list"
      data={list.items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <Column style={styles.item}>
          {between && index > 0 && index % between.every === 0 && between.render()}
          {renderItem(item, index)}
        </Column>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {list.status === 'ready' && <OfflineBanner onRetry={list.error ? refresh : undefined} />}
          {header}
        </Column>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {list.items.length === 0 && placeholder}
          {footer}
          {online && list.status === 'ready' && (
            <ListEnd list={list} refreshing={refreshing} onRefresh={refresh} />
          )}
        </View>
      }
      onEndReached={() => online && list.more === 'waiting' && list.loadMore()}
      onEndReachedThreshold={1}
      drawDistance={DRAW_DISTANCE}
      getItemType={kindOf}
      refreshControl={
        <RefreshControl
          refreshing={refreshing && online}
          onRefresh={refresh}
          tintColor={colors.red}
          colors={[colors.red]}
          progressBackgroundColor={colors.card}
        />
      }
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
  item: { paddingHorizontal: space.gutter, paddingBottom: space.cards },
  footer: { gap: space.cards, paddingHorizontal: space.gutter, paddingBottom: space.section },
});
