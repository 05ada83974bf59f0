import type { BloodGroup } from '@community/domain/blood';
import type { CalendarDate, GeoPoint } from '@community/domain/core';
import type { RequestStatus } from '@community/domain/requests';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

interface RequestsTable {
  id: string;
  ownerId: string;
  bloodGroup: BloodGroup;
  units: number;
  place: string;
  country: string;
  city: string;
  cityKey: string;
  /** Exact: it is a hospital's, not a home's. */
  geo: GeoPoint | null;
  lat: GeneratedAlways<number | null>;
  lng: GeneratedAlways<number | null>;
  neededBy: CalendarDate;
  timeZone: string;
  /** The midnight that ends `neededBy`. From then on the request is expired, whatever `status` says. */
  expiresAt: string;
  contactPhone: string;
  notes: string | null;
  status: Generated<RequestStatus>;
  hidden: Generated<boolean>;
  /** Counts towards the cap. Blocks and purges remove alerts, and must not free their places. */
  alertsSent: Generated<number>;
  createdAt: string;
}
export type RequestRow = Selectable<RequestsTable>;

declare module '#platform/database/tables' {
  interface Tables {
    requests: RequestsTable;
    responses: {
      id: Generated<string>;
      requestId: string;
      donorId: string;
      message: string | null;
      phone: string | null;
      createdAt: string;
    };
  }
}

export const migrations = {
  '0013-requests': sqlMigration(`
    create table requests (
      id uuid primary key,
      owner_id uuid not null references members on delete cascade,
      blood_group text not null,
      units smallint not null,
      place text not null,
      country text not null,
      city text not null,
      city_key text not null,
      geo jsonb,
      lat float8 generated always as ((geo -> 'lat')::float8) stored,
      lng float8 generated always as ((geo -> 'lng')::float8) stored,
      needed_by date not null,
      time_zone text not null,
      expires_at timestamptz not null,
      contact_phone text not null,
      notes text,
      status text not null default 'open',
      hidden boolean not null default false,
      alerts_sent smallint not null default 0,
      created_at timestamptz not null
    );
    create index on requests (owner_id, created_at, id);
    create index on requests (created_at, id) where status = 'open';
    create index on requests (city_key, created_at, id) where status = 'open';
    create index on requests (lat) where status = 'open';
    create index on requests (expires_at) where status = 'open';
    create table responses (
      id uuid primary key default gen_random_uuid(),
      request_id uuid not null references requests on delete cascade,
      donor_id uuid not null references members on delete cascade,
      message text,
      phone text,
      created_at timestamptz not null,
      unique (request_id, donor_id)
    );
    create index on responses (donor_id, created_at, id);
  `),
};
