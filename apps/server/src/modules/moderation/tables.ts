import type { ModerationEntry, TargetType } from '@community/domain/trust';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '#platform/database/tables';
import { sqlMigration } from '#platform/sql-migration';

declare module '#platform/database/tables' {
  interface Tables {
    /** One for each item that has ever been reported. */
    reviewCases: {
      id: Generated<string>;
      targetType: TargetType;
      targetId: string;
      ownerId: string;
      /** The item as first reported, since its owner can edit or delete it. Kept while the case is open. */
      evidence: { title: string; text: string } | null;
      hidden: Generated<boolean>;
      removed: Generated<boolean>;
      /** Null once decided. */
      openedAt: string | null;
      /** The queue's order: blood requests first, and hidden items before those still showing. */
      rank: GeneratedAlways<number>;
    };
    reports: {
      id: Generated<string>;
      caseId: string;
      reporterId: string;
      reason: string;
      details: string | null;
      /** A moderator has ruled on it, so it no longer counts. */
      settled: Generated<boolean>;
      createdAt: string;
    };
    moderationLog: Pick<ModerationEntry, 'action' | 'targetType' | 'targetId' | 'createdAt'> & {
      id: Generated<string>;
      actor: ModerationEntry['by'];
      ownerId: string;
      moderatorId: string | null;
    };
  }
}

export type Case = Selectable<Tables['reviewCases']>;

export const migrations = {
  '0050-moderation': sqlMigration(`
    create table review_cases (
      id uuid primary key default gen_random_uuid(),
      target_type text not null,
      target_id uuid not null,
      owner_id uuid not null references members on delete cascade,
      evidence jsonb,
      hidden boolean not null default false,
      removed boolean not null default false,
      opened_at timestamptz,
      rank integer generated always as ((target_type <> 'request')::int * 2 + (not hidden)::int) stored,
      unique (target_type, target_id)
    );
    create index on review_cases (owner_id);
    create index on review_cases (rank, opened_at, id) where opened_at is not null;
    create table reports (
      id uuid primary key default gen_random_uuid(),
      case_id uuid not null references review_cases on delete cascade,
      reporter_id uuid not null references members on delete cascade,
      reason text not null,
      details text,
      settled boolean not null default false,
      created_at timestamptz not null,
      unique (case_id, reporter_id)
    );
    create index on reports (reporter_id);
    create table moderation_log (
      id uuid primary key default gen_random_uuid(),
      action text not null,
      target_type text not null,
      target_id uuid not null,
      owner_id uuid not null references members on delete cascade,
      actor text not null,
      moderator_id uuid references members on delete set null,
      created_at timestamptz not null
    );
    create index on moderation_log (created_at, id);
    create index on moderation_log (owner_id);
    create index on moderation_log (moderator_id);
  `),
};
