import type { BloodGroup } from '@community/domain/blood';
import type { CalendarDate, GeoPoint } from '@community/domain/core';
import type { CallHours } from '@community/domain/donors';
import type { Generated, Selectable } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

interface DonorsTable {
  memberId: string;
  bloodGroup: BloodGroup;
  country: string;
  city: string;
  cityKey: string;
  /** Her profile's city when she last chose this one. */
  profileCityKey: Generated<string>;
  /** Rounded to the grid. */
  geo: GeoPoint | null;
  area: string | null;
  /** As written. `languageKey` gives the form to match. */
  languages: Generated<string[]>;
  callHours: CallHours | null;
  note: string | null;
  available: Generated<boolean>;
  /** The newest of her donations. Private. */
  lastDonation: CalendarDate | null;
  restDays: Generated<number>;
  pausedUntil: CalendarDate | null;
  /** She is ready exactly when this is not after now; null while she is off. Private. */
  readyAt: string | null;
  /** Private. Others get, and are ordered by, `confirmedMonth`. */
  confirmedAt: string;
  confirmedMonth: number;
  /** When to send "You are ready again" and "Still available?"; null when none is owed. */
  readyNoticeAt: string | null;
  confirmNoticeAt: string | null;
  consentAt: string;
  consentVersion: number;
}
export type DonorRow = Selectable<DonorsTable>;

declare module '#platform/database/tables' {
  interface Tables {
    donors: DonorsTable;
    donations: { id: Generated<string>; memberId: string; date: CalendarDate };
  }
}

export const migrations = {
  '0011-donors': sqlMigration(`
    create table donors (
      member_id uuid primary key references members on delete cascade,
      blood_group text not null,
      country text not null,
      city text not null,
      city_key text not null,
      profile_city_key text not null default '',
      geo jsonb,
      area text,
      languages text[] not null default '{}',
      call_hours jsonb,
      note text,
      available boolean not null default true,
      last_donation date,
      rest_days smallint not null default 90,
      paused_until date,
      ready_at timestamptz,
      confirmed_at timestamptz not null,
      confirmed_month smallint not null,
      ready_notice_at timestamptz,
      confirm_notice_at timestamptz,
      consent_at timestamptz not null,
      consent_version smallint not null
    );
    create index on donors (ready_notice_at) where ready_notice_at is not null;
    create index on donors (confirm_notice_at) where confirm_notice_at is not null;
    create table donations (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references donors on delete cascade,
      date date not null,
      unique (member_id, date)
    );
  `),
};
