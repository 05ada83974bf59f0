import { sql } from 'kysely';
import { donorFactsOf, type DonorFacts } from '#modules/donors';
import type { Context } from '#platform/context';
import { toStoredCard } from './cards';
import { cellOf, onSphere } from './sphere';
import type { Listing } from './tables';
import { codeOf, termsOf, type Background } from './terms';
import { tiesOf } from './ties';

type Source = Background & Pick<Listing, 'cityKey' | 'readyAt' | 'wantsAlerts'> & { facts: DonorFacts };

/** Reads those who may be found, and in the same statement drops the listings of the rest. */
async function readSources(ctx: Context, memberIds: string[]): Promise<Source[]> {
  const { rows } = await sql<Source>`
    with source as (
      select member_id, donors.city_key, ready_at, alert_requests as wants_alerts,
        ${donorFactsOf(ctx, 'members.id')} as facts,
        (select coalesce(json_agg(json_build_object('institute', institute, 'batchYear', batch_year)), '[]')
          from education where member_id = members.id and on_profile) as education,
        (select coalesce(json_agg(json_build_object('company', company)), '[]')
          from work where member_id = members.id and on_profile) as work
      from donors join members on members.id = donors.member_id
      where member_id = any (${memberIds}::uuid[]) and listed
    ), unlisted as (
      delete from donor_listings
      where member_id = any (array(select unnest(${memberIds}::uuid[]) except select member_id from source))
    )
    select * from source`.execute(ctx.db);
  return rows;
}

function toListing({
  facts,
  cityKey,
  readyAt,
  wantsAlerts,
  ...background
}: Source): Record<'member_id' | (typeof COLUMNS)[number], unknown> {
  const ties = tiesOf(background).map(({ code }) => code);
  return {
    member_id: facts.id,
    blood_group: facts.bloodGroup,
    spot: facts.geo ? cellOf(facts.geo) : cityKey,
    point: facts.geo && onSphere(facts.geo),
    city_key: cityKey,
    staleness: -facts.confirmedMonth,
    ready_at: readyAt,
    wants_alerts: wantsAlerts,
    card: toStoredCard(facts),
    ties: ties.join(' '),
    ...termsOf(facts, background, [...ties, codeOf(facts.geo ? 'city' : 'cityOnly', cityKey)]),
  };
}

const COLUMNS = [
  'ready_at',
  'staleness',
  'wants_alerts',
  'blood_group',
  'spot',
  'city_key',
  'point',
  'ties',
  'card',
  'terms',
  'signature',
] as const;
const OVERWRITE = sql.raw(COLUMNS.map((column) => `${column} = excluded.${column}`).join());

/** Copies these members' listings afresh. A member's row is locked for a change, so two copies never overlap. */
export async function listDonors(ctx: Context, memberIds: string[]): Promise<void> {
  const listings = (await readSources(ctx, memberIds)).map(toListing);
  if (listings.length === 0) return;
  // The update that changes nothing locks a cell that is already there, so that it is not pruned before the commit.
  await sql`
    with listed as (
      insert into donor_listings
      select * from json_populate_recordset(null::donor_listings, ${JSON.stringify(listings)})
      on conflict (member_id) do update set ${OVERWRITE}
      returning spot, point
    )
    insert into donor_cells select distinct on (spot) * from listed where point is not null order by spot
    on conflict (spot) do update set point = excluded.point where false`.execute(ctx.db);
}
