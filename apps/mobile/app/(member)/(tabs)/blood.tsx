import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DonorStatusCard } from '@/components/donor/DonorStatusCard';
import { MedicalDisclaimer } from '@/components/donor/MedicalDisclaimer';
import { PagedList } from '@/components/list/PagedList';
import { NeedCard } from '@/components/requests/NeedCard';
import { NeedFilters } from '@/components/requests/NeedFilters';
import { NoNeeds } from '@/components/requests/NoNeeds';
import { TabHeader } from '@/components/shell/TabHeader';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useMyDonor } from '@/hooks/donor/useMyDonor';
import { useNeedBrowser } from '@/hooks/requests/useNeedBrowser';

export default function BloodTab(): ReactNode {
  const { t } = useTranslation('requests');
  const browser = useNeedBrowser();
  const donor = useMyDonor();
  const { view, town, bloodGroup, list, choose } = browser;
  const narrowed = view === 'open' && !!(town || bloodGroup);
  const widen = (): void => choose({ town: null, bloodGroup: undefined });
  return (
    <Screen tab header={<TabHeader title={t('title')} />} scroll={false}>
      <PagedList
        list={list}
        onRefresh={donor.refetch}
        header={
          <>
            <MedicalDisclaimer />
            <Row wrap>
              <Button grow label={t('find')} onPress={() => router.push('/donors')} />
              <Button grow variant="tinted" label={t('post')} onPress={() => router.push('/requests/new')} />
            </Row>
            <DonorStatusCard />
            <NeedFilters {...browser} />
          </>
        }
        renderItem={(request) => <NeedCard request={request} origin={donor.data?.geo} />}
        empty={<NoNeeds view={view} onWiden={narrowed ? widen : undefined} />}
      />
    </Screen>
  );
}
