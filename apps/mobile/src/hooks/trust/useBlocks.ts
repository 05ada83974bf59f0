import type { MemberSummary } from '@community/domain/members';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockMember, listBlocked, unblockMember } from '@/api/trust';
import { type ActionState, useAction } from '@/hooks/form/useAction';
import { type PagedListState, usePagedList } from '@/hooks/list/usePagedList';

export function useBlockedList(): PagedListState<MemberSummary> {
  return usePagedList({ key: ['blocks'], fetchPage: listBlocked });
}

/** A block changes nearly every list, so each of these refreshes them all. */
export function useBlock(userId: string, onBlocked: () => void): ActionState {
  const { t } = useTranslation('trust');
  const queries = useQueryClient();
  return useAction({
    perform: () => blockMember(userId),
    success: t('block.done'),
    inline: true,
    onDone: () => {
      onBlocked();
      void queries.invalidateQueries();
    },
  });
}

export function useUnblock(userId: string): ActionState {
  const { t } = useTranslation('trust');
  const queries = useQueryClient();
  return useAction({
    perform: () => unblockMember(userId),
    success: t('block.undone'),
    onDone: () => void queries.invalidateQueries(),
  });
}
