import type { Feature } from '#platform/feature';

export const moderationFeature: Feature = {};
