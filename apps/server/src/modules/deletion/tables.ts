import { sqlMigration } from '#platform/sql-migration';

declare module '#platform/database/tables' {
  interface Tables {
    /** All that outlives a purge. */
    deletions: { memberId: string; requestedAt: string; purgedAt: string | null };
  }
}

export const migrations = {
  '0051-deletion': sqlMigration(`
    create table deletions (member_id uuid primary key, requested_at timestamptz not null, purged_at timestamptz);
    create index on deletions (requested_at) where purged_at is null;
  `),
};
