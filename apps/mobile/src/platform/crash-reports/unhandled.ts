export interface Watcher {
  load(): Promise<unknown>;
  reportError(error: unknown): void;
}

/** A fatal error leaves a phone no time to load Sentry, so it loads now and installs its own handlers. */
export function watchUnhandled({ load }: Watcher): void {
  void load();
}
