import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type Ink, inkColor } from '@/theme/themes';
import { useTheme } from '@/theme/useTheme';

export function Spinner({ color = 'red' }: { color?: Ink }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={inkColor(useTheme(), color)} />;
}
