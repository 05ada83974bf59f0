import { notFound, refuse } from '../errors';
import type { Authenticate } from '../viewer';
import type { Api } from './api';

/** Closes every route to all but members, unless its `config.access` says otherwise. */
export function guardAccess(api: Api, authenticate: Authenticate): void {
  api.decorateRequest('viewer');
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = token ? await authenticate(token) : null;
    if (!viewer) throw refuse(401, 'unauthorized', 'common.unauthorized');
    if (access === 'moderator' && !viewer.moderator) throw notFound();
    if (access !== 'signedIn' && !viewer.onboarded)
      throw refuse(403, 'onboardingNeeded', 'common.onboardingNeeded');
    request.viewer = viewer;
  });
}
