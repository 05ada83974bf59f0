import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';

import { Logo } from '@/components/shell/Logo';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { makeStyles } from '@/theme/makeStyles';

function makePulse(): { phase: Animated.Value; swell: (peak: number) => object } {
  const phase = new Animated.Value(0);
  const swell = (peak: number): object => ({
    transform: [{ scale: phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, peak, 1] }) }],
  });
  return { phase, swell };
}

/** The app's mark inside two rings that swell like a slow pulse. */
export function PulsingLogo(): ReactNode {
  const styles = useStyles();
  const still = useReducedMotion();
  const [{ phase, swell }] = useState(makePulse);

  useEffect(() => {
    if (still) return;
    const beat = { toValue: 1, duration: 2600, easing: Easing.inOut(Easing.sin) };
    const loop = Animated.loop(Animated.timing(phase, { ...beat, useNativeDriver: Platform.OS !== 'web' }));
    loop.start();
    return () => loop.stop();
  }, [phase, still]);

  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.ring, styles.outer, swell(1.1)]} />
      <Animated.View style={[styles.ring, styles.inner, swell(1.05)]} />
      <Logo size={76} />
    </View>
  );
}

const useStyles = makeStyles(({ tones, radius }) => ({
  frame: { width: 176, height: 176, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.round, borderWidth: 1, borderColor: tones.red.border },
  outer: { width: 164, height: 164 },
  inner: { width: 124, height: 124, backgroundColor: tones.red.tint },
}));
