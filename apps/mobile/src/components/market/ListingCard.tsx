import type { ListingSummary } from '@community/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/photos/Photo';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Tag } from '@/components/ui/Tag';
import { relativeText } from '@/config/format';
import { CATEGORY_ICONS, offerText, priceText } from './wording';

export function ListingCard({ listing }: { listing: ListingSummary }): ReactNode {
  const { t } = useTranslation('market');
  const { id, title, city, category, photoUrls, createdAt } = listing;
  return (
    <ListCard
      title={title}
      subtitle={`${city} · ${relativeText(createdAt)}`}
      leading={<Photo thumbnail url={photoUrls[0]} icon={CATEGORY_ICONS[category]} size={72} />}
      trailing={<ListingStatus listing={listing} />}
      figure={priceText(t, listing)}
      footer={<Tag label={offerText(t, listing)} />}
      onPress={() => router.push(`/listings/${id}`)}
    />
  );
}

/** Nothing for a listing that is simply for sale. */
export function ListingStatus({ listing: { status, hidden } }: { listing: ListingSummary }): ReactNode {
  const { t } = useTranslation('market');
  if (hidden) return <Pill tone="warning" label={t('status.hidden')} />;
  return status !== 'active' && <Pill tone="neutral" label={t(`status.${status}`)} />;
}
