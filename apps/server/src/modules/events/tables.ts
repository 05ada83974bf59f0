import type { GeoPoint } from '@community/domain/core';
import type { EventKind, EventStatus } from '@community/domain/events';
import type { Generated, Selectable } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

interface EventsTable {
  id: string;
  ownerId: string;
  title: string;
  kind: EventKind;
  startAt: string;
  /** From then on the event is past, whatever `status` says. */
  endAt: string;
  timeZone: string;
  venue: string;
  country: string;
  city: string;
  cityKey: string;
  geo: GeoPoint | null;
  /** The point on the unit sphere. */
  place: string | null;
  details: string;
  contactInfo: string;
  coverUrl: string | null;
  words: string;
  status: Generated<EventStatus>;
  hidden: Generated<boolean>;
  createdAt: string;
}
export type EventRow = Selectable<EventsTable>;

declare module '#platform/database/tables' {
  interface Tables {
    events: EventsTable;
    rsvps: { eventId: string; userId: string; createdAt: string };
  }
}

export const migrations = {
  '0030-events': sqlMigration(`
    create extension if not exists cube;
    create table events (
      id uuid primary key,
      owner_id uuid not null references members on delete cascade,
      title text not null,
      kind text not null,
      start_at timestamptz not null,
      end_at timestamptz not null check (end_at > start_at),
      time_zone text not null,
      venue text not null,
      country text not null,
      city text not null,
      city_key text not null,
      geo jsonb,
      place cube,
      details text not null,
      contact_info text not null,
      cover_url text,
      words tsvector not null,
      status text not null default 'scheduled',
      hidden boolean not null default false,
      created_at timestamptz not null
    );
    create index on events (owner_id);
    create index on events (start_at, id) where status = 'scheduled';
    create index on events (city_key, start_at, id) where status = 'scheduled';
    create index on events (city_key, start_at, id) where status = 'scheduled' and place is null;
    create index on events (country, start_at, id) where status = 'scheduled';
    create index on events using gist (place) where status = 'scheduled';
    create index on events (end_at) where status = 'scheduled';
    create index on events using gin (word_prefixes(words), (array[city_key, country]))
      with (gin_pending_list_limit = 256) where status = 'scheduled';
    create table rsvps (
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references members on delete cascade,
      created_at timestamptz not null,
      primary key (event_id, user_id)
    );
    create index on rsvps (user_id);
  `),
};
