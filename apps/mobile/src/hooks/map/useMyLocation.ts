import type { GeoPoint } from '@community/domain/core';
import { useEffect, useRef, useState } from 'react';
import { useLocationAccess } from '@/hooks/session/useLocationAccess';

interface MyLocation {
  locating: boolean;
  /** Why the last try gave no point. */
  problem: 'off' | 'denied' | 'notFound' | null;
  locate(): Promise<void>;
  /** Drops a search that is under way, so that a late fix cannot replace a choice made since. */
  cancel(): void;
}

/** "Use my location": asks for the permission, then gives the position, rounded for a home. */
export function useMyLocation(rounded: boolean, onFound: (point: GeoPoint) => void): MyLocation {
  const access = useLocationAccess();
  const [state, setState] = useState<'idle' | 'locating' | 'failed'>('idle');
  const turn = useRef(0);
  // A fix can take seconds, in which the form around the button may change.
  const report = useRef(onFound);
  useEffect(() => {
    report.current = onFound;
  });

  const locate = async (): Promise<void> => {
    const mine = ++turn.current;
    setState('locating');
    const point = await (rounded ? access.locate() : access.locatePlace());
    if (mine !== turn.current) return;
    setState(point ? 'idle' : 'failed');
    if (point) report.current(point);
  };
  const cancel = (): void => {
    turn.current += 1;
    setState('idle');
  };

  const cause = ({ off: 'off', granted: 'notFound', denied: 'denied', undetermined: 'denied' } as const)[
    access.status
  ];
  return { locating: state === 'locating', problem: state === 'failed' ? cause : null, locate, cancel };
}
