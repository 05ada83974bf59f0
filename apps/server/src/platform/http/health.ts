import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from './api';

const response = { 200: z.object({ status: z.literal('ok') }) };
const config = { access: 'public' } as const;
const ok = { status: 'ok' } as const;

export function serveHealth(api: Api, ctx: Context): void {
  api.get('/health', { config, schema: { summary: 'The process is up', response } }, () => ok);
  api.get('/ready', { config, schema: { summary: 'The database answers', response } }, async () => {
    await sql`select 1`.execute(ctx.db);
    return ok;
  });
}
