import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type Ink, inkColor } from '@/theme/themes';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** An Ionicon. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 18, color = 'muted' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(useTheme(), color)} />;
}
