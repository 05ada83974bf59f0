import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { makeStyles } from '@/theme/makeStyles';

/** Soft red circles that run off the screen's corners. */
export function Backdrop(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={[styles.circle, styles.high]} />
      <View style={[styles.circle, styles.low]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.red },
  high: { top: -130, end: -120, width: 340, height: 340, opacity: 0.09 },
  low: { bottom: -110, start: -120, width: 280, height: 280, opacity: 0.05 },
}));
