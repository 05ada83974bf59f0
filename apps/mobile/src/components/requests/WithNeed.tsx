import type { RequestDetail } from '@community/domain/requests';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { refusalOf } from '@/hooks/form/refusal';
import { useNeed } from '@/hooks/requests/useNeed';

/** Loads the request named in the address, and gives it to a whole screen. */
export function WithNeed({ children }: { children: (need: RequestDetail) => ReactNode }): ReactNode {
  const { t } = useTranslation('requests');
  const query = useNeed(useLocalSearchParams<{ id: string }>().id);
  if (query.data && refusalOf(query.error)?.status !== 404) return children(query.data);
  return (
    <Screen title={t('detail.title')} back="/blood">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
