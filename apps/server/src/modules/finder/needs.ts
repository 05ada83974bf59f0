import type { BloodGroup } from '@community/domain/blood';
import type { GeoPoint, Page, PageQuery } from '@community/domain/core';
import { ALERT_RADIUS_KM, type DonorItem } from '@community/domain/finder';
import type { Context } from '#platform/context';
import { spend, type Caller } from '#platform/limits';
import { readPage } from '#platform/paging';
import type { Viewer } from '#platform/viewer';
import { donorKey, matchIds, type Criteria } from './matching';
import { asItems, DONOR_PAGES, readCards } from './search';

/** What matching needs of a blood request. */
export interface Need {
  ownerId: string;
  bloodGroup: BloodGroup;
  cityKey: string;
  geo: GeoPoint | null;
}

/** Ready, compatible donors within the radius, or in the same city when either side has no point. */
function criteriaOf({ ownerId, bloodGroup, cityKey, geo }: Need, except: string[] = []): Criteria {
  return {
    memberId: ownerId,
    patient: bloodGroup,
    circle: geo && { centre: geo, radiusKm: ALERT_RADIUS_KM },
    cityKey,
    except: [ownerId, ...except],
  };
}

/** The first donors to alert. Those in `except`, and those who want no alerts, are left out before the cut. */
export function findRecipients(
  ctx: Context,
  need: Need,
  { limit, except }: { limit: number; except?: string[] },
): Promise<string[]> {
  return matchIds(ctx, { ...criteriaOf(need, except), wantsAlerts: true }, limit);
}

/** A page of a request's donors, in the order of its alerts. */
export async function pageDonorsFor(
  ctx: Context,
  caller: Caller & { viewer: Viewer },
  need: Need,
  page: PageQuery,
): Promise<Page<DonorItem>> {
  const { viewer } = caller;
  await spend(ctx, DONOR_PAGES, caller);
  const criteria = {
    ...criteriaOf(need),
    memberId: viewer.id,
    ownerId: viewer.id === need.ownerId ? undefined : need.ownerId,
  };
  return readPage(page, donorKey, (window) => readCards(ctx, viewer, criteria, window).then(asItems));
}
