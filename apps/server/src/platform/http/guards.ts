import helmet from '@fastify/helmet';
import type { Context } from '../context';
import type { Api } from './api';

/** Security headers, for the API and the web build. */
export async function addGuards(app: Api, _ctx: Context): Promise<void> {
  await app.register(helmet, { contentSecurityPolicy: false });
}
