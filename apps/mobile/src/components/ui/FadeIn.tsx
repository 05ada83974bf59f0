import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

/** Fades its content in when it first appears. */
export function FadeIn({ style, ...props }: ViewProps): ReactNode {
  const reduced = useReducedMotion();
  const [fade] = useState(() => ({ opacity: new Animated.Value(reduced ? 1 : 0) }));
  useEffect(() => {
    if (reduced) return fade.opacity.setValue(1);
    const entry = Animated.timing(fade.opacity, {
      toValue: 1,
      duration: 400,
      useNativeDriver: Platform.OS !== 'web',
    });
    entry.start();
    return () => entry.stop();
  }, [fade, reduced]);
  return <Animated.View {...props} style={[style, fade]} />;
}
