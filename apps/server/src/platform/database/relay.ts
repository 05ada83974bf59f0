import type { Socket } from 'node:net';
import pg from 'pg';

/**
 * The pool as socket.io's adapter should see it. The adapter never hands back a listening connection that
 * it has lost, so each restart of PostgreSQL would cost the pool a place. Here it listens outside the pool.
 * `onListening` runs each time that it has begun to listen.
 */
export function asRelayPool(pool: pg.Pool, onListening: () => void): pg.Pool {
  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(pool.options).on('error', () => undefined);
    await client.connect();
    // An adapter that is closed while this connects never releases it, and it must not hold the process open.
    (client.connection.stream as Socket).unref();
    client.once('drain', onListening);
    return Object.assign(client, { release: () => void client.end() });
  }
  return { query: pool.query.bind(pool), connect } as unknown as pg.Pool;
}
