import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTints } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';
import { Icon, type IconName } from './Icon';

const GLYPH = { small: 16, medium: 20, large: 30 };

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof GLYPH;
}

/** An icon in a rounded square, tinted with its own colour. */
export function IconTile({ icon, tone = 'red', size = 'medium' }: Props): ReactNode {
  return (
    <View style={[styles.tile, styles[size], useTints()[tone]]}>
      <Icon name={icon} size={GLYPH[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 34, height: 34, borderRadius: 10 },
  medium: { width: 42, height: 42, borderRadius: 12 },
  large: { width: 68, height: 68, borderRadius: 22 },
});
