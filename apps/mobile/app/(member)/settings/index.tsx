import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutLinks } from '@/components/trust/settings/AboutLinks';
import { AccountSettings } from '@/components/trust/settings/AccountSettings';
import { DisplaySettings } from '@/components/trust/settings/DisplaySettings';
import { NotificationSettings } from '@/components/trust/settings/NotificationSettings';
import { PrivacySettings } from '@/components/trust/settings/PrivacySettings';
import { SignOutButton } from '@/components/trust/settings/SignOutButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <Screen title={t('settings.title')}>
      <OfflineBanner />
      <NotificationSettings />
      <PrivacySettings />
      <DisplaySettings />
      <AccountSettings />
      <AboutLinks />
      <SignOutButton />
    </Screen>
  );
}
