import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/session/useMe';

export function PrivacyRows(): ReactNode {
  const { t } = useTranslation('donor');
  const { phoneVisible, contactPhone } = useMe();
  return (
    <Section title={t('status.privacy')}>
      <RowGroup>
        <LinkRow icon="create-outline" label={t('edit.title')} onPress={() => router.push('/donor/edit')} />
        <LinkRow
          icon="eye-outline"
          tone="info"
          label={t('preview.title')}
          onPress={() => router.push('/donor/preview')}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          tone="success"
          label={t('views.title')}
          detail={t(phoneVisible && contactPhone ? 'views.shown' : 'views.hidden')}
          onPress={() => router.push('/donor/seen')}
        />
      </RowGroup>
    </Section>
  );
}
