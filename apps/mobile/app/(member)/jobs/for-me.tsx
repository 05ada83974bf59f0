import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FitPoints } from '@/components/jobs/FitPoints';
import { JobCard } from '@/components/jobs/JobCard';
import { JobListScreen } from '@/components/jobs/JobListScreen';
import { useJobsForMe } from '@/hooks/jobs/useMatches';

export default function JobsForMeScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const action = { label: t('tab.seeker'), onPress: () => router.navigate('/seeker') };
  return (
    <JobListScreen
      name="forMe"
      list={useJobsForMe()}
      empty={{ icon: 'sparkles-outline', action }}
      renderItem={(job) => (
        <JobCard job={job}>
          <FitPoints fit={job.fit} />
        </JobCard>
      )}
    />
  );
}
