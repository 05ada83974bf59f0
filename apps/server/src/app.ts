import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createAuthenticator } from '#modules/accounts';
import { systemClock, type Clock } from '#platform/clock';
import { createContext, type Context } from '#platform/context';
import type { Database } from '#platform/database/open';
import { createHttp } from '#platform/http/create';
import { serveWebBuild } from '#platform/http/web-build';
import { createLog } from '#platform/log';
import { createRealtime } from '#platform/realtime';
import type { Settings } from '#platform/settings';
import { acceptSockets } from '#platform/sockets';
import { scheduleSweeps } from '#platform/sweeps';
import { features } from './features';

export interface ServerOptions {
  settings: Settings;
  /** Open and migrated. The caller closes it. */
  database: Database;
  clock?: Clock;
  log?: Logger;
  /** The folder of the app's web build, if there is one. */
  webDir?: string;
  /** Off where a test runs the sweeps itself. */
  sweeps?: boolean;
}

export interface RunningServer {
  url: string;
  ctx: Context;
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const {
    settings,
    database,
    clock = systemClock,
    log = createLog(settings.logLevel),
    sweeps = true,
  } = options;
  const realtime = createRealtime(database.pool, log);
  const listeningAt = (): string => {
    const { address, port, family } = app.server.address() as AddressInfo;
    const host = family === 'IPv6' ? `[${address}]` : address;
    return `http://${['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : host}:${port}`;
  };
  const publicUrl = (): string => settings.publicUrl ?? listeningAt();
  const ctx = createContext(database.db, { clock, settings, log, realtime, features, publicUrl });

  const authenticate = createAuthenticator(ctx);
  const app = await createHttp(ctx, authenticate);
  if (options.webDir) await serveWebBuild(app, options.webDir);
  acceptSockets(ctx, authenticate);
  realtime.io.attach(app.server);
  // Closing the transport, not the socket, makes clients reconnect by themselves.
  app.addHook('preClose', async () => void realtime.io.engine.close());
  await app.listen({ port: settings.port, host: settings.host });
  const stopSweeps = sweeps ? scheduleSweeps(ctx) : undefined;

  return {
    url: listeningAt(),
    ctx,
    async close() {
      await Promise.all([app.close(), stopSweeps?.()]);
      await realtime.io.close();
    },
  };
}
