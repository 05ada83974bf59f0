import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplyButton } from '@/components/jobs/ApplyButton';
import { JobFacts } from '@/components/jobs/JobFacts';
import { DeleteJobAction, PosterActions } from '@/components/jobs/PosterActions';
import { WithPost } from '@/components/posts/WithPost';
import { ReportAction } from '@/components/trust/ReportAction';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useJob } from '@/hooks/jobs/useJobs';
import { useMe } from '@/hooks/session/useMe';

export default function JobScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJob(id);
  const isMine = query.data?.ownerId === useMe().id;
  const bar = { title: t('detail.title'), back: '/jobs' } as const;
  return (
    <WithPost {...bar} query={query}>
      {(job) => (
        <Screen
          {...bar}
          actions={isMine ? <DeleteJobAction job={job} /> : <ReportAction targetType="job" targetId={id} />}
          footer={!isMine && job.status === 'open' && <ApplyButton job={job} />}
        >
          <QueryState query={query}>
            {() => <JobFacts job={job}>{isMine && <PosterActions job={job} />}</JobFacts>}
          </QueryState>
        </Screen>
      )}
    </WithPost>
  );
}
