import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OwnProfile } from '@community/domain/members';

import { MEMBER_KEY } from '@/constants/sign-in';
import { wipeCachedFiles } from '@/platform/cached-files';
import { refreshTokenStore } from '@/platform/refresh-token';
import { wipeAccountStorage } from '@/store/account-storage';
import { closeCache, ME_KEY, openCache, queryClient } from '@/store/query-cache';
import { useSession } from '@/store/session';

import { send } from './http';
import { endsSignIn, holdTokens, requestTokens, type Tokens } from './tokens';

/** Set from a sign-out until the server has heard of it, since a browser cannot delete its own HttpOnly cookie. */
const UNREVOKED_KEY = 'session:unrevoked';

let tokens: Tokens | null = null;
let revoking: Promise<void> = Promise.resolve();

/** The current sign-in's tokens, or null when nobody is signed in. */
export function currentTokens(): Tokens | null {
  return tokens;
}

async function enter(memberId: string, held: Tokens): Promise<void> {
  tokens = held;
  useSession.setState({ memberId, expired: false });
  await openCache();
}

async function leave({ expired }: { expired: boolean }): Promise<void> {
  const dropping = tokens?.drop();
  tokens = null;
  useSession.setState({ status: 'signedOut', memberId: null, expired });
  closeCache();
  await Promise.all([dropping, AsyncStorage.removeItem(MEMBER_KEY), wipeAccountStorage(), wipeCachedFiles()]);
}

const expire = (): void => void leave({ expired: true });

/** Ends a sign-in on the server. If the server cannot be reached, the next start tries again. */
async function revoke(kept: Record<string, string> | null): Promise<void> {
  try {
    if (kept) {
      const { access_token } = await requestTokens({ grant_type: 'refresh_token', ...kept });
      await send({
        method: 'DELETE',
        url: '/auth/session',
        headers: { Authorization: `Bearer ${access_token}` },
      });
    }
  } catch (error) {
    if (!endsSignIn(error)) return;
  }
  await AsyncStorage.removeItem(UNREVOKED_KEY);
}

/** Picks up the last run's sign-in from the device alone, so that the app opens without a network. */
export async function restoreSession(): Promise<void> {
  const memberId = await AsyncStorage.getItem(MEMBER_KEY);
  if (memberId) await enter(memberId, holdTokens(expire));
  else if (await AsyncStorage.getItem(UNREVOKED_KEY)) revoking = refreshTokenStore.read().then(revoke);
  useSession.setState({ status: memberId ? 'signedIn' : 'signedOut' });
}

/** What the sign-in page's redirect, and the request that opened it, prove together. */
export interface SignInGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Trades an authorization code for tokens and opens that member's account on this device. */
export async function signIn({ code, codeVerifier, redirectUri }: SignInGrant): Promise<void> {
  await revoking;
  const grant = { code, code_verifier: codeVerifier, redirect_uri: redirectUri };
  const reply = await requestTokens({ grant_type: 'authorization_code', ...grant });
  const me = await send<OwnProfile>({
    url: '/me',
    headers: { Authorization: `Bearer ${reply.access_token}` },
  });
  await refreshTokenStore.save(reply.refresh_token);
  await Promise.all([AsyncStorage.removeItem(UNREVOKED_KEY), wipeAccountStorage()]);
  await AsyncStorage.setItem(MEMBER_KEY, me.id);
  await enter(me.id, holdTokens(expire, reply));
  queryClient.setQueryData(ME_KEY, me);
  useSession.setState({ status: 'signedIn' });
}

/** Wipes the account from this device at once, then tells the server. */
export async function signOut(): Promise<void> {
  const kept = await refreshTokenStore.read();
  await AsyncStorage.setItem(UNREVOKED_KEY, 'true');
  await leave({ expired: false });
  revoking = revoke(kept);
}
