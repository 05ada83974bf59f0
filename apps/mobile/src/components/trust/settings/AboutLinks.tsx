import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';

export function AboutLinks(): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <LinkRow
          icon="document-text-outline"
          label={t('legal.terms')}
          onPress={() => router.push('/legal/terms')}
        />
        <LinkRow
          icon="eye-off-outline"
          label={t('legal.privacy')}
          onPress={() => router.push('/legal/privacy')}
        />
        <LinkRow
          icon="help-buoy-outline"
          label={t('legal.support')}
          onPress={() => router.push('/legal/support')}
        />
      </RowGroup>
    </Section>
  );
}
