import { sqlMigration } from '#platform/sql-migration';

interface Expiring {
  /** The secret's SHA-256. No secret is stored. */
  hash: string;
  expiresAt: string;
}

declare module '#platform/database/tables' {
  interface Tables {
    accounts: { memberId: string; username: string; passwordHash: string };
    signIns: { id: string; memberId: string; createdAt: string };
    accessTokens: Expiring & { signInId: string };
    refreshTokens: Expiring & { signInId: string; rotatedAt: string | null };
    authorizationCodes: Expiring & { memberId: string; redirectUri: string; codeChallenge: string };
    resetLinks: Expiring & { memberId: string };
    recoveryCodes: { memberId: string; hash: string };
    /** Wrong tries at one username from one address. */
    guesses: Expiring & { tries: number; lastTryAt: string };
  }
}

export const migrations = {
  '0003-accounts': sqlMigration(`
    create table accounts (
      member_id uuid primary key references members on delete cascade,
      username text not null unique,
      password_hash text not null
    );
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
    create index on access_tokens (expires_at);
    create table refresh_tokens (
      hash text primary key,
      sign_in_id uuid not null references sign_ins on delete cascade,
      expires_at timestamptz not null,
      rotated_at timestamptz
    );
    create index on refresh_tokens (sign_in_id);
    create index on refresh_tokens (expires_at);
    create table authorization_codes (
      hash text primary key,
      member_id uuid not null references members on delete cascade,
      redirect_uri text not null,
      code_challenge text not null,
      expires_at timestamptz not null
    );
    create index on authorization_codes (member_id);
    create table reset_links (
      hash text primary key,
      member_id uuid not null references members on delete cascade,
      expires_at timestamptz not null
    );
    create index on reset_links (member_id);
    create table recovery_codes (
      member_id uuid not null references members on delete cascade,
      hash text not null,
      primary key (member_id, hash)
    );
    create table guesses (
      hash text primary key,
      tries integer not null,
      last_try_at timestamptz not null,
      expires_at timestamptz not null
    );
  `),
};
