import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { Context } from '../context';
import type { Api } from './api';
import { webOrigins } from './origins';

/** Security headers, for the API and the web build. */
export async function addGuards(app: Api, ctx: Context): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: false,
    // The sign-in window hands its code to the window that opened it.
    crossOriginOpenerPolicy: false,
    // Photos are shown by a web app on another origin during development.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  if (ctx.settings.authRedirects.length > 0) {
    await app.register(cors, {
      origin: (origin, answer) => answer(null, origin !== undefined && webOrigins(ctx).includes(origin)),
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['x-request-id', 'retry-after'],
    });
  }
}
