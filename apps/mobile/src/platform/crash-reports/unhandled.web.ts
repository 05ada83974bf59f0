import type { Watcher } from './unhandled';

/** A page outlives its errors, so Sentry is downloaded only after the first. */
export function watchUnhandled({ reportError }: Watcher): void {
  window.addEventListener('error', ({ error }) => error && reportError(error));
  window.addEventListener('unhandledrejection', ({ reason }) => reportError(reason));
}
