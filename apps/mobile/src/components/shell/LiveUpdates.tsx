import { type ReactNode, useEffect } from 'react';

import { AlertBanner } from '@/components/alerts/AlertBanner';
import { useDeviceZone } from '@/hooks/session/useDeviceZone';
import { useLiveLink } from '@/hooks/session/useLiveLink';
import { prefetchScreens } from '@/platform/prefetch';

/** The socket and its banner. They load after sign-in, apart from the first download. */
export default function LiveUpdates(): ReactNode {
  useLiveLink();
  useDeviceZone();
  useEffect(prefetchScreens, []);
  return <AlertBanner />;
}
