import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { columnTypes } from './column-types';
import { withPreparedStatements } from './prepared';
import type { Db, Tables } from './tables';

export interface DatabaseLog {
  warn(details: object, message: string): void;
}

/** One driver serves both engines, so parameters, results and errors are the same on each. */
export function connect(config: pg.PoolConfig, log?: DatabaseLog): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({ ...config, types: columnTypes });
  // Without these listeners a dropped connection would end the process. A query in flight gets the error itself.
  pool.on('error', (error) => log?.warn({ reason: error.message }, 'Lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  const isEmbedded = config.stream !== undefined;
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool, isEmbedded) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
