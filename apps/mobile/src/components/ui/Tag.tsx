import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTints } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';
import { radius } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

interface Props extends TagProps {
  style?: StyleProp<ViewStyle>;
  /** Shown before the label when there is no icon. */
  children?: ReactNode;
}

/** A small fact that cannot be pressed. */
export function Tag({ label, tone = 'neutral', icon, style, children }: Props): ReactNode {
  return (
    <View style={styles.fit}>
      <View style={[styles.tag, useTints()[tone], style]}>
        {icon ? <Icon name={icon} size={12} color={tone} /> : children}
        <Text variant="tag" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag as wide as its text in a column, and centred in a row.
  fit: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
