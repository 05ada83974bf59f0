import { createHash } from 'node:crypto';
import type { CompiledQuery, PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Db } from './tables';

/** Each connection keeps a plan for every name, so further texts run unnamed. */
const MAX_STATEMENTS = 500;
const statementNames = new Map<string, string>();

/**
 * Runs a hot query as a named statement, which each connection parses once. `db` may be a transaction.
 * Rows keep the column names of the SQL, without the camel-case pass.
 */
export async function runPrepared<Row>(
  db: Db,
  query: Pick<CompiledQuery, 'sql' | 'parameters'>,
): Promise<Row[]> {
  if (!statementNames.has(query.sql) && statementNames.size < MAX_STATEMENTS) {
    statementNames.set(query.sql, createHash('sha1').update(query.sql).digest('base64url'));
  }
  const { rows } = await db
    .getExecutor()
    .provideConnection((connection) => connection.executeQuery<Row>(query as CompiledQuery));
  return rows;
}

/** Kysely's view of a pool, which sends the statements known to `runPrepared` by name. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: statementNames.get(text), text, values });
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}
