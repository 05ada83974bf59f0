import type { Feature } from '#platform/feature';

export const eventsFeature: Feature = {};
