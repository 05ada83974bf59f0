import type { ListingSummary } from '@community/domain/listings';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteListing, useListingStatus } from '@/hooks/market/useListings';

export function EditAndDelete({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('market');
  const [asking, setAsking] = useState(false);
  const deletion = useDeleteListing(id);
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('form.edit')}
        onPress={() => router.push(`/listings/${id}/edit`)}
      />
      <IconButton icon="trash-outline" label={t('delete')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="trash-outline"
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('delete')}
        loading={deletion.running}
        onConfirm={() => deletion.run()}
      />
    </>
  );
}

export function SoldButton({ listing: { id, status } }: { listing: ListingSummary }): ReactNode {
  const { t } = useTranslation('market');
  const change = useListingStatus(id);
  const forSale = status === 'active';
  return (
    <Button
      variant={forSale ? 'success' : 'secondary'}
      icon={forSale ? 'checkmark-circle-outline' : 'refresh-outline'}
      label={t(forSale ? 'markSold' : 'relist')}
      loading={change.running}
      onPress={() => change.run(forSale ? 'sold' : 'active')}
    />
  );
}
