import type { Feature } from '#platform/feature';
import { migrations } from './tables';

export { createAuthenticator, openSignIn } from './sign-ins';

export const accountsFeature: Feature = { migrations };
