import type { ListingDetail } from '@community/domain/listings';
import type { Generated } from 'kysely';
import { sqlMigration } from '#platform/sql-migration';

declare module '#platform/database/tables' {
  interface Tables {
    listings: Omit<ListingDetail, 'owner' | 'status' | 'hidden'> & {
      status: Generated<ListingDetail['status']>;
      hidden: Generated<boolean>;
      cityKey: string;
      words: string;
    };
  }
}

export const migrations = {
  '0031-listings': sqlMigration(`
    create table listings (
      id uuid primary key,
      owner_id uuid not null references members on delete cascade,
      title text not null,
      category text not null,
      kind text not null,
      condition text,
      price_minor bigint not null check (price_minor >= 0),
      currency text not null,
      photo_urls text[] not null,
      city text not null,
      country text not null,
      city_key text not null,
      description text not null,
      contact text not null,
      words tsvector not null,
      status text not null default 'active',
      hidden boolean not null default false,
      created_at timestamptz not null
    );
    create index on listings (owner_id, created_at, id);
    create index on listings (created_at, id) where status = 'active';
    create index on listings (category, created_at, id) where status = 'active';
    create index on listings (city_key, created_at, id) where status = 'active';
    create index on listings (country, created_at, id) where status = 'active';
    create index on listings (city_key, category, created_at, id) where status = 'active';
    create index on listings (country, category, created_at, id) where status = 'active';
    create index on listings using gin (word_prefixes(words), (array[category, city_key, country]))
      with (gin_pending_list_limit = 256) where status = 'active';
  `),
};
