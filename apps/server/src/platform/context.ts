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
  /** Runs the work in one transaction, or in the current one. Use only `tx` inside. */
  transaction<T>(work: (tx: Context) => Promise<T>): Promise<T>;
  /** Holds an effect until the transaction has committed; outside one, runs it now. */
  afterCommit(effect: () => void): void;
}

export function createContext(db: Db, services: Services): Context {
  const ctx: Context = {
    ...services,
    db,
    now: () => services.clock.now().toISOString(),
    afterCommit: (effect) => effect(),
    async transaction(work) {
      const effects: (() => void)[] = [];
      const result = await db.transaction().execute((trx) => {
        const tx: Context = {
          ...ctx,
          db: trx,
          transaction: (inner) => inner(tx),
          afterCommit: (effect) => effects.push(effect),
        };
        return work(tx);
      });
      effects.forEach((effect) => effect());
      return result;
    },
  };
  return ctx;
}
