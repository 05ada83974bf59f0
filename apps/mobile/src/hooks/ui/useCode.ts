import { useEffect, useState } from 'react';

import { useOnline } from '@/hooks/session/useOnline';

const RETRY_MS = 5000;

interface Code<T> {
  code?: T;
  failed?: boolean;
  retry: () => void;
}

/** Code that a browser fetches apart from the first download. Unlike `lazy`, it tries again after a failure. */
export function useCode<T>(load: () => Promise<T>, known?: T): Code<T> {
  const [state, setState] = useState<{ code?: T; failed?: boolean }>({ code: known });
  const [tries, setTries] = useState(0);
  const online = useOnline();
  const loaded = state.code !== undefined;
  useEffect(() => {
    if (loaded) return;
    load().then(
      (code) => setState({ code }),
      () => setState((known) => ({ ...known, failed: true })),
    );
  }, [load, loaded, online, tries]);
  // A weak signal can fail a fetch without the device ever going offline.
  useEffect(() => {
    if (!state.failed || loaded) return;
    const timer = setTimeout(() => setTries((count) => count + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [state, loaded]);
  const retry = (): void => {
    setState({});
    setTries(tries + 1);
  };
  return { ...state, retry };
}
