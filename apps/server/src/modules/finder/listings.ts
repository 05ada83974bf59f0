import { sql } from 'kysely';
import { donorFactsOf, type DonorFacts } from '#modules/donors';
import type { Context } from '#platform/context';
import { insertRows } from '#platform/database/bulk';
import { toStoredCard } from './cards';
import { cellOf, onSphere } from './sphere';
import type { Listing } from './tables';
import { codeOf, termsOf, type Background } from './terms';
import { tiesOf } from './ties';

type Source = Background & Pick<Listing, 'cityKey' | 'readyAt' | 'wantsAlerts'> & { facts: DonorFacts };

async function readSources(ctx: Context, memberIds: string[]): Promise<Source[]> {
  const { rows } = await sql<Source>`
    select donors.city_key, ready_at, alert_requests as wants_alerts, ${donorFactsOf(ctx, 'members.id')} as facts,
      (select coalesce(json_agg(json_build_object('institute', institute, 'batchYear', batch_year)), '[]')
        from education where member_id = members.id and on_profile) as education,
      (select coalesce(json_agg(json_build_object('company', company)), '[]')
        from work where member_id = members.id and on_profile) as work
    from donors join members on members.id = donors.member_id
    where member_id = any (${memberIds}::uuid[]) and listed`.execute(ctx.db);
  return rows;
}

function toListing({ facts, cityKey, readyAt, wantsAlerts, ...background }: Source): Listing {
  const ties = tiesOf(background).map(({ code }) => code);
  return {
    memberId: facts.id,
    bloodGroup: facts.bloodGroup,
    spot: facts.geo ? cellOf(facts.geo) : cityKey,
    point: facts.geo && onSphere(facts.geo),
    cityKey,
    staleness: -facts.confirmedMonth,
    readyAt,
    wantsAlerts,
    card: toStoredCard(facts),
    ties: ties.join(' '),
    terms: termsOf(facts, background, [...ties, codeOf(facts.geo ? 'city' : 'cityOnly', cityKey)]),
  };
}

/** Lists those of these members who are donors and may be found. None of them may have a listing yet. */
export async function listDonors(ctx: Context, memberIds: string[]): Promise<void> {
  const listings = (await readSources(ctx, memberIds)).map(toListing);
  const cells = listings.flatMap(({ spot, point }) => (point ? [{ spot, point }] : []));
  await insertRows(ctx.db, 'donor_listings', listings);
  if (cells.length === 0) return;
  await sql`
    insert into donor_cells
    select * from json_populate_recordset(null::donor_cells, ${JSON.stringify(cells)}) order by spot
    on conflict do nothing`.execute(ctx.db);
}

/** Copies a member's listing afresh. Her row is locked, so two of these never overlap. */
export async function refreshListing(tx: Context, memberId: string): Promise<void> {
  await tx.db.deleteFrom('donorListings').where('memberId', '=', memberId).execute();
  await listDonors(tx, [memberId]);
}
