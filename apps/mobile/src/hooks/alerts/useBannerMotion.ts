import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

const SHOWN_FOR_MS = 10_000;
const useNativeDriver = Platform.OS !== 'web';

/** Springs a banner in, runs its countdown line down, and calls `onTimeUp` when its time is over. */
export function useBannerMotion(onTimeUp: () => void): { slide: object; countdown: object } {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : -160));
  const [remaining] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const timer = setTimeout(onTimeUp, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [onTimeUp]);

  useEffect(() => {
    if (still) return offset.setValue(0);
    const motion = Animated.parallel([
      Animated.spring(offset, { toValue: 0, damping: 18, stiffness: 180, useNativeDriver }),
      Animated.timing(remaining, {
        toValue: 0,
        duration: SHOWN_FOR_MS,
        easing: Easing.linear,
        useNativeDriver,
      }),
    ]);
    motion.start();
    return () => motion.stop();
  }, [still, offset, remaining]);

  return {
    slide: { transform: [{ translateY: offset }] },
    countdown: { transform: [{ scaleX: remaining }] },
  };
}
