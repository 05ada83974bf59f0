import { useCallback, useLayoutEffect, useRef } from 'react';

/** A stable function that runs the latest `handler`, so that an effect need not restart for it. */
export function useEvent<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
