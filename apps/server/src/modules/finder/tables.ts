import { BLOOD_GROUPS, donorGroupsFor, type BloodGroup } from '@community/domain/blood';
import type { CallMark } from '@community/domain/finder';
import { sqlMigration } from '#platform/sql-migration';
import type { StoredCard } from './cards';
import { SIGNATURE_BITS } from './signature';
import { LONGEST_START } from './terms';

/** All that a search needs of one listed donor, copied from her member, donor, education and work rows. */
export interface Listing {
  memberId: string;
  bloodGroup: BloodGroup;
  /** Her grid cell, or her city's key when she has no point. */
  spot: string;
  /** Her rounded point on the unit sphere. */
  point: string | null;
  cityKey: string;
  /** Minus the month of her last confirmation, so that the whole order ascends. */
  staleness: number;
  readyAt: string | null;
  wantsAlerts: boolean;
  card: StoredCard;
  /** The codes of her institutes, batches and workplaces. */
  ties: string;
  terms: string;
  signature: string;
}

declare module '#platform/database/tables' {
  interface Tables {
    donorListings: Listing;
    /** The grid cells that hold a donor, or did until lately. */
    donorCells: { spot: string; point: string };
    callMarks: { memberId: string; donorId: string; mark: CallMark; markedAt: string };
  }
}

/** Donors with partial indexes of their own: those who can give to a patient's group, or the few who are AB+. */
export type Pool = BloodGroup | 'onlyAB+';

/** The condition of a pool's indexes. A query repeats it as literals in order to use them. */
export function inPool(pool: Pool): string {
  if (pool === 'AB+') return 'true';
  return `blood_group in ('${(pool === 'onlyAB+' ? ['AB+'] : donorGroupsFor(pool)).join("', '")}')`;
}

/** Everyone, and two pools that are too small to find by passing over the rest. Less used indexes exist only for these. */
const BROAD_POOLS = ['AB+', 'AB-', 'onlyAB+'] as const;

export function broadPoolOf(pool: Pool): (typeof BROAD_POOLS)[number] {
  if (pool === 'onlyAB+') return pool;
  return pool.endsWith('-') ? 'AB-' : 'AB+';
}

const OTHER_POOLS = BLOOD_GROUPS.filter((group) => broadPoolOf(group) !== group);
/** A filtered walk reads only the index, as long as vacuum keeps up. Hence the table's eager settings. */
const TO_SIFT = 'include (blood_group, signature)';

const indexesFor = (pools: readonly Pool[], definition: string): string =>
  pools.map((pool) => `create index on donor_listings ${definition} where ${inPool(pool)};`).join('\n');

/** Indexing every start of each word makes a typed prefix one look-up. Codes and years, before 'a', stay whole. */
const WORD_STARTS = `
  create function word_starts(terms tsvector) returns tsvector immutable parallel safe
  return array_to_tsvector(array(
    select left(term, generate_series(
      case when term < 'a' collate "C" then length(term) else least(3, length(term)) end,
      case when term < 'a' collate "C" then length(term) else least(${LONGEST_START}, length(term)) end))
    from unnest(tsvector_to_array(terms)) term))`;

export const migrations = {
  '0012-finder': sqlMigration(`
    create extension if not exists cube;
    ${WORD_STARTS};
    create table donor_listings (
      member_id uuid primary key references donors on delete cascade,
      ready_at timestamptz,
      staleness smallint not null,
      wants_alerts boolean not null,
      blood_group text collate "C" not null,
      spot text collate "C" not null,
      city_key text collate "C" not null,
      point cube,
      ties text not null,
      card json not null,
      terms tsvector not null,
      signature bit(${SIGNATURE_BITS}) not null
    ) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
    ${indexesFor(OTHER_POOLS, '(spot, staleness, member_id)')}
    ${indexesFor(BROAD_POOLS, `(spot, staleness, member_id) ${TO_SIFT}`)}
    ${indexesFor(BROAD_POOLS, `(city_key, staleness, member_id) ${TO_SIFT}`)}
    ${indexesFor(BROAD_POOLS, `(staleness, member_id) ${TO_SIFT}`)}
    ${indexesFor(BROAD_POOLS, 'using gin (word_starts(terms)) with (gin_pending_list_limit = 512)')}
    create table donor_cells (spot text collate "C" primary key, point cube not null);
    create index on donor_cells using gist (point);
    create table call_marks (
      member_id uuid not null references members on delete cascade,
      donor_id uuid not null references donors on delete cascade,
      mark text not null,
      marked_at timestamptz not null,
      primary key (member_id, donor_id)
    );
    create index on call_marks (donor_id);
    create index on call_marks (marked_at);
  `),
};
