import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingForm } from '@/components/market/ListingForm';
import { EditPost } from '@/components/posts/EditPost';
import { isWholeListing, useListing } from '@/hooks/market/useListings';

export default function EditListing(): ReactNode {
  const { t } = useTranslation('market');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditPost query={useListing(id)} isWhole={isWholeListing} title={t('form.edit')} back={`/listings/${id}`}>
      {(listing) => <ListingForm listing={listing} />}
    </EditPost>
  );
}
