import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { Authenticate } from '../viewer';
import { guardAccess } from './access';
import type { Api } from './api';
import { sendError } from './error-handler';
import { addGuards } from './guards';
import { serveHealth } from './health';
import { serveOpenApi } from './openapi';
import { useZodSchemas } from './schemas';
import { serveSite } from './site';

/** Routes that take files state their own. */
const MAX_BODY_BYTES = 256 * 1024;

function labelAndLogCalls(api: Api): void {
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    done();
  });
  api.addHook('onResponse', (request, reply, done) => {
    const call = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    request.log[reply.statusCode < 400 ? 'debug' : 'info'](call, 'Call');
    done();
  });
}

async function serveApi(api: Api, ctx: Context, authenticate: Authenticate): Promise<void> {
  labelAndLogCalls(api);
  guardAccess(api, authenticate);
  api.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await serveOpenApi(api);
  serveHealth(api, ctx);
  serveSite(api, ctx);
  // A scope for each module, so that its parsers and hooks stay its own.
  for (const feature of ctx.features) await api.register(async (scope) => feature.routes?.(scope, ctx));
}

export async function createHttp(ctx: Context, authenticate: Authenticate): Promise<Api> {
  const { trustedProxies } = ctx.settings;
  const app: Api = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: sendError,
  });
  useZodSchemas(app);
  app.setErrorHandler(sendError);
  await addGuards(app, ctx);
  await app.register((api) => serveApi(api, ctx, authenticate), { prefix: '/api' });
  return app;
}
