import type { AlertDetails, AlertKind } from '@community/domain/alerts';
import type { Generated } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

declare module '#platform/database/tables' {
  interface Tables {
    alerts: {
      id: Generated<string>;
      memberId: string;
      kind: AlertKind;
      targetId: string;
      actorId: string | null;
      details: AlertDetails;
      occasion: string | null;
      createdAt: string;
      /** When it went to a socket; 1970 once it is no longer worth a banner. */
      sentAt: string | null;
      seenAt: string | null;
    };
    devices: {
      id: Generated<string>;
      memberId: string;
      pushToken: string;
      platform: string;
      updatedAt: string;
    };
  }
}

export const migrations = {
  '0004-alerts': sqlMigration(`
    create table alerts (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      kind text not null,
      target_id uuid not null,
      actor_id uuid references members on delete cascade,
      details jsonb not null,
      occasion text,
      created_at timestamptz not null,
      sent_at timestamptz,
      seen_at timestamptz,
      unique (target_id, kind, member_id, occasion)
    );
    create index on alerts (member_id, created_at, id);
    create index on alerts (actor_id);
    create index on alerts using brin (created_at);
    create table devices (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      push_token text not null unique,
      platform text not null,
      updated_at timestamptz not null
    );
    create index on devices (member_id);
  `),
};
