import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DonorCityOffer } from '@/components/donor/DonorCityOffer';
import { Background } from '@/components/profile/Background';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { ShareProfile } from '@/components/profile/ShareProfile';
import { Button } from '@/components/ui/Button';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { useMyDonor } from '@/hooks/donor/useMyDonor';
import { useMe } from '@/hooks/session/useMe';

export default function OwnProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const me = useMe();
  const { data: donor } = useMyDonor();
  return (
    <Screen title={t('own')} back="/" actions={<ShareProfile id={me.id} name={me.displayName} />}>
      <ProfileHero member={me} bloodGroup={donor?.bloodGroup}>
        <Button small icon="create-outline" label={t('edit')} onPress={() => router.push('/profile/edit')} />
      </ProfileHero>
      <DonorCityOffer />
      <RowGroup>
        <LinkRow
          icon="water-outline"
          tone="red"
          label={t(donor === null ? 'links.becomeDonor' : 'links.donor')}
          onPress={() => router.push(donor === null ? '/donor/register' : '/donor')}
        />
        <LinkRow
          icon="briefcase-outline"
          tone="info"
          label={t('links.seeker')}
          onPress={() => router.push('/seeker')}
        />
        <LinkRow
          icon="eye-outline"
          tone="warning"
          label={t('links.seen')}
          onPress={() => router.push('/donor/seen')}
        />
        <LinkRow
          icon="settings-outline"
          tone="neutral"
          label={t('links.settings')}
          onPress={() => router.push('/settings')}
        />
      </RowGroup>
      <Background education={me.education} work={me.work} />
    </Screen>
  );
}
