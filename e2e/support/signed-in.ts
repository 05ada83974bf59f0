import type { BrowserContextOptions } from '@playwright/test';
import { openSignIn } from '../../apps/server/src/modules/accounts';
import type { TestServer } from '../../apps/server/testing/server';

/** What a browser holds after a member has signed in: the refresh cookie, and whose it is. */
export async function signedInState(
  server: Pick<TestServer, 'ctx' | 'url'>,
  memberId: string,
): Promise<BrowserContextOptions['storageState']> {
  const { refreshToken } = await openSignIn(server.ctx, memberId);
  const cookie = { name: 'refresh_token', value: refreshToken, domain: '127.0.0.1', path: '/api/auth' };
  return {
    cookies: [{ ...cookie, expires: -1, httpOnly: true, secure: false, sameSite: 'Strict' }],
    origins: [{ origin: server.url, localStorage: [{ name: 'session:member', value: memberId }] }],
  };
}
