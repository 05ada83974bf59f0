import type { Feature } from '#platform/feature';
import { purgeDue } from './deletion';
import { routes } from './routes';
import { migrations } from './tables';

export { reapplyDeletions, requestDeletion } from './deletion';

export const deletionFeature: Feature = { migrations, routes, sweep: purgeDue };
