import type { Feature } from '#platform/feature';

export const jobsFeature: Feature = {};
