import type { OwnDonor } from '@community/domain/donors';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useMyDonor } from '@/hooks/donor/useMyDonor';

interface Props {
  title: string;
  /** The whole screen, for a donor. */
  children: (donor: OwnDonor) => ReactNode;
  /** Replaces the invitation to register. */
  otherwise?: ReactNode;
}

/** A screen that needs her donor record: loading, a failure, or for a non-donor a way to register. */
export function ForDonors({ title, children, otherwise }: Props): ReactNode {
  const { t } = useTranslation('donor');
  const query = useMyDonor();
  if (query.data) return children(query.data);
  if (query.data === null && otherwise) return otherwise;
  const register = { label: t('become.title'), onPress: () => router.replace('/donor/register') };
  return (
    <Screen title={title} back="/blood">
      <QueryState query={query}>
        {() => (
          <Empty
            icon="heart-outline"
            title={t('become.none')}
            message={t('become.detail')}
            action={register}
          />
        )}
      </QueryState>
    </Screen>
  );
}
