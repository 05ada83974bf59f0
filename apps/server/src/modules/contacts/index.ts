import type { Feature } from '#platform/feature';

export const contactsFeature: Feature = {};
