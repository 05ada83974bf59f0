import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { refusalOf } from '@/hooks/form/refusal';

interface Props<Post> extends Pick<ScreenProps, 'title' | 'back'> {
  query: Pick<UseQueryResult<Post>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  children: (post: Post) => ReactNode;
}

/** Draws the whole screen of a job, an event or a listing once it has loaded, and until then says why it cannot. */
export function WithPost<Post>({ query, children, ...bar }: Props<Post>): ReactNode {
  if (query.data !== undefined && refusalOf(query.error)?.status !== 404) return children(query.data);
  return (
    <Screen {...bar}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
