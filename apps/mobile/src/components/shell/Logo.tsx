import type { ReactNode } from 'react';
import { Image } from 'react-native';

/** The app's mark, as decoration. */
export function Logo({ size }: { size: number }): ReactNode {
  const square = { width: size, height: size };
  return <Image aria-hidden source={require('../../../assets/splash.png')} style={square} />;
}
