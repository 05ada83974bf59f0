import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { http } from '@/api/http';

export const ME = {
  id: 'member-1',
  onboarded: true,
  displayName: 'Rumi',
  photoUrl: null,
  locationEnabled: true,
};

/**
 * Scripted replies at the axios adapter, for the races and phone paths that a browser cannot show.
 * The browser tests make the same calls to the real server.
 */
export function scriptServer() {
  const server = {
    issued: 0,
    /** The one access token that is accepted. */
    valid: '',
    tokenStatus: 200,
    grants: [] as Record<string, string>[],
    calls: [] as string[],
    /** Replies to these paths wait for their promise. */
    held: {} as Record<string, Promise<unknown>>,
  };

  function answer({ method, url, data, headers }: InternalAxiosRequestConfig): [number, unknown] {
    server.calls.push(`${method} ${url}`);
    if (method === 'post' && url === '/auth/session') {
      server.grants.push(Object.fromEntries(new URLSearchParams(data)));
      if (server.tokenStatus !== 200) return [server.tokenStatus, {}];
      server.valid = `access-${++server.issued}`;
      return [
        200,
        { access_token: server.valid, refresh_token: `refresh-${server.issued}`, expires_in: 900 },
      ];
    }
    if (headers.Authorization !== `Bearer ${server.valid}`) return [401, {}];
    return [200, url === '/me' ? ME : { url, count: 0, items: [], nextCursor: null }];
  }

  http.defaults.adapter = async (config) => {
    const [status, data] = answer(config);
    await server.held[config.url ?? ''];
    const response = { status, statusText: '', data, headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };
  return server;
}
