import type { Context } from '#platform/context';

declare module '#platform/realtime' {
  interface Signals {
    /** The id of a job that was saved or deleted. */
    jobChanged: string;
  }
}

/** Tells every server that what it holds of this job is stale. */
export const announce = (tx: Context, id: string): void =>
  tx.afterCommit(() => tx.realtime.signal('jobChanged', id));
