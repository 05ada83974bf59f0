import { i18n } from '@/config/i18n';
import { CLIENT_ID } from '@/constants/sign-in';
import { refreshTokenStore } from '@/platform/refresh-token';

import { ApiError, isRefusal } from './errors';
import { send } from './http';

/** A token this close to its end is renewed before use, which saves a refused call. */
const EXPIRY_MARGIN_MS = 15_000;

interface TokenReply {
  access_token: string;
  refresh_token?: string;
  expires_in: number;
}

/** The tokens of one sign-in. A new sign-in gets a new object, so a late reply can never reach the next member. */
export interface Tokens {
  /** A usable access token. Pass one that the server refused to get a different one. */
  access(refused?: string): Promise<string>;
  /** Forgets the tokens on this device. */
  drop(): Promise<void>;
}

/** The error of a call that was made, or answered, after its sign-in ended. */
export function signedOut(): ApiError {
  return new ApiError({
    kind: 'refused',
    status: 401,
    code: 'signedOut',
    message: i18n.t('session:expired'),
  });
}

/** Calls the token endpoint with one OAuth grant. */
export function requestTokens(grant: Record<string, string>): Promise<TokenReply> {
  return send({
    method: 'POST',
    url: '/auth/session',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: new URLSearchParams({ client_id: CLIENT_ID, ...refreshTokenStore.fields, ...grant }).toString(),
  });
}

/** Whether the server said that the sign-in is over. A rate limit or a proxy's refusal says no such thing. */
export function endsSignIn(error: unknown): boolean {
  return isRefusal(error) && (error.status === 400 || error.status === 401);
}

const accessOf = (reply: TokenReply): { token: string; usableUntil: number } => ({
  token: reply.access_token,
  usableUntil: Date.now() + reply.expires_in * 1000 - EXPIRY_MARGIN_MS,
});

/** Keeps one sign-in's tokens fresh, one refresh at a time. `onEnded` runs when the server refuses a refresh. */
export function holdTokens(onEnded: () => void, first?: TokenReply): Tokens {
  let current = first && accessOf(first);
  let refreshing: Promise<string> | undefined;
  let dropped = false;

  async function refresh(): Promise<string> {
    const kept = await refreshTokenStore.read();
    if (!kept || dropped) throw signedOut();
    const reply = await requestTokens({ grant_type: 'refresh_token', ...kept });
    if (dropped) throw signedOut();
    await refreshTokenStore.save(reply.refresh_token);
    current = accessOf(reply);
    return current.token;
  }

  function giveUp(error: unknown): never {
    if (!endsSignIn(error)) throw error;
    if (!dropped) onEnded();
    throw signedOut();
  }

  return {
    async access(refused) {
      if (current?.token === refused) current = undefined;
      if (current && Date.now() < current.usableUntil) return current.token;
      refreshing ??= refresh()
        .catch(giveUp)
        .finally(() => (refreshing = undefined));
      return refreshing;
    },
    drop() {
      dropped = true;
      current = undefined;
      return refreshTokenStore.clear();
    },
  };
}
