import { obstacleToGiving, type RequestDetail } from '@community/domain/requests';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { ruleText } from '@/config/rule-text';
import { useMyDonor } from '@/hooks/donor/useMyDonor';
import { openLink } from '@/platform/open-link';
import { OfferSheet } from './OfferSheet';
import { shareNeed } from './wording';

/** A visitor's one next step on an open request: call, offer, or whatever she can do instead. */
export function HelpBar({ need }: { need: RequestDetail }): ReactNode {
  const { t } = useTranslation('requests');
  const { data: donor } = useMyDonor();
  const [offering, setOffering] = useState(false);
  if (need.contactPhone) {
    const call = (): void => void openLink(`tel:${need.contactPhone}`);
    return <Button icon="call" label={t('help.call')} onPress={call} />;
  }
  // Until her record has loaded, the server is the judge.
  const obstacle = donor !== undefined && obstacleToGiving(donor, need.bloodGroup);
  if (!obstacle) {
    return (
      <>
        <Button icon="heart" label={t('help.action')} onPress={() => setOffering(true)} />
        {offering && <OfferSheet need={need} onClose={() => setOffering(false)} />}
      </>
    );
  }
  const register = { label: t('help.register'), onPress: () => router.push('/donor/register') };
  const resume = { label: t('help.status'), onPress: () => router.push('/donor') };
  const passOn = { label: t('share.action'), onPress: () => shareNeed(need, false) };
  const step = { notDonor: register, paused: resume, off: resume, resting: passOn, incompatible: passOn }[
    obstacle
  ];
  return (
    <>
      <Text center color="muted">
        {ruleText(`requests.${obstacle}`)}
      </Text>
      <Button {...step} />
    </>
  );
}
