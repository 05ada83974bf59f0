import { onFailedCall } from '@/api/http';
import { fetchSite } from '@/api/site';
import type { Reporter } from './sentry';
import { watchUnhandled } from './unhandled';

/** A fault in a loop must not use up a member's data. */
const MAX_REPORTS = 50;

let reporter: Promise<Reporter | null> | undefined;
let reports = 0;

async function open(): Promise<Reporter | null> {
  const { sentryDsn } = await fetchSite();
  return sentryDsn ? (await import('./sentry')).openSentry(sentryDsn) : null;
}

/** Sentry is large, so it loads when first needed, and never if the server names no DSN. */
function load(): Promise<Reporter | null> {
  return (reporter ??= open().catch(() => {
    reporter = undefined;
    return null;
  }));
}

function report(send: (loaded: Reporter) => void): void {
  void load().then((loaded) => loaded && (reports += 1) <= MAX_REPORTS && send(loaded));
}

export function reportError(error: unknown): void {
  report((loaded) => loaded.error(error));
}

/** Reports unhandled errors and failed calls from now on. Call it once. */
export function startCrashReports(): void {
  watchUnhandled({ load, reportError });
  onFailedCall((call) => {
    // A 401 is an access token's ordinary end, and /site is the reporter's own call.
    if (call.status !== 401 && call.path !== '/site') report((loaded) => loaded.failedCall(call));
  });
}
