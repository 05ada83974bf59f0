import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InterestCard } from '@/components/jobs/InterestCard';
import { PagedList } from '@/components/list/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useInterests } from '@/hooks/jobs/useInterests';

export default function InterestsScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const browse = { label: t('filters.show'), onPress: () => router.dismissTo('/jobs') };
  return (
    <Screen title={t('interests.title')} back="/jobs" scroll={false}>
      <PagedList
        list={useInterests()}
        renderItem={(job) => <InterestCard job={job} />}
        empty={
          <Empty
            icon="bookmark-outline"
            title={t('interests.none')}
            message={t('interests.noneDetail')}
            action={browse}
          />
        }
      />
    </Screen>
  );
}
