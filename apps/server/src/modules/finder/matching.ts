import { canGive, type BloodGroup } from '@community/domain/blood';
import { PAGE_SIZE, recordId } from '@community/domain/core';
import type { Circle } from '@community/domain/search';
import { z } from 'zod';
import type { Context } from '#platform/context';
import type { Window } from '#platform/paging';
import { chordOf, onSphere, tilesUnder } from './sphere';
import { runShape, type Probe, type Shape, type Values } from './statements';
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

/** Common details turn up on a short walk; rare ones are looked up. Either way the answer is the same. */
async function readScope<Row>(
  ctx: Context,
  criteria: Criteria,
  shape: Shape,
  after: DonorKey,
): Promise<Row[]> {
  const { memberId, ownerId, bloodGroup, except, cityKey, circle, details } = criteria;
  const values: Values = {
    memberId,
    ownerId,
    bloodGroup,
    except,
    cityKey,
    now: ctx.now(),
    exact: details?.exact,
    centre: circle && onSphere(circle.centre),
    chord: circle && chordOf(circle.radiusKm),
    afterMetres: after[0] ?? 0,
    afterStaleness: after[1],
    afterId: after[2],
  };
  if (!details) return runShape(ctx.db, shape, values);
  const [probe] = await runShape<Probe>(ctx.db, { ...shape, method: 'probe', withCards: false }, values);
  if (probe?.found === 0) return [];
  if (probe && !probe.gave_up) {
    if (!circle || probe.found < shape.size) return runShape(ctx.db, shape, values);
    const chord = chordOf(Math.min(circle.radiusKm, (Number(probe.metres) + 1) / 1000));
    const rows = await runShape<Row>(ctx.db, shape, { ...values, chord });
    // Fewer means that a donor left since the probe, and the shortened walk cannot be trusted.
    if (rows.length === shape.size) return rows;
  }
  const place = placeCodes(criteria, shape.scope);
  const region = (place ? anyCode(place) : details).rough;
  return runShape(ctx.db, { ...shape, method: 'lookUp' }, { ...values, rough: details.rough, region });
}

async function match<Row>(
  ctx: Context,
  criteria: Criteria,
  { after, offset, limit }: Window<DonorKey>,
  withCards: boolean,
): Promise<Row[]> {
  const { circle, cityKey, bloodGroup, patient } = criteria;
  if (bloodGroup && patient && !canGive(bloodGroup, patient)) return [];
  const count = offset + limit;
  const read = (scope: Shape['scope'], wanted: number, from: DonorKey | null): Promise<Row[]> => {
    const shape: Shape = {
      scope,
      method: 'walk',
      pool: bloodGroup === 'AB+' ? 'onlyAB+' : (bloodGroup ?? patient ?? 'AB+'),
      size: sizeFor(wanted),
      uses: conditionsOf(criteria),
      withCards,
    };
    return readScope(ctx, criteria, shape, from ?? START);
  };
  if (!circle) return (await read(cityKey ? 'city' : 'anywhere', count, after)).slice(offset, count);
  const pastCircle = after?.[0] === null;
  const rows = pastCircle ? [] : await read('circle', count, after);
  if (cityKey && rows.length < count)
    rows.push(...(await read('cityOnly', count - rows.length, pastCircle ? after : null)));
  return rows.slice(offset, count);
}

/** A window of the wanted donors: nearest first, then the freshest, then by id; those without a distance last. */
export function matchCards(
  ctx: Context,
  criteria: Criteria,
  window: Window<DonorKey>,
): Promise<MatchWithCard[]> {
  return match(ctx, criteria, window, true);
}

/** The ids of the first wanted donors, in the same order. */
export async function matchIds(ctx: Context, criteria: Criteria, limit: number): Promise<string[]> {
  if (limit <= 0) return [];
  const rows = await match<Match>(ctx, criteria, { after: null, offset: 0, limit }, false);
  return rows.map((row) => row.member_id);
}
