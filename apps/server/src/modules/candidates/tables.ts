import { sqlMigration } from '#platform/sql-migration';

interface JobAndMember {
  jobId: string;
  memberId: string;
  createdAt: string;
}

declare module '#platform/database/tables' {
  interface Tables {
    /** `shared` counts only while `seekerShares` still lets the poster in. */
    jobInterests: JobAndMember & { shared: boolean };
    jobInvites: JobAndMember;
  }
}

export const migrations = {
  '0022-candidates': sqlMigration(`
    create table job_interests (
      job_id uuid not null references jobs on delete cascade,
      member_id uuid not null references members on delete cascade,
      shared boolean not null,
      created_at timestamptz not null,
      primary key (job_id, member_id)
    );
    create index on job_interests (member_id, created_at, job_id);
    create table job_invites (
      job_id uuid not null references jobs on delete cascade,
      member_id uuid not null references members on delete cascade,
      created_at timestamptz not null,
      primary key (job_id, member_id)
    );
    create index on job_invites (member_id);
  `),
};
