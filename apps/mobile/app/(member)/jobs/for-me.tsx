import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FitPoints } from '@/components/jobs/FitPoints';
import { JobCard } from '@/components/jobs/JobCard';
import { PagedList } from '@/components/list/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useJobsForMe } from '@/hooks/jobs/useMatches';

export default function JobsForMeScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const profile = { label: t('tab.seeker'), onPress: () => router.navigate('/seeker') };
  return (
    <Screen title={t('forMe.title')} back="/jobs" scroll={false}>
      <PagedList
        list={useJobsForMe()}
        renderItem={(job) => (
          <JobCard job={job}>
            <FitPoints fit={job.fit} />
          </JobCard>
        )}
        empty={
          <Empty
            icon="sparkles-outline"
            title={t('forMe.none')}
            message={t('forMe.noneDetail')}
            action={profile}
          />
        }
      />
    </Screen>
  );
}
