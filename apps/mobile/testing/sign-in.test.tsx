import { createHash } from 'node:crypto';
import * as WebBrowser from 'expo-web-browser';
import { router, Slot, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { finishSignIn } from '@/api/sign-in';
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
jest.mock('@/platform/crash-reports', () => ({ startCrashReports: jest.fn() }));

const ROUTES = {
  _layout: require('../app/_layout'),
  '(auth)/welcome': require('../app/(auth)/welcome'),
  '(auth)/auth': require('../app/(auth)/auth'),
  '(member)/_layout': { ...require('../app/(member)/_layout'), default: () => <Stack /> },
  '(member)/(tabs)/_layout': Slot,
  '(member)/(tabs)/index': () => <Text>Home</Text>,
  '(member)/requests/[id]': () => <Text>Request</Text>,
};

afterAll(closeCache);

test('a link opened while signed out leads through the system browser to its screen, above Home', async () => {
  const server = scriptServer();
  let asked = new URLSearchParams();
  jest.mocked(WebBrowser.openAuthSessionAsync).mockImplementation(async (url) => {
    asked = new URL(url).searchParams;
    return { type: 'success', url: `${asked.get('redirect_uri')}?code=one-time&state=${asked.get('state')}` };
  });
  renderRouter(ROUTES, { initialUrl: '/requests/7' });

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(screen).toHavePathname('/requests/7'));
  // Android hands the same redirect to the router as well.
  await finishSignIn({ code: 'one-time', state: asked.get('state')! });

  expect(server.grants).toMatchObject([{ code: 'one-time', redirect_uri: 'communitynetwork://auth' }]);
  const challenge = createHash('sha256').update(server.grants[0]!.code_verifier!).digest('base64url');
  expect(Object.fromEntries(asked)).toMatchObject({
    code_challenge: challenge,
    code_challenge_method: 'S256',
  });
  act(() => router.back());
  expect(screen).toHavePathname('/');
});
