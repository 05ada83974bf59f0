import { canGive, type BloodGroup } from '@community/domain/blood';
import { PAGE_SIZE, recordId } from '@community/domain/core';
import type { Circle } from '@community/domain/search';
import { z } from 'zod';
import type { Context } from '#platform/context';
import type { Window } from '#platform/paging';
import type { Shape, Values } from './shapes';
import { asBitString, bitsOf } from './signature';
import { chordOf, onSphere, tilesUnder } from './sphere';
import { runShape, type Probe } from './statements';
import { anyCode, codeOf, type TermQuery } from './terms';

/** Which donors are wanted. A search, a request's list and its alerts are all one of these. */
export interface Criteria {
  /** Who is looking. Blocks count both ways. */
  memberId: string;
  /** A request's owner, when someone else is looking: her blocks count too. */
  ownerId?: string;
  patient?: BloodGroup | null;
  bloodGroup?: BloodGroup | null;
  /** With a circle, the city adds only its donors who have no point. */
  circle: Circle | null;
  cityKey: string | null;
  details?: TermQuery | null;
  /** Codes of which `details` asks for any one. No bit is common to them, so each is tried in turn. */
  anyOf?: string[];
  includeUnavailable?: boolean | null;
  wantsAlerts?: boolean;
  except?: string[];
}

/** A place in the order: metres (null without a distance), staleness and id. The donor's card shows all three. */
export const donorKey = z.tuple([z.int32().min(0).nullable(), z.int().min(-32_768).max(0), recordId]);
export type DonorKey = z.output<typeof donorKey>;

export interface Match {
  metres: number | null;
  staleness: number;
  member_id: string;
}

export interface MatchWithCard extends Match {
  card: string;
  ties: string;
  ready: boolean;
}

const START: DonorKey = [-1, -32_768, '00000000-0000-0000-0000-000000000000'];

/** A statement holds its size as a literal, so only a few sizes are used. */
function sizeFor(count: number): number {
  return count <= PAGE_SIZE + 1 ? PAGE_SIZE + 1 : 2 ** Math.ceil(Math.log2(count));
}

function conditionsOf(criteria: Criteria): Shape['uses'] {
  const uses: Shape['uses'] = criteria.includeUnavailable ? [] : ['ready'];
  if (criteria.bloodGroup) uses.push('bloodGroup');
  if (criteria.wantsAlerts) uses.push('wantsAlerts');
  if (criteria.except) uses.push('except');
  if (criteria.ownerId) uses.push('owner');
  if (criteria.details) uses.push('details');
  return uses;
}

function placeCodes({ circle, cityKey }: Criteria, scope: Shape['scope']): string[] | undefined {
  if (scope === 'circle') return (circle && tilesUnder(circle))?.map((tile) => codeOf('tile', tile));
  if (!cityKey) return undefined;
  return [codeOf('cityOnly', cityKey), ...(scope === 'city' ? [codeOf('city', cityKey)] : [])];
}

function shapeOf(criteria: Criteria, scope: Shape['scope'], size: number, output: Shape['output']): Shape {
  const { bloodGroup, patient } = criteria;
  const pool = bloodGroup === 'AB+' ? 'onlyAB+' : (bloodGroup ?? patient ?? 'AB+');
  return { scope, method: 'walk', pool, size, output, uses: conditionsOf(criteria) };
}

function valuesOf(ctx: Context, criteria: Criteria, after: DonorKey): Values {
  const { memberId, ownerId, bloodGroup, except, cityKey, circle, details, anyOf } = criteria;
  return {
    ...{ memberId, ownerId, bloodGroup, except, cityKey },
    now: ctx.now(),
    exact: details?.exact,
    bits: details && asBitString(details.bits),
    eitherBits: anyOf?.map((code) => asBitString(bitsOf(code))),
    centre: circle && onSphere(circle.centre),
    chord: circle && chordOf(circle.radiusKm),
    afterMetres: after[0] ?? 0,
    afterStaleness: after[1],
    afterId: after[2],
  };
}

