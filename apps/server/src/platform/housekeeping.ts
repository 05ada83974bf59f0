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
      -- Every prefix of each word, from two letters up. See startingWith in first-matches.ts.
      create function word_prefixes(words tsvector) returns tsvector language sql immutable strict cost 1000 as $$
        select array_to_tsvector(array(
          select left(word, size)
          from unnest(tsvector_to_array(words)) word, generate_series(least(2, length(word)), length(word)) size))
      $$;
    `),
  },
  async sweep(ctx) {
    const oldest = ctx.fromNow(-IDEMPOTENCY_KEY_LIFE_MS);
    await ctx.db.deleteFrom('idempotencyKeys').where('createdAt', '<', oldest).execute();
    await ctx.db.deleteFrom('limitCounters').where('resetsAt', '<', ctx.now()).execute();
  },
};
