import type { Candidate, OwnSeeker } from '@community/domain/seekers';
import type { Generated } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

/** What lists show and filter by has a column. The rest is read and written whole. */
type Listed = Extract<keyof Candidate, keyof OwnSeeker> | 'visible';

interface SeekersTable extends Pick<OwnSeeker, Listed> {
  memberId: string;
  details: Omit<OwnSeeker, Listed | 'userId'>;
  skillKeys: Generated<string[]>;
  /** Her own city and those where she would work. */
  cityKeys: Generated<string[]>;
  /** Every exact filter that she matches, such as `skill:python`. */
  tags: Generated<string[]>;
  words: Generated<string>;
  createdAt: string;
}

declare module '#platform/database/tables' {
  interface Tables {
    seekers: SeekersTable;
    seekerShares: { seekerId: string; posterId: string; sharedAt: string };
  }
}

export const migrations = {
  '0020-seekers': sqlMigration(`
    create table seekers (
      member_id uuid primary key references members on delete cascade,
      visible boolean not null,
      categories text[] not null,
      types text[] not null,
      experience_years smallint not null,
      skills text[] not null,
      titles text[] not null,
      availability text not null,
      available_from date,
      notice_weeks smallint,
      remote boolean not null,
      details jsonb not null,
      skill_keys text[] not null default '{}',
      city_keys text[] not null default '{}',
      tags text[] not null default '{}',
      words tsvector not null default '',
      created_at timestamptz not null
    );
    alter table seekers alter tags set statistics 1000, alter words set statistics 1000;
    create index on seekers (created_at, member_id) where visible;
    create index on seekers (experience_years) where visible;
    create index on seekers using gin (tags) where visible;
    create index on seekers using gin (words) where visible;
    create table seeker_shares (
      seeker_id uuid not null references seekers on delete cascade,
      poster_id uuid not null references members on delete cascade,
      shared_at timestamptz not null,
      primary key (seeker_id, poster_id)
    );
    create index on seeker_shares (poster_id);
  `),
};
