import { networkInterfaces } from 'node:os';
import type { Context } from '../context';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

function ownOrigins({ settings, publicUrl }: Context): string[] {
  const url = new URL(publicUrl());
  if (!LOOPBACK.includes(url.hostname)) return [url.origin];
  const everywhere = !settings.publicUrl && ['0.0.0.0', '::'].includes(settings.host);
  const cards = everywhere ? Object.values(networkInterfaces()).flatMap((card) => card ?? []) : [];
  const local = cards.filter(({ family }) => family === 'IPv4').map(({ address }) => address);
  return [...LOOPBACK, ...local].map((host) => new URL(`${url.protocol}//${host}:${url.port}`).origin);
}

/** Where the web app may run: this server under each of its names, and the operator's listed redirects. */
export function webOrigins(ctx: Context): string[] {
  const listed = ctx.settings.authRedirects.filter((redirect) => /^https?:/.test(redirect));
  return [...ownOrigins(ctx), ...listed.map((redirect) => new URL(redirect).origin)];
}
