import { EARTH_RADIUS_KM } from '@community/domain/core';
import { sql, type RawBuilder } from 'kysely';
import { notBlocked } from '#modules/members';
import { inPool, type Pool } from './tables';

export type Sql = RawBuilder<unknown>;

/** All that changes a statement's text. */
export interface Shape {
  /** `cityOnly` is a city's donors who have no point. */
  scope: 'circle' | 'cityOnly' | 'city' | 'anywhere';
  /** `walk` reads donors in order, `lookUp` finds them by their terms and sorts, and `probe` tries a short walk. */
  method: 'walk' | 'lookUp' | 'probe';
  pool: Pool;
  size: number;
  /** The optional conditions in use. */
  uses: (keyof typeof CONDITIONS)[];
  /** A `count` takes any donors who fit, in no order. */
  output: 'cards' | 'ids' | 'count';
}

const SLOT_TYPES = {
  memberId: 'uuid',
  ownerId: 'uuid',
  now: 'timestamptz',
  bloodGroup: 'text',
  except: 'uuid[]',
  exact: 'tsquery',
  rough: 'tsquery',
  region: 'tsquery',
  bits: 'varbit',
  eitherBits: 'varbit[]',
  cityKey: 'text',
  centre: 'cube',
  chord: 'float8',
  afterMetres: 'int',
  afterStaleness: 'smallint',
  afterId: 'uuid',
};
export type Slot = keyof typeof SLOT_TYPES;
export type Values = Partial<Record<Slot, unknown>>;

/** A parameter. The subquery hides its value from the planner, which then keeps one plan for the statement. */
export const slot = (name: Slot): Sql => sql`(select ${name}::${sql.raw(SLOT_TYPES[name])})`;

const CONDITIONS = {
  ready: sql`ready_at <= ${slot('now')}`,
  bloodGroup: sql`blood_group = ${slot('bloodGroup')}`,
  wantsAlerts: sql`wants_alerts`,
  except: sql`member_id <> all (${'except'}::uuid[])`,
  owner: notBlocked('ownerId' satisfies Slot, 'member_id'),
  details: sql`terms @@ ${slot('exact')}`,
};

export const CHORD = sql`(point <-> ${slot('centre')})`;
/** Whole metres, so that places which are equally far compare as equal. */
export const METRES = sql`round(${sql.lit(2000 * EARTH_RADIUS_KM)} * asin(least(1, ${CHORD} / 2)))::int`;
export const NO_METRES = sql`null::int`;

export const WITHIN = {
  circle: sql`${CHORD} <= ${slot('chord')}`,
  cityOnly: sql`spot = ${slot('cityKey')}`,
  city: sql`city_key = ${slot('cityKey')}`,
  anywhere: sql`true`,
};

export function wanted({ uses }: Shape): Sql {
  const unblocked = notBlocked('memberId' satisfies Slot, 'member_id');
  return sql.join([unblocked, ...uses.map((name) => CONDITIONS[name])], sql` and `);
}

/** Whether a donor could be wanted, going by her index entry alone. */
export function mayFit({ pool, uses }: Shape): Sql {
  return sql`(${sql.raw(inPool(pool))} and ${uses.includes('bloodGroup') ? CONDITIONS.bloodGroup : sql`true`}
    and signature & ${slot('bits')} = ${slot('bits')} and (${slot('eitherBits')} is null
      or exists (select from unnest(${slot('eitherBits')}) bits where signature & bits = bits)))`;
}
