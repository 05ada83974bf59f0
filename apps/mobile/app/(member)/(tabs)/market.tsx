import type { ProductCategory } from '@community/domain/listings';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/list/PagedList';
import { CategoryGrid } from '@/components/market/CategoryGrid';
import { ListingCard } from '@/components/market/ListingCard';
import { TabHeader } from '@/components/shell/TabHeader';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Empty } from '@/components/ui/States';
import { useListings } from '@/hooks/market/useListings';

const VIEWS = ['active', 'mine'] as const;

export default function MarketTab(): ReactNode {
  const { t } = useTranslation('market');
  const [view, setView] = useState<(typeof VIEWS)[number]>('active');
  const [chosen, setChosen] = useState<ProductCategory>();
  const category = view === 'active' ? chosen : undefined;
  const list = useListings({ view, category });
  const views = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }));
  const showAll = { label: t('allCategories'), onPress: () => setChosen(undefined) };

  const header = (
    <Column>
      <Row>
        <Column grow>
          <Segments label={t('views.label')} options={views} value={view} onChange={setView} />
        </Column>
        <Button small icon="add" label={t('sell')} onPress={() => router.push('/listings/new')} />
      </Row>
      {view === 'active' && <CategoryGrid value={category} onChange={setChosen} />}
    </Column>
  );
  return (
    <Screen tab scroll={false} header={<TabHeader title={t('title')} />}>
      <PagedList
        list={list}
        header={header}
        renderItem={(listing) => <ListingCard listing={listing} />}
        empty={
          <Empty
            icon="storefront-outline"
            title={t(`empty.${view}`)}
            message={t('empty.message')}
            action={category && showAll}
          />
        }
      />
    </Screen>
  );
}
