import { MINUTE_MS } from '@community/domain/core';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from './context';
import { refuse } from './errors';
import type { Settings } from './settings';

/** A limit that protects members. It is counted in the database, so it holds across servers and restarts. */
export interface Limit {
  name: string;
  windowMs: number;
  perAccount?: number;
  perAddress?: number;
  /** For a hot path: uses taken from the database at a time and then counted in memory. */
  lease?: number;
}

/** A Fastify request is one. */
export interface Caller {
  viewer: { id: string };
  ip: string;
}

/** What counts as one caller's address. An IPv6 subscriber holds a whole /64. */
export function networkOf(ip: string): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? `${address.parts.slice(0, 4).join('.')}/64` : address.toString();
}

interface Lease {
  left: number;
  resetsAt: number;
}

/** One cache for each server in the process. */
const leasesByServer = new WeakMap<Settings, LRUCache<string, Lease>>();

function leasesOf({ settings }: Context): LRUCache<string, Lease> {
  const leases = leasesByServer.get(settings) ?? new LRUCache<string, Lease>({ max: 20_000 });
  leasesByServer.set(settings, leases);
  return leases;
}

async function takeLease(
  ctx: Context,
  counter: string,
  { windowMs, lease = 1 }: Limit,
  max: number,
): Promise<Lease> {
  const lapsed = sql`limit_counters.resets_at <= ${ctx.now()}`;
  const { used, resetsAt } = await ctx.db
    .insertInto('limitCounters')
    .values({ counter, used: lease, resetsAt: ctx.fromNow(windowMs) })
    .onConflict((conflict) =>
      conflict.column('counter').doUpdateSet({
        used: sql`excluded.used + case when ${lapsed} then 0 else limit_counters.used end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else limit_counters.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return { left: Math.min(lease, max - (used - lease)), resetsAt: Date.parse(resetsAt) };
}

async function spendOn(ctx: Context, limit: Limit, subject: string, max: number): Promise<void> {
  const counter = `${limit.name}:${subject}`;
  const now = ctx.clock.now().getTime();
  const held = leasesOf(ctx).get(counter);
  const usable = held && held.left >= 1 && held.resetsAt > now;
  const lease = usable
    ? held
    : await takeLease(ctx, counter, limit, Math.ceil(max * ctx.settings.limitScale));
  if (lease.left < 1) {
    throw refuse(429, 'rateLimited', 'common.rateLimited', {
      minutes: Math.ceil((lease.resetsAt - now) / MINUTE_MS),
    });
  }
  lease.left -= 1;
  if (limit.lease) leasesOf(ctx).set(counter, lease);
}

/** Counts one use, or refuses with a 429. In a transaction that then fails, the use is given back. */
export async function spend(ctx: Context, limit: Limit, caller: Caller): Promise<void> {
  if (limit.perAccount) await spendOn(ctx, limit, caller.viewer.id, limit.perAccount);
  if (limit.perAddress) await spendOn(ctx, limit, networkOf(caller.ip), limit.perAddress);
}
