import { createHash } from 'node:crypto';
import type { CompiledQuery, PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Db } from './tables';

/** Each connection keeps a plan for every name, so further texts run unnamed. */
const MAX_STATEMENTS = 500;
const hotNames = new Map<string, string>();
const saveNames = new Map<string, string>();

function nameIn(names: Map<string, string>, text: string): string | undefined {
  if (!names.has(text) && names.size < MAX_STATEMENTS)
    names.set(text, createHash('sha1').update(text).digest('base64url'));
  return names.get(text);
}

/**
 * Runs a hot query as a named statement, which each connection parses once. `db` may be a transaction.
 * Rows keep the column names of the SQL, without the camel-case pass.
 */
export async function runPrepared<Row>(
  db: Db,
  query: Pick<CompiledQuery, 'sql' | 'parameters'>,
): Promise<Row[]> {
  nameIn(hotNames, query.sql);
  const { rows } = await db
    .getExecutor()
    .provideConnection((connection) => connection.executeQuery<Row>(query as CompiledQuery));
  return rows;
}

/**
 * Kysely's view of a pool, which sends the statements known to `runPrepared` by name. With `preparesSaves`, so
 * go all those in a transaction. That suits only a database that no other process migrates, since a named
 * statement fails once its result's columns change.
 */
export function withPreparedStatements(pool: pg.Pool, preparesSaves: boolean): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      let isSaving = false;
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> => {
        isSaving ||= preparesSaves && text === 'begin';
        const name = isSaving && values.length > 0 ? nameIn(saveNames, text) : undefined;
        return client.query({ name: name ?? hotNames.get(text), text, values });
      };
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}
