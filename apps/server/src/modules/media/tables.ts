import { sqlMigration } from '#platform/sql-migration';

declare module '#platform/database/tables' {
  interface Tables {
    /** `recordId` is the member, event or listing that shows the photo; null until a form is saved with it. */
    photos: { id: string; ownerId: string; recordId: string | null; createdAt: string };
  }
}

export const migrations = {
  '0005-media': sqlMigration(`
    create table photos (
      id uuid primary key,
      owner_id uuid not null references members on delete cascade,
      record_id uuid,
      created_at timestamptz not null
    );
    create index on photos (owner_id, record_id);
    create index on photos (created_at) where record_id is null;
  `),
};
