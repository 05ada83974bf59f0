import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactSeller } from '@/components/market/ContactSeller';
import { ListingFacts } from '@/components/market/ListingFacts';
import { EditAndDelete, SoldButton } from '@/components/market/SellerActions';
import { ReportAction } from '@/components/trust/ReportAction';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { refusalOf } from '@/hooks/form/refusal';
import { useListing } from '@/hooks/market/useListings';
import { useMe } from '@/hooks/session/useMe';

export default function ListingScreen(): ReactNode {
  const { t } = useTranslation('market');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const me = useMe();
  const listing = refusalOf(query.error)?.status === 404 ? undefined : query.data;
  const mine = listing?.ownerId === me.id;
  const actions = mine ? (
    <EditAndDelete id={id} />
  ) : (
    listing && <ReportAction targetType="listing" targetId={id} />
  );
  const footer = mine ? (
    <SoldButton listing={listing} />
  ) : (
    listing?.status === 'active' && <ContactSeller listing={listing} />
  );

  return (
    <Screen title={t('listing')} back="/market" actions={actions} footer={footer}>
      <QueryState query={query}>{(loaded) => <ListingFacts listing={loaded} />}</QueryState>
    </Screen>
  );
}
