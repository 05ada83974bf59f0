import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppState, DeviceEventEmitter } from 'react-native';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import { io } from 'socket.io-client';

import { watchDeviceState } from '@/platform/device-state';
import { accountStorage } from '@/store/account-storage';
import { closeCache, ME_KEY, queryClient } from '@/store/query-cache';
import { useSession } from '@/store/session';

import { disk } from '../../testing/file-system';
import { ME, scriptServer } from '../../testing/token-server';
import { api } from './client';
import { http } from './http';
import { uploadPhoto } from './photos';
import { joinRoom, openSocket } from './realtime';
import { currentTokens, restoreSession, signIn, signOut } from './session';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
// axios looks for these as it loads. A phone has React Native's, and jest has Node's or none.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

let server: ReturnType<typeof scriptServer>;
const refreshes = () => server.grants.filter((grant) => grant.grant_type === 'refresh_token');
const keptToken = () => SecureStore.getItemAsync('refreshToken');
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  server = scriptServer();
  await signIn({ code: 'code', codeVerifier: 'verifier', redirectUri: 'communitynetwork://auth' });
});
afterEach(closeCache);

test('five calls refused together, one of them late, share one refresh', async () => {
  server.valid = 'another';
  const early = Promise.all(['/a', '/b', '/c', '/d'].map((path) => api.get(path)));
  server.held['/late'] = early;
  await expect(api.get('/late')).resolves.toMatchObject({ url: '/late' });
  expect(await early).toHaveLength(4);
  expect(refreshes()).toMatchObject([{ refresh_token: 'refresh-1' }]);
  expect(await keptToken()).toBe('refresh-2');
});

test('a refused refresh settles every waiting call and wipes the account', async () => {
  await accountStorage.setItem('draft', 'marker');
  disk.set('file:///cache/ImagePicker/1.jpg', 'photo');
  Object.assign(server, { valid: 'another', tokenStatus: 400 });
  const results = await Promise.allSettled([api.get('/a'), api.post('/b')]);
  expect(results).toMatchObject([{ reason: { code: 'signedOut' } }, { reason: { code: 'signedOut' } }]);
  expect(useSession.getState()).toMatchObject({ status: 'signedOut', expired: true });
  expect(await keptToken()).toBeNull();
  await waitFor(async () => expect(await everythingStored()).not.toContain('marker'));
  expect(disk.size).toBe(0);
});

test('a keystore that cannot be read does not stop her signing out', async () => {
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Could not decrypt the value'));
  await signOut();
  expect(useSession.getState().status).toBe('signedOut');
  expect(await keptToken()).toBeNull();
});

test("a photo reaches the phone's networking as a file part, to be read from the disk", async () => {
  http.defaults.adapter = 'xhr';
  const sending = jest.spyOn(Networking, 'sendRequest').mockImplementation((...call) => call[8](1));
  const uploaded = uploadPhoto('file:///cache/1.jpg');
  await waitFor(() => expect(sending).toHaveBeenCalled());
  const [method, , url, headers, form] = sending.mock.lastCall!;
  expect([method, url]).toEqual(['POST', expect.stringMatching(/^http.+\/api\/media$/)]);
  expect(headers.authorization).toBe('Bearer access-1');
  // Android refuses to send parts under any other type.
  expect(headers['content-type'] ?? 'multipart/form-data').toBe('multipart/form-data');
  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///cache/1.jpg',
      headers: {
        'content-disposition': expect.stringMatching(/name="file"; filename="photo.jpg"/),
        'content-type': 'image/jpeg',
      },
    },
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [1, 201, {}, url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [1, '{"url":"/api/media/1"}']);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [1, null]);
  expect(await uploaded).toBe('/api/media/1');
});

test.each([503, 429])('a refresh that gets a %i signs nobody out', async (tokenStatus) => {
  Object.assign(server, { valid: 'another', tokenStatus });
  await expect(api.get('/a')).rejects.toMatchObject({ status: tokenStatus });
  expect(useSession.getState().status).toBe('signedIn');
  server.tokenStatus = 200;
  await expect(api.get('/a')).resolves.toBeDefined();
});

test('a reply that arrives after sign-out reaches nobody', async () => {
  let release = (_?: unknown) => {};
  server.held['/slow'] = new Promise((resolve) => (release = resolve));
  const slow = api.get('/slow');
  await signOut();
  release();
  await expect(slow).rejects.toMatchObject({ code: 'signedOut' });
  expect(await keptToken()).toBeNull();
  await waitFor(() => expect(server.calls).toContain('delete /auth/session'));
});

test('a restart shows first pages from the device, which holds no token and no number of another member', async () => {
  const pages = [{ items: [{ id: 'one', contactPhone: 'hidden-phone' }] }, { items: [{ id: 'two' }] }];
  queryClient.setQueryData(['list'], { pages, pageParams: [null, 'next'] });
  await queryClient.fetchQuery({
    queryKey: ['private'],
    queryFn: () => 'hidden-query',
    meta: { persist: false },
  });
  await queryClient.fetchQuery({
    queryKey: ['answered'],
    queryFn: () => ({ contactPhone: 'kept-phone' }),
    meta: { keepsContact: true },
  });
  await waitFor(async () => expect(await everythingStored()).toContain('kept-phone'), { timeout: 10_000 });
  expect(await everythingStored()).not.toMatch(/hidden-|refresh-1|access-1/);

  closeCache();
  server.calls.length = 0;
  await restoreSession();
  expect(queryClient.getQueryData(ME_KEY)).toEqual(ME);
  expect(queryClient.getQueryData(['list'])).toEqual({
    pages: [{ items: [{ id: 'one' }] }],
    pageParams: [null],
  });
  expect(server.calls).toEqual([]);
});

test('back in the foreground, the socket reconnects with a fresh token and rejoins its rooms', async () => {
  const handlers: [string, () => void][] = [];
  const socket = {
    connected: false,
    auth: (_answer: (auth: object) => void) => {},
    emit: jest.fn(),
    onAny: jest.fn(),
    on: (event: string, handler: () => void) => handlers.push([event, handler]),
    off: () => socket,
    disconnect: () => socket,
    connect: jest.fn(),
  };
  jest.mocked(io).mockReturnValue(socket as never);
  const watching = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  watchDeviceState();
  const close = openSocket(currentTokens()!);
  const leave = joinRoom('event:1');
  const changeState = watching.mock.lastCall![1];

  changeState('background');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  socket.connect.mockClear();
  changeState('active');
  expect(socket.connect).toHaveBeenCalledTimes(1);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  await expect(new Promise(socket.auth)).resolves.toEqual({ token: 'access-2' });
  handlers.filter(([event]) => event === 'connect').forEach(([, handler]) => handler());
  expect(socket.emit.mock.calls).toEqual([['room:join', 'event:1']]);

  later.mockRestore();
  leave();
  close();
  focusManager.setFocused(undefined);
});
