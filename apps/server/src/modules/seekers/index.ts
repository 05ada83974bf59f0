import type { Feature } from '#platform/feature';

export const seekersFeature: Feature = {};
