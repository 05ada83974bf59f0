import type { Candidate, OwnSeeker } from '@community/domain/seekers';
import type { Generated } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

/** What lists show and filter by has a column. The rest is read and written whole. */
type Listed = Extract<keyof Candidate, keyof OwnSeeker> | 'visible';

interface SeekersTable extends Pick<OwnSeeker, Listed> {
  memberId: string;
  details: Omit<OwnSeeker, Listed | 'userId'>;
  /** Her own city and those where she would work. */
  cityKeys: Generated<string[]>;
  /** A `tsvector` of her words, and of tags such as `skill:python`. */
  words: Generated<string>;
  /** What she is ranked by. */
  traits: Generated<string[]>;
  /** Her rounded point, on the unit sphere. */
  place: Generated<string | null>;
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
    create extension if not exists cube;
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
      city_keys text[] not null default '{}',
      words tsvector not null default '',
      traits text[] not null default '{}',
      place cube,
      created_at timestamptz not null
    );
    alter table seekers alter words set storage main;
    create index on seekers (created_at, member_id) where visible;
    create index on seekers using gin (words) with (fastupdate = off) where visible;
    create index on seekers using gist (place) where visible;
    create table seeker_shares (
      seeker_id uuid not null references seekers on delete cascade,
      poster_id uuid not null references members on delete cascade,
      shared_at timestamptz not null,
      primary key (seeker_id, poster_id)
    );
    create index on seeker_shares (poster_id);
  `),
};
