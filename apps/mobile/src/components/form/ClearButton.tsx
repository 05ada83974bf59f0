import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

/** Empties the optional field with this label. */
export function ClearButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton plain icon="close-circle" label={t('clearItem', { name: label })} onPress={onPress} />;
}
