import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { relativeText } from '@/config/format';
import type { KeptListing } from '@/hooks/market/useListings';
import { ListingStatus } from './ListingCard';
import { CATEGORY_ICONS, offerText, priceText } from './wording';

export function ListingFacts({ listing }: { listing: KeptListing }): ReactNode {
  const { t } = useTranslation('market');
  const { title, category, city, description, photoUrls, owner, hidden, createdAt } = listing;
  return (
    <>
      {hidden && <Note tone="warning">{t('hiddenNote')}</Note>}
      {photoUrls.length > 0 && <PhotoCarousel key={photoUrls.join()} urls={photoUrls} />}
      <Column gap="sm">
        <Text variant="heading">{title}</Text>
        <Row wrap spread>
          <Text variant="title" color="red">
            {priceText(t, listing)}
          </Text>
          <ListingStatus listing={listing} />
        </Row>
        <Row wrap>
          <Tag label={offerText(t, listing)} />
          <Tag icon={CATEGORY_ICONS[category]} label={t(`categories.${category}`)} />
          <Tag icon="location-outline" label={city} />
        </Row>
      </Column>
      <Section title={t('form.description')}>
        <Text selectable>{description}</Text>
      </Section>
      <Section title={t('seller')}>
        <ListCard
          title={owner.displayName}
          subtitle={t('listed', { when: relativeText(createdAt) })}
          leading={<Avatar name={owner.displayName} photoUrl={owner.photoUrl} />}
          trailing={<Icon name="chevron-forward" size={16} color="faint" />}
          onPress={() => router.push(`/users/${owner.id}`)}
        />
      </Section>
    </>
  );
}
