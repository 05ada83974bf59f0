import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LinkRow, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { useOnline } from '@/hooks/session/useOnline';
import { useDownload, useMemberSwitch } from '@/hooks/trust/useSettings';
import { toast } from '@/platform/toast';

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <Section title={t('settings.privacy')}>
      <RowGroup>
        <LocationSwitch />
        <LinkRow
          icon="ban-outline"
          label={t('block.list')}
          onPress={() => router.push('/settings/blocked')}
        />
        <DownloadRow />
        <LinkRow
          icon="trash-outline"
          tone="red"
          label={t('deletion.title')}
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
    </Section>
  );
}

export function DownloadRow(): ReactNode {
  const { t } = useTranslation('trust');
  const download = useDownload();
  return (
    <LinkRow
      icon="download-outline"
      label={t('settings.download')}
      detail={t(download.running ? 'settings.downloading' : 'settings.downloadDetail')}
      onPress={() => download.run()}
    />
  );
}

/** Turning it off erases her stored points, so it asks first. */
function LocationSwitch(): ReactNode {
  const { t } = useTranslation('trust');
  const [asking, setAsking] = useState(false);
  const location = useMemberSwitch('locationEnabled', (on) => {
    setAsking(false);
    if (on) toast.success(t('settings.locationOn'));
  });
  return (
    <>
      <SwitchRow
        icon="location-outline"
        tone="info"
        label={t('settings.location')}
        detail={t('settings.locationDetail')}
        value={location.value}
        onChange={(on) => (on ? location.set(true) : setAsking(true))}
        disabled={!useOnline()}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('settings.locationOffTitle')}
        message={t('settings.locationOffMessage')}
        confirmLabel={t('settings.locationOff')}
        loading={location.saving}
        onConfirm={() => location.set(false)}
      />
    </>
  );
}