/** A short walk's findings, or null if it gave up. */
async function tryWalk(ctx: Context, shape: Shape, values: Values): Promise<Probe | null> {
  const [probe] = await runShape<Probe>(ctx.db, { ...shape, method: 'probe', output: 'ids' }, values);
  return probe && !probe.gave_up ? probe : null;
}

function lookUp<Row>(ctx: Context, criteria: Criteria, shape: Shape, values: Values): Promise<Row[]> {
  const rough = criteria.details?.rough;
  const place = placeCodes(criteria, shape.scope);
  const region = place ? anyCode(place).rough : rough;
  return runShape(ctx.db, { ...shape, method: 'lookUp' }, { ...values, rough, region });
}

/** Common details turn up on a short walk; rare ones are looked up. Either way the answer is the same. */
async function readScope<Row>(
  ctx: Context,
  criteria: Criteria,
  shape: Shape,
  after: DonorKey,
): Promise<Row[]> {
  const values = valuesOf(ctx, criteria, after);
  if (!criteria.details) return runShape(ctx.db, shape, values);
  const probe = await tryWalk(ctx, shape, values);
  if (probe?.found === 0) return [];
  if (probe) {
    const { circle } = criteria;
    if (!circle || probe.found < shape.size) return runShape(ctx.db, shape, values);
    const chord = chordOf(Math.min(circle.radiusKm, (Number(probe.metres) + 1) / 1000));
    const rows = await runShape<Row>(ctx.db, shape, { ...values, chord });
    // Fewer means that a donor left since the probe, and the shortened walk cannot be trusted.
    if (rows.length === shape.size) return rows;
  }
  return lookUp(ctx, criteria, shape, values);
}

const isImpossible = ({ bloodGroup, patient }: Criteria): boolean =>
  Boolean(bloodGroup && patient && !canGive(bloodGroup, patient));

/** Where to look, in order. */
function scopesOf({ circle, cityKey }: Criteria): Shape['scope'][] {
  if (circle) return cityKey ? ['circle', 'cityOnly'] : ['circle'];
  return [cityKey ? 'city' : 'anywhere'];
}

async function match<Row>(
  ctx: Context,
  criteria: Criteria,
  { after, offset, limit }: Window<DonorKey>,
  output: Shape['output'],
): Promise<Row[]> {
  if (isImpossible(criteria)) return [];
  const count = offset + limit;
  const pastCircle = criteria.circle && after?.[0] === null;
  const rows: Row[] = [];
  for (const [turn, scope] of scopesOf(criteria)
    .slice(pastCircle ? 1 : 0)
    .entries()) {
    if (rows.length >= count) break;
    const shape = shapeOf(criteria, scope, sizeFor(count - rows.length), output);
    rows.push(...(await readScope<Row>(ctx, criteria, shape, (turn === 0 && after) || START)));
  }
  return rows.slice(offset, count);
}

/** How many donors are wanted, up to `most`. */
export async function countMatches(ctx: Context, criteria: Criteria, most: number): Promise<number> {
  if (isImpossible(criteria)) return 0;
  const values = valuesOf(ctx, criteria, START);
  let count = 0;
  for (const scope of scopesOf(criteria)) {
    if (count >= most) break;
    const shape = shapeOf(criteria, scope, most, 'count');
    count += criteria.details
      ? ((await tryWalk(ctx, shape, values))?.found ?? (await lookUp(ctx, criteria, shape, values)).length)
      : (await runShape(ctx.db, shape, values)).length;
  }
  return Math.min(count, most);
}

/** A window of the wanted donors: nearest first, then the freshest, then by id; those without a distance last. */
export function matchCards(
  ctx: Context,
  criteria: Criteria,
  window: Window<DonorKey>,
): Promise<MatchWithCard[]> {
  return match(ctx, criteria, window, 'cards');
}

/** The ids of the first wanted donors, in the same order. */
export async function matchIds(ctx: Context, criteria: Criteria, limit: number): Promise<string[]> {
  if (limit <= 0) return [];
  const rows = await match<Match>(ctx, criteria, { after: null, offset: 0, limit }, 'ids');
  return rows.map((row) => row.member_id);
}
