import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFills } from '@/theme/makeStyles';
import { radius } from '@/theme/tokens';
import { Tag, type TagProps } from './Tag';

/** A status, with a dot or an icon. */
export function Pill({ tone = 'neutral', ...props }: TagProps): ReactNode {
  return (
    <Tag {...props} tone={tone} style={styles.pill}>
      <View style={[styles.dot, useFills()[tone]]} />
    </Tag>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingHorizontal: 9 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
