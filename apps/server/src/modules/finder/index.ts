import type { Context } from '#platform/context';
import type { Feature } from '#platform/feature';

export async function refreshDonorListing(_tx: Context, _memberId: string): Promise<void> {}

export const finderFeature: Feature = {};
