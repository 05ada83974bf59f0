import { sqlMigration } from '#platform/sql-migration';

declare module '#platform/database/tables' {
  interface Tables {
    /** One row for each listed member. `place` is her rounded point on the unit sphere. */
    people: { memberId: string; terms: string; place: string | null };
    /** The words, institutes and professions in `people`, and how many members use each. */
    vocabulary: { term: string; text: string; lookups: string; uses: number };
  }
}

export const migrations = {
  '0040-people': sqlMigration(`
    create extension if not exists cube;
    create table people (
      member_id uuid primary key references members on delete cascade,
      terms tsvector not null,
      place cube
    );
    create index on people using gin (terms) with (gin_pending_list_limit = 256);
    create index on people using gist (place) where place is not null;
    create table vocabulary (
      term text collate "C" primary key,
      text text not null,
      lookups tsvector not null,
      uses integer not null
    );
    create index on vocabulary using gin (lookups) with (gin_pending_list_limit = 256);
  `),
};
