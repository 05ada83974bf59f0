import type { JobDetail } from '@community/domain/jobs';
import type { Generated } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

interface JobsTable extends Omit<JobDetail, 'owner' | 'hidden'> {
  cityKey: string | null;
  /** The midnight that ends `expiresAt`. From then on an open job is expired, whatever `status` says. */
  endsAt: string;
  hidden: Generated<boolean>;
  /** A `tsvector` of its words and tags. */
  words: string;
  /** What it is ranked by, such as `skill:python`. */
  traits: string[];
}

declare module '#platform/database/tables' {
  interface Tables {
    jobs: JobsTable;
  }
}

export const migrations = {
  '0021-jobs': sqlMigration(`
    create table jobs (
      id uuid primary key,
      owner_id uuid not null references members on delete cascade,
      title text not null,
      company text not null,
      category text not null,
      type text not null,
      min_experience smallint not null,
      remote boolean not null,
      country text not null,
      city text,
      city_key text,
      salary_min float8,
      salary_max float8,
      currency text,
      salary_period text not null,
      description text not null,
      apply_contact text not null,
      expires_at date not null,
      time_zone text not null,
      ends_at timestamptz not null,
      status text not null,
      hidden boolean not null default false,
      words tsvector not null,
      traits text[] not null,
      created_at timestamptz not null
    );
    alter table jobs alter words set storage main;
    create index on jobs (owner_id, created_at, id);
    create index on jobs (created_at, id) where status = 'open';
    create index on jobs (ends_at) where status = 'open';
    create index on jobs using gin (words) with (fastupdate = off) where status = 'open';
  `),
};
