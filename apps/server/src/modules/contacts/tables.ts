import { sqlMigration } from '#platform/sql-migration';

declare module '#platform/database/tables' {
  interface Tables {
    /** One row for each member who has revealed an owner's phone or email. */
    contactViews: {
      ownerId: string;
      viewerId: string;
      sawPhone: boolean;
      sawEmail: boolean;
      times: number;
      lastSeenAt: string;
    };
  }
}

export const migrations = {
  '0010-contacts': sqlMigration(`
    create table contact_views (
      owner_id uuid not null references members on delete cascade,
      viewer_id uuid not null references members on delete cascade,
      saw_phone boolean not null,
      saw_email boolean not null,
      times integer not null,
      last_seen_at timestamptz not null,
      primary key (owner_id, viewer_id)
    );
    create index on contact_views (owner_id, last_seen_at, viewer_id);
    create index on contact_views (viewer_id);
  `),
};
