import type { JobSummary } from '@community/domain/jobs';
import { useTranslation } from 'react-i18next';
import { changeJob, deleteJob } from '@/api/jobs';
import { useAction, type ActionState } from '@/hooks/form/useAction';
import { goBack } from '@/platform/go-back';

export function usePosterActions({ id, status }: JobSummary): { toggle: ActionState; remove: ActionState } {
  const { t } = useTranslation('jobs');
  const isOpen = status === 'open';
  return {
    toggle: useAction({
      perform: () => changeJob(id, { status: isOpen ? 'closed' : 'open' }),
      invalidate: ['jobs'],
      success: t(isOpen ? 'owner.closed' : 'owner.reopened'),
    }),
    remove: useAction({
      perform: () => deleteJob(id),
      invalidate: ['jobs'],
      success: t('owner.deleted'),
      onDone: () => goBack('/jobs'),
    }),
  };
}
