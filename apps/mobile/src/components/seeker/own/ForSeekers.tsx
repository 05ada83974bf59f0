import type { OwnSeeker } from '@community/domain/seekers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { WideButton } from '@/components/ui/WideButton';
import { useMySeeker } from '@/hooks/seeker/useMySeeker';

/** A screen that needs her seeker profile: loading, a failure, or the two ways to start one. */
export function ForSeekers({ children }: { children: (seeker: OwnSeeker) => ReactNode }): ReactNode {
  const { t } = useTranslation('seeker');
  const query = useMySeeker();
  if (query.data) return children(query.data);
  return (
    <Screen title={t('title')} back="/jobs">
      <QueryState query={query}>
        {() => (
          <>
            <Empty compact icon="briefcase-outline" title={t('start.none')} message={t('start.promise')} />
            <WideButton
              icon="create-outline"
              label={t('start.create')}
              detail={t('start.createDetail')}
              onPress={() => router.push('/seeker/start')}
            />
            <WideButton
              variant="secondary"
              icon="document-text-outline"
              label={t('start.import')}
              detail={t('start.importDetail')}
              onPress={() => router.push('/seeker/resume')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
