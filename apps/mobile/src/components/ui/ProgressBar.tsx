import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { makeStyles, useFills } from '@/theme/makeStyles';
import type { Tone } from '@/theme/themes';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'red' }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const filled: ViewStyle = { width: `${percent}%` };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, useFills()[tone], filled]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.raised },
  bar: { height: 6, borderRadius: radius.round },
}));
