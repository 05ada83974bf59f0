import type { CallList, CallMark, MarkedDonor } from '@community/domain/finder';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { clearCallList, getCallList, saveCallMark } from '@/api/finder';
import { useAction, type ActionState } from '@/hooks/form/useAction';

const KEY = ['callMarks'];
/** Every card reads the list, and a card that scrolls into view should not fetch it again. */
const CALL_LIST = { queryKey: KEY, queryFn: getCallList, staleTime: 60_000 };

export type Markable = Omit<MarkedDonor, 'mark' | 'markedAt'>;

export function useCallList(): UseQueryResult<CallList> {
  return useQuery(CALL_LIST);
}

export function useClearCallList(onDone: () => void): ActionState {
  const queries = useQueryClient();
  return useAction({
    perform: clearCallList,
    onDone: () => {
      queries.setQueryData<CallList>(KEY, { items: [] });
      onDone();
    },
  });
}

export interface CallMarkState {
  marked: MarkedDonor | undefined;
  /** Null removes the mark. */
  setMark: (mark: CallMark | null) => void;
  /** For a tap on Call: marks her as rung, unless she has a mark already. */
  noteCall: () => void;
}

/** The searcher's private mark on one donor. */
export function useCallMark({ id, displayName, photoUrl, bloodGroup, hasPhone }: Markable): CallMarkState {
  const queries = useQueryClient();
  const { data: marked } = useQuery({
    ...CALL_LIST,
    select: ({ items }) => items.find((item) => item.id === id),
  });
  const { run: setMark } = useAction({
    perform: (mark: CallMark | null) => saveCallMark(id, mark),
    onDone: (_, mark) => {
      const markedAt = new Date().toISOString();
      const saved = mark ? [{ id, displayName, photoUrl, bloodGroup, hasPhone, mark, markedAt }] : [];
      const list = queries.setQueryData<CallList>(
        KEY,
        (old) => old && { items: [...saved, ...old.items.filter((item) => item.id !== id)] },
      );
      if (!list) void queries.invalidateQueries({ queryKey: KEY });
    },
  });
  return { marked, setMark, noteCall: () => void (marked ?? setMark('rang')) };
}
