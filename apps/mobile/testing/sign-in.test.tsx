import { createHash } from 'node:crypto';
import * as WebBrowser from 'expo-web-browser';
import { router, Slot, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Platform, Text } from 'react-native';

import { signOut } from '@/api/session';
import en from '@/locales/en/session.json';
import { closeCache } from '@/store/query-cache';

import { scriptServer } from './token-server';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm: string, text: string) => crypto.hash(algorithm, text, 'base64'),
  };
});
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'standalone', expoConfig: { scheme: 'communitynetwork' } },
}));
jest.mock('@/platform/crash-reports', () => ({ startCrashReports: jest.fn(), reportError: jest.fn() }));

const ROUTES = {
  _layout: require('../app/_layout'),
  '(auth)/welcome': require('../app/(auth)/welcome'),
  '(auth)/auth': require('../app/(auth)/auth'),
  '(member)/_layout': { ...require('../app/(member)/_layout'), default: () => <Stack /> },
  '(member)/(tabs)/_layout': Slot,
  '(member)/(tabs)/index': () => <Text>Home</Text>,
  '(member)/requests/[id]': () => <Text>Request</Text>,
};

const browser = jest.mocked(WebBrowser.openAuthSessionAsync);

/** Gives the query of the page that the system's browser was asked to show. */
async function pressSignIn() {
  browser.mockClear();
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(browser).toHaveBeenCalled());
  return new URL(browser.mock.lastCall![0]).searchParams;
}

afterAll(closeCache);

test('a link opened while signed out leads through the system browser to its screen, above Home', async () => {
  const server = scriptServer();
  let close = (_result: WebBrowser.WebBrowserAuthSessionResult) => {};
  browser.mockReturnValue(new Promise((resolve) => (close = resolve)));
  renderRouter(ROUTES, { initialUrl: '/requests/7' });

  const asked = await pressSignIn();
  const answer = `?code=one-time&state=${asked.get('state')}`;
  await act(async () => {
    // Android hands the same redirect to the router as well.
    if (Platform.OS === 'android') router.navigate(`/auth${answer}`);
    close({ type: 'success', url: asked.get('redirect_uri') + answer });
  });
  await waitFor(() => expect(screen).toHavePathname('/requests/7'));

  expect(server.grants).toMatchObject([{ code: 'one-time', redirect_uri: 'communitynetwork://auth' }]);
  const challenge = createHash('sha256').update(server.grants[0]!.code_verifier!).digest('base64url');
  expect(Object.fromEntries(asked)).toMatchObject({
    code_challenge: challenge,
    code_challenge_method: 'S256',
  });
  act(() => router.back());
  expect(screen).toHavePathname('/');
});

test('a redirect that starts the app anew finishes the sign-in, and a forged one does not', async () => {
  const server = scriptServer();
  await signOut();
  browser.mockResolvedValue({ type: 'dismiss' } as never);
  const first = renderRouter(ROUTES, { initialUrl: '/auth?code=forged&state=guessed' });
  expect(await screen.findByText(en.errors.signIn)).toBeOnTheScreen();
  const state = (await pressSignIn()).get('state');
  first.unmount();

  renderRouter(ROUTES, { initialUrl: `/auth?code=second&state=${state}` });
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(server.grants.flatMap(({ code }) => code ?? [])).toEqual(['second']);
  expect(router.canGoBack()).toBe(false);
});
