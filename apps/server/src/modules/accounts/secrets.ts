import { hash, randomBytes } from 'node:crypto';
import type { Context } from '#platform/context';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** How a token or code is stored. They are random and long, so a fast hash is enough. */
export const digest = (secret: string): string => hash('sha256', secret);

/** The stored time that lies `ms` from now. */
export const fromNow = (ctx: Context, ms: number): string =>
  new Date(ctx.clock.now().getTime() + ms).toISOString();
