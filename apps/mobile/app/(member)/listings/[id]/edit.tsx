import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingForm } from '@/components/market/ListingForm';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useListing } from '@/hooks/market/useListings';
import { useMe } from '@/hooks/session/useMe';

export default function EditListing(): ReactNode {
  const { t } = useTranslation('market');
  const query = useListing(useLocalSearchParams<{ id: string }>().id);
  const me = useMe();
  const listing = query.data;
  if (listing?.ownerId === me.id) return <ListingForm listing={listing} />;
  return (
    <Screen title={t('form.edit')} back="/market">
      <QueryState query={query}>{({ id }) => <Redirect href={`/listings/${id}`} />}</QueryState>
    </Screen>
  );
}
