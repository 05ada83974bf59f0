import { sqlMigration } from '#platform/sql-migration';

declare module '#platform/database/tables' {
  interface Tables {
    signIns: { id: string; memberId: string; createdAt: string };
    accessTokens: { hash: string; signInId: string; expiresAt: string };
  }
}

export const migrations = {
  '0003-accounts': sqlMigration(`
    create table sign_ins (
      id uuid primary key,
      member_id uuid not null references members on delete cascade,
      created_at timestamptz not null
    );
    create index on sign_ins (member_id);
    create table access_tokens (
      hash text primary key,
      sign_in_id uuid not null references sign_ins on delete cascade,
      expires_at timestamptz not null
    );
    create index on access_tokens (sign_in_id);
  `),
};
