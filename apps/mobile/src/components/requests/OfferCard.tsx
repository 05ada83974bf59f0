import { bloodGroupLabel } from '@community/domain/blood';
import type { ReceivedOffer } from '@community/domain/requests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactLine } from '@/components/contact/RevealContact';
import { BlockAction } from '@/components/trust/BlockAction';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { relativeText } from '@/config/format';

/** A donor who said "I can help", as the request's owner sees her. */
export function OfferCard({ offer }: { offer: ReceivedOffer }): ReactNode {
  const { t } = useTranslation('requests');
  const { displayName: name, photoUrl } = offer.donor;
  return (
    <ListCard
      title={name}
      subtitle={relativeText(offer.createdAt)}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      trailing={<Pill tone="success" icon="water" label={bloodGroupLabel(offer.bloodGroup)} />}
      onPress={() => router.push(`/users/${offer.donorId}`)}
      actions={
        <>
          <Column grow>
            {offer.phone ? (
              <ContactLine kind="phone" value={offer.phone} name={name} />
            ) : (
              <Text variant="meta" color="muted">
                {t('board.noNumber')}
              </Text>
            )}
          </Column>
          <BlockAction userId={offer.donorId} name={name} />
        </>
      }
    >
      {!!offer.message && <Text>{offer.message}</Text>}
    </ListCard>
  );
}
