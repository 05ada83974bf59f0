import { MINUTE_MS } from '@community/domain/core';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { refuse } from '../errors';
import { networkOf } from '../limits';
import type { Settings } from '../settings';
import type { Api } from './api';
import { webOrigins } from './origins';

/** Calls a minute to any route. They guard the server, so each server counts its own, in memory. */
const PER_ACCOUNT = 3000;
const PER_ADDRESS = 30_000;
const CALLERS_COUNTED = 50_000;

type Check = (request: FastifyRequest) => Promise<void>;

function contentPolicy({ publicUrl, sentryDsn }: Settings): string {
  // Older Safari does not take 'self' to cover a WebSocket.
  const peers = [publicUrl?.replace(/^http/, 'ws'), sentryDsn && new URL(sentryDsn).origin].filter(Boolean);
  return [
    "default-src 'self'",
    // react-native-web and the map write their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    // A picked photo or file is a blob until it is sent.
    "img-src 'self' data: blob:",
    ["connect-src 'self' data: blob:", ...peers].join(' '),
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

async function addHeaders(app: Api, { settings }: Context): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: false,
    // The sign-in window hands its code to the window that opened it.
    crossOriginOpenerPolicy: false,
    // In development the web app shows photos from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: settings.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
    xFrameOptions: { action: 'deny' },
  });
  const headers = {
    'content-security-policy': contentPolicy(settings),
    'permissions-policy': 'geolocation=(self), camera=(self), microphone=(), payment=()',
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

/** Lets a web app at one of the operator's listed redirects call the API. */
async function allowListedOrigins(app: Api, ctx: Context): Promise<void> {
  if (ctx.settings.authRedirects.length === 0) return;
  await app.register(cors, {
    origin: (origin, answer) => answer(null, origin !== undefined && webOrigins(ctx).includes(origin)),
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-request-id', 'retry-after'],
  });
}

async function limitRates(app: Api, { settings }: Context): Promise<void> {
  await app.register(rateLimit, { global: false });
  const limiter = (max: number, keyGenerator: (request: FastifyRequest) => string): Check => {
    const options = {
      max: Math.ceil(max * settings.limitScale),
      timeWindow: MINUTE_MS,
      cache: CALLERS_COUNTED,
    };
    const count = app.createRateLimit({ ...options, keyGenerator });
    return async (request) => {
      const use = await count(request);
      if (!use.isAllowed && use.isExceeded)
        throw refuse(429, 'rateLimited', 'common.rateLimited', { minutes: 1 });
    };
  };
  const limitAccount = limiter(PER_ACCOUNT, ({ viewer }) => viewer.id);
  app.addHook(
    'onRequest',
    limiter(PER_ADDRESS, ({ ip }) => networkOf(ip)),
  );
  // By now the caller is known, and her body is still unread.
  app.addHook('preParsing', async (request) => (request.viewer ? limitAccount(request) : undefined));
}

/** Security headers and the general rate limits, for the API and the web build. */
export async function addGuards(app: Api, ctx: Context): Promise<void> {
  await addHeaders(app, ctx);
  await allowListedOrigins(app, ctx);
  await limitRates(app, ctx);
}
