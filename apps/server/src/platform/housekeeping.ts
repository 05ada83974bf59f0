import { DAY_MS } from '@community/domain/core';
import type { Feature } from './feature';
import { sqlMigration } from './sql-migration';

declare module './database/tables' {
  interface Tables {
    idempotencyKeys: { memberId: string; key: string; bodyHash: string; recordId: string; createdAt: string };
    limitCounters: { counter: string; used: number; resetsAt: string };
    sweepTurns: { id: number; startedAt: string };
  }
}

const IDEMPOTENCY_KEY_LIFE_MS = 30 * DAY_MS;

/** The platform's own tables. */
export const housekeeping: Feature = {
  migrations: {
    '0002-platform': sqlMigration(`
      create table idempotency_keys (
        member_id uuid not null references members on delete cascade,
        key text not null,
        body_hash text not null,
        record_id uuid not null,
        created_at timestamptz not null,
        primary key (member_id, key)
      );
      create index on idempotency_keys (created_at);
      create table limit_counters (counter text primary key, used bigint not null, resets_at timestamptz not null);
      create table sweep_turns (id integer primary key, started_at timestamptz not null);
      create table socket_io_attachments (
        id bigserial primary key,
        created_at timestamptz default now(),
        payload bytea
      );
    `),
  },
  async sweep(ctx) {
    const oldest = new Date(ctx.clock.now().getTime() - IDEMPOTENCY_KEY_LIFE_MS).toISOString();
    await ctx.db.deleteFrom('idempotencyKeys').where('createdAt', '<', oldest).execute();
    await ctx.db.deleteFrom('limitCounters').where('resetsAt', '<', ctx.now()).execute();
  },
};
