import type { Feature } from '#platform/feature';

export const finderFeature: Feature = {};
