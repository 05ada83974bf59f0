import type { ModerationEntry, ReviewCase, Verdict } from '@community/domain/trust';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { decideCase, listCases, listModerationLog } from '@/api/trust';
import { type ActionState, useAction } from '@/hooks/form/useAction';
import { type PagedListState, usePagedList } from '@/hooks/list/usePagedList';

/** Reported text can hold anyone's private details, so it is not stored on the device. */
const meta = { persist: false };

export function useReviewQueue(): PagedListState<ReviewCase> {
  return usePagedList({ key: ['moderation', 'cases'], fetchPage: listCases, meta });
}

export function useModerationLog(): PagedListState<ModerationEntry> {
  return usePagedList({ key: ['moderation', 'log'], fetchPage: listModerationLog, meta });
}

/** A verdict can change any list. A refusal may mean that another moderator came first. */
export function useVerdict(caseId: string, onDone: () => void): ActionState<Verdict> {
  const { t } = useTranslation('trust');
  const queries = useQueryClient();
  const finish = (): void => {
    onDone();
    void queries.invalidateQueries();
  };
  return useAction({
    perform: (verdict: Verdict) => decideCase(caseId, verdict),
    success: t('moderation.decided'),
    onDone: finish,
    onRefused: finish,
  });
}
