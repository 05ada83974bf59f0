import type { Feature } from '#platform/feature';
import { routes } from './routes';
import { migrations } from './tables';
import { exportContactViews } from './views';

export const contactsFeature: Feature = { migrations, routes, exportMember: exportContactViews };
