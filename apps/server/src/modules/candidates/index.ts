import type { Feature } from '#platform/feature';

export const candidatesFeature: Feature = {};
