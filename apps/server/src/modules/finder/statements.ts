import { sql, type CompiledQuery } from 'kysely';
import { runPrepared } from '#platform/database/prepared';
import type { Db } from '#platform/database/tables';
import {
  CHORD,
  mayFit,
  METRES,
  NO_METRES,
  slot,
  wanted,
  WITHIN,
  type Shape,
  type Slot,
  type Sql,
  type Values,
} from './shapes';
import { broadPoolOf, inPool } from './tables';

export interface Probe {
  gave_up: boolean;
  found: number;
  /** The distance of the last donor found. */
  metres: number | null;
}

/** A probe may pass this many signatures for each donor that it finds. Where they are scarcer, a look-up is quicker. */
const PROBE_PACE = 600;
/** It starts as if it had found this many. */
const PROBE_CREDIT = 3;
/** Reading one row, or entering one cell, costs about as much as passing this many signatures. */
const ROW_COST = 12;

/**
 * No limit, but the planner cannot know that. So it takes the plan that starts soonest, an ordered index scan,
 * and moves no outer condition inside. Left to its estimates, it would sort a whole city to find 20 donors.
 */
const LAZILY = sql`limit (select null::int)`;

function columnsOf({ output }: Shape): Sql {
  const card = sql`, card::text, ties, coalesce(ready_at <= ${slot('now')}, false) as ready`;
  return sql`staleness, member_id ${output === 'cards' ? card : sql``}`;
}

/** What the index lacks of a donor named `listed`. */
const HER_ROW = sql`
  select ready_at, wants_alerts, terms, card, ties from donor_listings where member_id = listed.member_id offset 0`;

/** The donors after the cursor, nearest cell first. `take` chooses among a cell's, and is read only as far as needed. */
function stream(shape: Shape, take: (listed: Sql) => Sql): Sql {
  const sifting = shape.uses.includes('details');
  const inOrder = (place: Sql, afterStaleness: Sql): Sql =>
    take(sql`(
      select ${sifting ? sql`staleness, member_id, blood_group, signature` : sql`*`} from donor_listings
      where ${place} and ${sql.raw(inPool(sifting ? broadPoolOf(shape.pool) : shape.pool))}
        and (staleness, member_id) > (${afterStaleness}, ${slot('afterId')})
      order by staleness, member_id ${LAZILY}
    ) listed`);
  if (shape.scope !== 'circle')
    return sql`select ${NO_METRES} as metres, * from (${inOrder(WITHIN[shape.scope], slot('afterStaleness'))}) donor`;
  const resumeAt = sql`case when cell.metres = ${slot('afterMetres')} then ${slot('afterStaleness')} else '-32768' end`;
  // The box ends the index scan at the circle's edge.
  return sql`
    select cell.metres, donor.* from (
      select spot, ${METRES} as metres from donor_cells
      where point <@ (select cube_enlarge(${'centre'}::cube, ${'chord'}::float8, 3)) and ${WITHIN.circle}
      order by ${CHORD} ${LAZILY}
    ) cell cross join lateral (${inOrder(sql`spot = cell.spot`, resumeAt)}) donor
    where cell.metres >= ${slot('afterMetres')}`;
}

/** Reads on until the distance exceeds that of the last donor wanted, so that equally far cells merge by freshness. */
function walk(shape: Shape): Sql {
  const sifted = sql`cross join lateral (${HER_ROW}) her where ${mayFit(shape)} and`;
  const donors = stream(
    shape,
    (listed) => sql`
      select ${columnsOf(shape)} from ${listed} ${shape.uses.includes('details') ? sifted : sql`where`} ${wanted(shape)}
      order by staleness, member_id limit ${sql.lit(shape.size)}`,
  );
  if (shape.scope !== 'circle') return sql`${donors} order by staleness, member_id`;
  return sql`
    with walk as materialized (select row_number() over () as step, * from (${donors}) donors)
    select metres, staleness, member_id ${shape.output === 'cards' ? sql`, card, ties, ready` : sql``} from (
      select * from walk limit (
        select step from walk where metres > (select metres from walk offset ${sql.lit(shape.size - 1)} limit 1) limit 1)
    ) nearest
    order by metres, staleness, member_id limit ${sql.lit(shape.size)}`;
}

