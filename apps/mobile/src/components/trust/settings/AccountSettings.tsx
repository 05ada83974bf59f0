import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup, ValueRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/session/useMe';
import { useAccount } from '@/hooks/trust/useAccount';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation('trust');
  const { moderator } = useMe();
  const account = useAccount().data;
  const count = account?.recoveryCodesLeft;
  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        {!!account?.username && (
          <ValueRow icon="person-outline" label={t('settings.username')} value={account.username} />
        )}
        <LinkRow
          icon="lock-closed-outline"
          label={t('password.title')}
          onPress={() => router.push('/settings/password')}
        />
        <LinkRow
          icon="key-outline"
          label={t('recovery.title')}
          detail={account && (count ? t('recovery.left', { count }) : t('recovery.none'))}
          onPress={() => router.push('/settings/recovery')}
        />
        {moderator && (
          <LinkRow
            icon="shield-checkmark-outline"
            tone="warning"
            label={t('moderation.title')}
            onPress={() => router.push('/moderation')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
