import type { Page } from '@community/domain/core';
import { type InfiniteData, type QueryKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

interface Options<P> {
  key: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>;
  enabled?: boolean;
  meta?: Record<string, unknown>;
}

export interface PagedListState<T, P = Page<T>> {
  items: T[];
  /** For what a reply says beside its items. */
  firstPage: P | undefined;
  /** `failed` only when there is nothing cached to show. */
  status: 'idle' | 'loading' | 'failed' | 'ready';
  error: Error | null;
  more: 'none' | 'waiting' | 'loading' | 'failed';
  loadMore: () => void;
  /** Starts again from the first page. */
  refresh: () => Promise<void>;
}

/** A list that the server gives out page by page, by cursor. */
export function usePagedList<T, P extends Page<T> = Page<T>>(
  options: Options<P & Page<T>>,
): PagedListState<T, P> {
  const { key, fetchPage, enabled = true, meta } = options;
  const queries = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    meta,
  });
  const pages = enabled ? query.data?.pages : undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  const status = (): PagedListState<T>['status'] => {
    if (!enabled) return 'idle';
    if (pages) return 'ready';
    return query.isError || query.isPaused ? 'failed' : 'loading';
  };
  const more = (): PagedListState<T>['more'] => {
    if (!pages || !query.hasNextPage) return 'none';
    if (query.isFetchingNextPage) return 'loading';
    return query.isFetchNextPageError ? 'failed' : 'waiting';
  };

  return {
    items,
    firstPage: pages?.[0],
    status: status(),
    error: query.isFetchNextPageError ? null : query.error,
    more: more(),
    loadMore: () => void query.fetchNextPage({ cancelRefetch: query.isRefetching }),
    refresh: async () => {
      if (!enabled) return;
      queries.setQueryData<InfiniteData<P>>(key, firstPageOnly);
      await query.refetch();
    },
  };
}

/** A refetch would otherwise load every page again, one after another. */
function firstPageOnly<P>(data: InfiniteData<P> | undefined): InfiniteData<P> | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}
