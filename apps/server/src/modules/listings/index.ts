import type { Feature } from '#platform/feature';

export const listingsFeature: Feature = {};
