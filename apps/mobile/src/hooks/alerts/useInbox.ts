import type { InboxAlert } from '@community/domain/alerts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { fetchAlerts } from '@/api/alerts';
import { type PagedListState, usePagedList } from '@/hooks/list/usePagedList';
import { useOnline } from '@/hooks/session/useOnline';

import { useMarkSeen } from './useUnseen';

/** The most that the server marks in one call. */
const MAX_IDS = 100;

/** The inbox. An alert counts as seen once it is listed, and keeps its "New" mark for this visit. */
export function useInbox(): { list: PagedListState<InboxAlert>; isNew(alert: InboxAlert): boolean } {
  const list = usePagedList<InboxAlert>({ key: ['alerts', 'list'], fetchPage: fetchAlerts });
  const markSeen = useMarkSeen();
  const [marked, setMarked] = useState<ReadonlySet<string>>(new Set());
  const [focused, online] = [useIsFocused(), useOnline()];

  useEffect(() => {
    const ids = list.items.filter(({ id, seenAt }) => !seenAt && !marked.has(id)).map(({ id }) => id);
    if (!focused || !online || ids.length === 0) return;
    const batch = ids.slice(0, MAX_IDS);
    markSeen(batch);
    setMarked(new Set([...marked, ...batch]));
  }, [list.items, marked, focused, online, markSeen]);

  return { list, isNew: ({ id, seenAt }) => !seenAt || marked.has(id) };
}