/** Walks until it has found enough donors, has run out of them, or falls behind. Its one row is a `Probe`. */
function probe(shape: Shape): Sql {
  // Each cell starts with a row for nobody, so that it is paid for even if it is empty.
  const donors = stream(
    shape,
    (listed) => sql`
      select null as member_id, null as blood_group, true as may_fit
      union all select member_id, blood_group, ${mayFit(shape)} from ${listed}`,
  );
  const spent = sql`step + ${sql.lit(ROW_COST)} * count(*) over so_far`;
  const allowed = sql`(count(*) filter (where hit) over so_far + ${sql.lit(PROBE_CREDIT)}) * ${sql.lit(PROBE_PACE)}`;
  // Now and then a donor who cannot fit is let through, so that the pace is checked in a barren stretch too.
  // The first row that is behind is repeated until it fills the limit, which ends the walk.
  return sql`
    select coalesce(bool_or(behind), false) as gave_up, max(metres) as metres, count(*) as found from (
      select *, generate_series(1, case when behind then ${sql.lit(shape.size)} else 1 end) from (
        select *, ${spent} >= ${allowed} as behind from (
          select metres, step, may_fit and exists (select from (${HER_ROW}) her where ${wanted(shape)}) as hit
          from (select row_number() over (rows unbounded preceding) as step, * from (${donors}) donors) listed
          where may_fit or step % ${sql.lit(PROBE_PACE)} = 0 offset 0
        ) checked
        window so_far as (rows unbounded preceding)
      ) tried
      where hit or behind limit ${sql.lit(shape.size)}
    ) hits`;
}

/** `offset 0` keeps the other conditions away from the scan, which leaves it only an index on terms. */
function lookUp(shape: Shape): Sql {
  const inCircle = shape.scope === 'circle';
  // As a condition of its own, the region costs the index a third of what it would inside `rough`.
  const region = shape.scope === 'anywhere' ? sql`true` : sql`word_starts(terms) @@ ${slot('region')}`;
  const indexed = sql`word_starts(terms) @@ ${slot('rough')} and ${region}`;
  const place = sql`${inCircle ? METRES : sql`${slot('afterMetres')}`}, staleness, member_id`;
  return sql`
    select ${inCircle ? METRES : NO_METRES} as metres, ${columnsOf(shape)}
    from (select * from donor_listings where ${indexed} and ${sql.raw(inPool(broadPoolOf(shape.pool)))} offset 0) candidate
    where ${WITHIN[shape.scope]} and ${sql.raw(inPool(shape.pool))} and ${wanted(shape)}
      and (${place}) > (${slot('afterMetres')}, ${slot('afterStaleness')}, ${slot('afterId')})
    ${shape.output === 'count' ? sql`` : sql`order by metres, staleness, member_id`} limit ${sql.lit(shape.size)}`;
}

type Statement = Pick<CompiledQuery, 'sql'> & { slots: Slot[] };

/** Sends each value once, however often the text uses it. */
function withSharedSlots({ sql: text, parameters }: CompiledQuery): Statement {
  const slots = [...new Set(parameters)] as Slot[];
  const renumber = (_: string, number: string): string =>
    `$${slots.indexOf(parameters[Number(number) - 1] as Slot) + 1}`;
  return { sql: text.replace(/\$(\d+)/g, renumber), slots };
}

const METHODS = { walk, probe, lookUp };
const statements = new Map<string, Statement>();

/** Runs the statement of this shape, which is built only once. */
export function runShape<Row>(db: Db, shape: Shape, values: Values): Promise<Row[]> {
  const name = `${shape.scope} ${shape.method} ${shape.pool} ${shape.size} ${shape.output} ${shape.uses.join()}`;
  const statement = statements.get(name) ?? withSharedSlots(METHODS[shape.method](shape).compile(db));
  statements.set(name, statement);
  return runPrepared(db, { sql: statement.sql, parameters: statement.slots.map((slot) => values[slot]) });
}
