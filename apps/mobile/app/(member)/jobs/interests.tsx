import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InterestCard } from '@/components/jobs/InterestCard';
import { JobListScreen } from '@/components/jobs/JobListScreen';
import { useInterests } from '@/hooks/jobs/useInterests';

export default function InterestsScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const action = { label: t('filters.show'), onPress: () => router.dismissTo('/jobs') };
  return (
    <JobListScreen
      name="interests"
      list={useInterests()}
      renderItem={(job) => <InterestCard job={job} />}
      empty={{ icon: 'bookmark-outline', action }}
    />
  );
}
