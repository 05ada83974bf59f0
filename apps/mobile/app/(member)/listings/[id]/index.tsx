import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactSeller } from '@/components/market/ContactSeller';
import { ListingFacts } from '@/components/market/ListingFacts';
import { EditAndDelete, SoldButton } from '@/components/market/SellerActions';
import { WithPost } from '@/components/posts/WithPost';
import { ReportAction } from '@/components/trust/ReportAction';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useListing } from '@/hooks/market/useListings';
import { useMe } from '@/hooks/session/useMe';

export default function ListingScreen(): ReactNode {
  const { t } = useTranslation('market');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const mine = query.data?.ownerId === useMe().id;
  const bar = { title: t('listing'), back: '/market' } as const;
  return (
    <WithPost {...bar} query={query}>
      {(listing) => (
        <Screen
          {...bar}
          actions={mine ? <EditAndDelete id={id} /> : <ReportAction targetType="listing" targetId={id} />}
          footer={
            mine ? (
              <SoldButton listing={listing} />
            ) : (
              listing.status === 'active' && <ContactSeller listing={listing} />
            )
          }
        >
          <QueryState query={query}>{() => <ListingFacts listing={listing} />}</QueryState>
        </Screen>
      )}
    </WithPost>
  );
}
