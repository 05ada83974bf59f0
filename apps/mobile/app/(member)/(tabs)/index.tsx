import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicalDisclaimer } from '@/components/donor/MedicalDisclaimer';
import { PagedList } from '@/components/list/PagedList';
import { HomeSections } from '@/components/search/HomeSections';
import { ResultCard } from '@/components/search/ResultCard';
import { SearchControls } from '@/components/search/SearchControls';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useSearch } from '@/hooks/search/useSearch';
import { AdSlot } from '@/platform/AdSlot';

const ADS = { every: 10, render: (): ReactNode => <AdSlot /> };

export default function HomeTab(): ReactNode {
  const { t } = useTranslation('search');
  const queries = useQueryClient();
  const search = useSearch();
  const { active, list, origin, type } = search;
  const endsWithDonors = type === 'donors' && list.more === 'none';
  return (
    <Screen tab scroll={false} header={<TabHeader title={t('title')} />}>
      <PagedList
        list={list}
        header={<SearchControls {...search} />}
        keyOf={(result) => `${result.type}:${result.id}`}
        kindOf={(result) => result.type}
        renderItem={(result) => <ResultCard result={result} origin={origin} />}
        between={ADS}
        empty={<Empty compact icon="search-outline" title={t('none')} />}
        footer={active ? endsWithDonors && <MedicalDisclaimer /> : <HomeSections />}
        onRefresh={() => active || queries.refetchQueries({ type: 'active' })}
      />
    </Screen>
  );
}
