import type { Feature } from '#platform/feature';

export const deletionFeature: Feature = {};
