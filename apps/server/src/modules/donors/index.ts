import type { Feature } from '#platform/feature';

export const donorsFeature: Feature = {};
