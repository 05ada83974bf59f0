import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';

export function MedicalDisclaimer(): ReactNode {
  const { t } = useTranslation('donor');
  return (
    <Note tone="neutral" icon="medkit-outline">
      <Text variant="meta" color="muted">
        {t('disclaimer.text')}
      </Text>
    </Note>
  );
}
