import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplyButton } from '@/components/jobs/ApplyButton';
import { JobFacts } from '@/components/jobs/JobFacts';
import { PosterActions } from '@/components/jobs/PosterActions';
import { ReportAction } from '@/components/trust/ReportAction';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { refusalOf } from '@/hooks/form/refusal';
import { useJob } from '@/hooks/jobs/useJobs';
import { useMe } from '@/hooks/session/useMe';

export default function JobScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJob(id);
  const isMine = query.data?.ownerId === useMe().id;
  const offered = isMine || refusalOf(query.error)?.status === 404 ? undefined : query.data;
  return (
    <Screen
      title={t('detail.title')}
      back="/jobs"
      actions={offered && <ReportAction targetType="job" targetId={id} />}
      footer={offered?.status === 'open' ? <ApplyButton job={offered} /> : undefined}
    >
      <QueryState query={query}>
        {(job) => <JobFacts job={job}>{isMine && <PosterActions job={job} />}</JobFacts>}
      </QueryState>
    </Screen>
  );
}
