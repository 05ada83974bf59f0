import type { Feature } from '#platform/feature';
import { routes } from './routes';

export { cityKeyOf } from './city-key';

export const placesFeature: Feature = { routes };
