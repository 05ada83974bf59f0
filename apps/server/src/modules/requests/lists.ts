import { patientGroupsFor } from '@community/domain/blood';
import { calendarDate, recordId, type GeoPoint, type Page, type PageQuery } from '@community/domain/core';
import { ALERT_RADIUS_KM } from '@community/domain/finder';
import type { RequestFilters, RequestSummary } from '@community/domain/requests';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { readDonor } from '#modules/donors';
import { cityKeyOf } from '#modules/places';
import type { Context } from '#platform/context';
import { kmFrom, withinKm } from '#platform/distance';
import { pageInTimeOrder, readPage, type TimeOrder } from '#platform/paging';
import type { Viewer } from '#platform/viewer';
import { isOpen, onShowTo, readableBy, selectSummaries, type SummaryQuery } from './queries';

const NEWEST_FIRST: TimeOrder = { time: 'requests.createdAt', id: 'requests.id', direction: 'desc' };
/** Stands in for an unknown distance, so that same-city requests without one come last. */
const UNMEASURED_KM = 1000;

const nearnessKey = z.tuple([z.int32(), calendarDate, recordId]);

/** The alerts' rule from the donor's side: the radius when both have a point, and otherwise the city. */
function withinReach(cityKey: string, geo: GeoPoint | null): RawBuilder<boolean> {
  if (!geo) return sql`city_key = ${cityKey}`;
  return sql`((lat is null and city_key = ${cityKey}) or ${withinKm(geo, ALERT_RADIUS_KM)})`;
}

/** What a ready donor can answer: nearest first, then the soonest needed. */
async function pageAnswerable(
  ctx: Context,
  viewer: Viewer,
  open: SummaryQuery,
  page: PageQuery,
): Promise<Page<RequestSummary>> {
  const donor = await readDonor(ctx, viewer.id);
  return readPage(page, nearnessKey, async ({ after, offset, limit }) => {
    if (donor?.status !== 'ready') return [];
    // Whole metres, so that places which are equally far compare as equal.
    const metres = sql<number>`round(1000 * coalesce(${donor.geo && kmFrom(donor.geo)}, ${UNMEASURED_KM}::float8))::int`;
    const rest = after
      ? open.where(
          sql<boolean>`(${metres}, needed_by, id) > (${after[0]}::int, ${after[1]}::date, ${after[2]}::uuid)`,
        )
      : open;
    const rows = await rest
      .select(metres.as('metres'))
      .where('ownerId', '<>', viewer.id)
      .where('bloodGroup', 'in', patientGroupsFor(donor.bloodGroup))
      .where(withinReach(cityKeyOf(donor.country, donor.city), donor.geo))
      .orderBy('metres')
      .orderBy('neededBy')
      .orderBy('id')
      .offset(offset)
      .limit(limit)
      .execute();
    return rows.map(({ metres, ...item }) => ({
      item,
      key: [metres, item.neededBy, item.id] as z.output<typeof nearnessKey>,
    }));
  });
}

function selectFiltered(ctx: Context, viewer: Viewer, filters: RequestFilters): SummaryQuery {
  const { bloodGroup, city, country, status } = filters;
  let query = selectSummaries(ctx, viewer.id);
  if (status) query = query.where(isOpen(ctx));
  if (bloodGroup) query = query.where('bloodGroup', '=', bloodGroup);
  if (city) return query.where('cityKey', '=', cityKeyOf(country ?? viewer.country, city));
  return country ? query.where('country', '=', country) : query;
}

export function listRequests(
  ctx: Context,
  viewer: Viewer,
  filters: RequestFilters,
): Promise<Page<RequestSummary>> {
  const requests = selectFiltered(ctx, viewer, filters);
  const open = requests.where(isOpen(ctx)).where(onShowTo(viewer.id));
  switch (filters.view) {
    case 'answerable':
      return pageAnswerable(ctx, viewer, open, filters);
    case 'mine':
      return pageInTimeOrder(requests.where('ownerId', '=', viewer.id), NEWEST_FIRST, filters);
    case 'offers':
      return pageInTimeOrder(
        requests
          .innerJoin('responses', 'responses.requestId', 'requests.id')
          .where('responses.donorId', '=', viewer.id)
          .where(readableBy(viewer.id)),
        { time: 'responses.createdAt', id: 'responses.id', direction: 'desc' },
        filters,
      );
    default:
      return pageInTimeOrder(open, NEWEST_FIRST, filters);
  }
}
