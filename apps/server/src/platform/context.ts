import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Db } from './database/tables';
import type { Feature } from './feature';
import type { Realtime } from './realtime';
import type { Settings } from './settings';

interface Services {
  clock: Clock;
  settings: Settings;
  log: Logger;
  realtime: Realtime;
  features: readonly Feature[];
  /** The origin at which members reach this server. */
  publicUrl(): string;
}

export interface Context extends Services {
  db: Db;
  /** The clock's time, as it is stored. */
  now(): string;
  /** The stored time that lies `ms` ahead, or behind if it is negative. */
  fromNow(ms: number): string;
  /** Runs the work in one transaction, or in the current one. Use only `tx` inside. */
  transaction<T>(work: (tx: Context) => Promise<T>): Promise<T>;
  /** Holds work until the transaction's last step, where each key's runs once; outside one, runs it now. */
  beforeCommit(key: string, work: () => Promise<void>): Promise<void>;
  /** Holds an effect until the transaction has committed; outside one, runs it now. */
  afterCommit(effect: () => void): void;
}

export function createContext(db: Db, services: Services): Context {
  const ctx: Context = {
    ...services,
    db,
    now: () => services.clock.now().toISOString(),
    fromNow: (ms) => new Date(services.clock.now().getTime() + ms).toISOString(),
    beforeCommit: (_key, work) => work(),
    afterCommit: (effect) => effect(),
    async transaction(work) {
      const effects: (() => void)[] = [];
      const lastSteps = new Map<string, () => Promise<void>>();
      const result = await db.transaction().execute(async (trx) => {
        const tx: Context = {
          ...ctx,
          db: trx,
          transaction: (inner) => inner(tx),
          beforeCommit: async (key, step) => void lastSteps.set(key, step),
          afterCommit: (effect) => effects.push(effect),
        };
        const outcome = await work(tx);
        for (const step of lastSteps.values()) await step();
        return outcome;
      });
      effects.forEach((effect) => effect());
      return result;
    },
  };
  return ctx;
}
