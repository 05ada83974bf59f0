import type { JobSummary } from '@community/domain/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

export function JobStatus({ status, hidden }: Pick<JobSummary, 'status' | 'hidden'>): ReactNode {
  const { t } = useTranslation('jobs');
  if (hidden) return <Pill label={t('status.hidden')} tone="warning" />;
  return <Pill label={t(`status.${status}`)} tone={status === 'open' ? 'success' : 'neutral'} />;
}
