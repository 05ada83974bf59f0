import type { Feature } from '#platform/feature';

export const resumesFeature: Feature = {};
