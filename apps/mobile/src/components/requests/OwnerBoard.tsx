import type { RequestDetail } from '@community/domain/requests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { WideButton } from '@/components/ui/WideButton';
import { useOffers } from '@/hooks/requests/useNeed';
import { InlineList } from './InlineList';
import { OfferCard } from './OfferCard';
import { shareNeed } from './wording';

/** The owner's side of a request. Offers come first once there are any; until then, the way to reach more people. */
export function OwnerBoard({ need }: { need: RequestDetail }): ReactNode {
  const { t } = useTranslation('requests');
  const { alerted = 0, seen = 0 } = need.reach ?? {};
  return (
    <>
      <StatRow
        stats={[
          { icon: 'notifications-outline', value: alerted, label: t('board.alerted'), tone: 'warning' },
          { icon: 'eye-outline', value: seen, label: t('board.seen'), tone: 'info' },
          { icon: 'heart-outline', value: need.offerCount, label: t('board.offered'), tone: 'success' },
        ]}
      />
      {need.offerCount > 0 && <Offers id={need.id} />}
      {need.status === 'expired' && (
        <Button icon="refresh" label={t('board.again')} onPress={() => postAgain(need)} />
      )}
      {need.status === 'open' && (
        <>
          <Note tone="warning">{t(alerted > 0 ? 'board.onlyOpenApps' : 'board.nobodyAlerted')}</Note>
          <WideButton
            variant={need.offerCount < need.units ? 'primary' : 'secondary'}
            icon="share-social-outline"
            label={t('share.action')}
            detail={t('share.detail')}
            onPress={() => shareNeed(need, true)}
          />
        </>
      )}
    </>
  );
}

/** Opens the form for a new request, filled in from an expired one. */
function postAgain({ bloodGroup, units, place, city, country, geo }: RequestDetail): void {
  router.push({ pathname: '/requests/new', params: { bloodGroup, units, place, city, country, ...geo } });
}

function Offers({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('requests');
  return (
    <Section title={t('board.offers')}>
      <InlineList
        list={useOffers(id)}
        renderItem={(offer) => <OfferCard offer={offer} />}
        empty={<Text color="muted">{t('board.noOffers')}</Text>}
      />
    </Section>
  );
}
