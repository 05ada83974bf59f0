import type { Feature } from '#platform/feature';

export const searchFeature: Feature = {};
