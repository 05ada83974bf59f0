import type { UseQueryResult } from '@tanstack/react-query';
import { type Href, Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/session/useMe';
import { WithPost } from './WithPost';

interface Props<Kept, Post extends Kept> {
  query: UseQueryResult<Kept>;
  /** False for the offline copy, which lacks the contact and so cannot fill a form. */
  isWhole: (post: Kept) => post is Post;
  title: string;
  /** The post's own screen. */
  back: Href;
  children: (post: Post) => ReactNode;
}

/** Gives a post's form to its owner, and sends anyone else to the post. */
export function EditPost<Kept extends { ownerId: string }, Post extends Kept>({
  query: { data, error, isPaused, refetch },
  isWhole,
  children,
  ...bar
}: Props<Kept, Post>): ReactNode {
  const me = useMe();
  return (
    <WithPost {...bar} query={{ data: data && isWhole(data) ? data : undefined, error, isPaused, refetch }}>
      {(post) => (post.ownerId === me.id ? children(post) : <Redirect href={bar.back} />)}
    </WithPost>
  );
}
