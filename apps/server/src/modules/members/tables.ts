import type { GeoPoint } from '@community/domain/core';
import type { EducationEntry, OwnProfile, WorkEntry } from '@community/domain/members';
import type { Generated, GeneratedAlways } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

type WithDefaults<Row> = { [Column in keyof Row]: Generated<Row[Column]> };
type Entry<Fields> = Omit<Fields, 'onProfile' | 'descriptionOnProfile'> &
  WithDefaults<{ onProfile: boolean; descriptionOnProfile: boolean }> & {
    memberId: string;
    createdAt: string;
  };

interface MembersTable extends WithDefaults<
  Omit<OwnProfile, 'authSubject' | 'education' | 'work' | 'onboarded' | 'geo'>
> {
  /** Rounded to the grid. */
  geo: GeoPoint | null;
  cityKey: Generated<string>;
  /** Hidden pending review. */
  hidden: Generated<boolean>;
  suspended: Generated<boolean>;
  onboarded: GeneratedAlways<boolean>;
  /** Whether others may find her and her posts. */
  listed: GeneratedAlways<boolean>;
}

declare module '#platform/database/tables' {
  interface Tables {
    members: MembersTable;
    /** `instituteKey` and `companyKey` are the folded names. */
    education: Entry<EducationEntry> & { instituteKey: string };
    work: Entry<WorkEntry> & { companyKey: string };
    blocks: { blockerId: string; blockedId: string; createdAt: string };
  }
}

export const migrations = {
  '0001-members': sqlMigration(`
    create table members (
      id uuid primary key,
      status text not null default 'active',
      hidden boolean not null default false,
      suspended boolean not null default false,
      moderator boolean not null default false,
      display_name text not null default '',
      photo_url text,
      headline text,
      profession text,
      country text not null default '',
      city text not null default '',
      city_key text not null default '',
      time_zone text not null default 'UTC',
      geo jsonb,
      contact_phone text,
      contact_email text,
      phone_visible boolean not null default false,
      contact_email_visible boolean not null default false,
      location_enabled boolean not null default true,
      alert_requests boolean not null default true,
      alert_donor_reminders boolean not null default true,
      alert_jobs boolean not null default true,
      alert_events boolean not null default true,
      created_at timestamptz not null,
      onboarded boolean generated always as (display_name <> '' and country <> '' and city <> '') stored,
      listed boolean generated always as (
        display_name <> '' and country <> '' and city <> '' and status = 'active' and not hidden and not suspended
      ) stored
    );
    create table education (
      id uuid primary key,
      member_id uuid not null references members on delete cascade,
      institute text not null,
      institute_key text not null,
      degree text,
      subject text,
      from_year smallint,
      from_month smallint,
      batch_year smallint,
      to_month smallint,
      description text,
      on_profile boolean not null default true,
      description_on_profile boolean not null default false,
      created_at timestamptz not null
    );
    create index on education (member_id);
    create table work (
      id uuid primary key,
      member_id uuid not null references members on delete cascade,
      company text not null,
      company_key text not null,
      role text not null,
      from_year smallint,
      from_month smallint,
      to_year smallint,
      to_month smallint,
      description text,
      on_profile boolean not null default true,
      description_on_profile boolean not null default false,
      created_at timestamptz not null
    );
    create index on work (member_id);
    create table blocks (
      blocker_id uuid not null references members on delete cascade,
      blocked_id uuid not null references members on delete cascade,
      created_at timestamptz not null,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id, blocker_id);
  `),
};
