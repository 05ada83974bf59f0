import AsyncStorage from '@react-native-async-storage/async-storage';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { i18n } from '@/config/i18n';
import { serverUrl } from '@/config/server';
import { CLIENT_ID } from '@/constants/sign-in';
import { showSignInPage } from '@/platform/sign-in-page';

import { signIn } from './session';

/** Stored, because the web build unloads while the page is shown, and Android may end the app meanwhile. */
const ATTEMPT_KEY = 'session:attempt';

export type SignInPage = 'authorize' | 'register';
export type SignInAnswer = { code?: string; state?: string };

let latest: { code?: string; finished: Promise<void> } | undefined;

/** Sends the member to the server's sign-in or sign-up page, with a new PKCE challenge. */
export async function beginSignIn(page: SignInPage): Promise<void> {
  const redirectUri = makeRedirectUri({ native: 'communitynetwork://auth', path: 'auth' });
  const request = new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri,
    extraParams: { ui_locales: i18n.language },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: serverUrl(`/api/auth/${page}`) });
  const { state, codeVerifier } = request;
  await AsyncStorage.setItem(ATTEMPT_KEY, JSON.stringify({ state, codeVerifier, redirectUri }));
  const answer = await showSignInPage(request, url);
  if (answer) await finishSignIn(answer);
}

async function redeem({ code, state }: SignInAnswer): Promise<void> {
  const attempt = JSON.parse((await AsyncStorage.getItem(ATTEMPT_KEY)) ?? '{}');
  if (!code || !state || attempt.state !== state) throw new Error('This device did not start that sign-in.');
  await AsyncStorage.removeItem(ATTEMPT_KEY);
  await signIn({ code, codeVerifier: attempt.codeVerifier, redirectUri: attempt.redirectUri });
}

/** Redeems the redirect's code, once: Android hands it both to the browser's promise and to the router. */
export function finishSignIn(answer: SignInAnswer): Promise<void> {
  if (!latest || latest.code !== answer.code) latest = { code: answer.code, finished: redeem(answer) };
  return latest.finished;
}
