import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@community/domain/core';
import { describe, expect, it } from 'vitest';
import { createClient, ok, type Client, type Json, type Reply } from '#testing/client';
import { callTokenEndpoint, passThrough, startSignIn } from '#testing/sign-in';
import { connectSocket } from '#testing/socket';
import { serverForFile } from '#testing/suite';
import { issueResetLink } from './index';

const EXPO_ORIGIN = 'http://localhost:8081';
const server = await serverForFile({
  env: { AUTH_REDIRECTS: `${EXPO_ORIGIN}/auth`, TRUSTED_PROXIES: '127.0.0.1' },
});
const { signedOut } = server;
const password = 'three green boats';

const holding = (tokens: Json): Client => createClient(server.url, async () => tokens.access_token);
const meStatus = async (tokens: Json): Promise<number> => (await holding(tokens).get('/me')).status;
const refresh = (tokens: Json): Promise<Reply> =>
  callTokenEndpoint(signedOut, { grant_type: 'refresh_token', refresh_token: tokens.refresh_token });
const submit = (page: string, fields: Record<string, string>, client = signedOut): Promise<Reply> =>
  startSignIn(client).submit(page, fields);
const from = (address: string): Client => ({
  ...signedOut,
  post: (path, body) => signedOut.post(path, body, { 'x-forwarded-for': address }),
});

async function signUp(username: string = randomUUID()): Promise<Json> {
  return { username, ...(await passThrough(signedOut, 'register', { username, password, terms: 'on' })) };
}

describe('the sign-in pages', () => {
  it('signs a new member up, and later in again', async () => {
    const first = await signUp();
    const second = await passThrough(signedOut, 'authorize', { username: first.username, password });
    expect(second).toMatchObject({ expires_in: 900, refresh_token: expect.any(String) });
    const me = await ok(holding(first).get('/me'));
    expect(await ok(holding(second).get('/me'))).toMatchObject({ id: me.id, onboarded: false });
  });

  it('hands the state back with the code', async () => {
    const reply = await submit('register', { username: randomUUID(), password, terms: 'on' });
    expect(reply.headers.get('location')).toMatch(/^communitynetwork:\/\/auth\?code=\w+&state=state-1$/);
  });

  it.each([
    ['Ayesha.K', ' ayesha.k '],
    ['রাফি১২', 'রাফি12'],
    ['বগু\u09DCা', 'বগু\u09A1\u09BCা'],
    ['D’Costa  Maria', "d'costa maria"],
    ['Emma@Example.org', 'ｅｍｍａ@example.org\u200B'],
  ])('takes %s and %s for one username', async (chosen, typed) => {
    await signUp(chosen);
    expect((await submit('authorize', { username: typed, password })).status).toBe(303);
    expect((await submit('register', { username: typed, password, terms: 'on' })).body).toContain('is taken');
  });

  it('shows each mistake, and keeps the username as text but not the password', async () => {
    const { status, body } = await submit('register', { username: '"><script>', password: 'tiny1' });
    expect(status).toBe(400);
    for (const text of ['Use letters', 'at least 8', 'Tick this box', 'value="&quot;&gt;&lt;script&gt;"'])
      expect(body).toContain(text);
    expect(body).not.toMatch(/<script|tiny1/);
  });

  it('speaks Bengali when the app or the browser asks', async () => {
    expect((await startSignIn(signedOut, { ui_locales: 'bn-BD en' }).show('authorize')).body).toContain(
      'ইউজারনেম',
    );
    expect((await signedOut.get('/auth/authorize', { 'accept-language': 'bn' })).body).toContain('অসম্পূর্ণ');
  });

  it.each<Record<string, string>>([
    { redirect_uri: 'https://elsewhere.example/auth' },
    { redirect_uri: 'communitynetwork://auth/more' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
    { client_id: 'other' },
  ])('shows no form and gives no code for %o', async (query) => {
    const flow = startSignIn(signedOut, query);
    const posted = await flow.submit('register', { username: randomUUID(), password, terms: 'on' });
    for (const reply of [await flow.show('authorize'), posted]) {
      expect([reply.status, reply.headers.get('location')]).toEqual([400, null]);
      expect(reply.body).not.toContain('<form');
    }
  });

  it('returns to the web app under either loopback name, and to a listed redirect', async () => {
    for (const origin of [server.url, server.url.replace('127.0.0.1', 'localhost'), EXPO_ORIGIN])
      expect((await startSignIn(signedOut, { redirect_uri: `${origin}/auth` }).show('register')).status).toBe(
        200,
      );
  });

  it('allows 400 sign-ups from one address within a minute', { timeout: 120_000 }, async () => {
    const campus = from('198.51.100.7');
    const statuses = new Set<number>();
    for (let batch = 0; batch < 20; batch += 1) {
      server.clock.set('2027-03-01T10:00:00Z');
      const replies = Array.from({ length: 20 }, () =>
        submit('register', { username: randomUUID(), password, terms: 'on' }, campus),
      );
      for (const { status } of await Promise.all(replies)) statuses.add(status);
    }
    expect([...statuses]).toEqual([303]);
  });

  it('slows wrong passwords from one network, and never locks the member out', async () => {
    const { username } = await signUp();
    const statuses: number[] = [];
    for (let host = 1; host <= 6; host += 1) {
      server.clock.set('2027-03-01T10:00:00Z');
      statuses.push(
        (await submit('authorize', { username, password: 'wrong' }, from(`2001:db8::${host}`))).status,
      );
    }
    expect(statuses).toEqual([400, 400, 400, 400, 400, 429]);
    expect((await submit('authorize', { username, password })).status).toBe(303);
    server.clock.advance({ ms: MINUTE_MS });
    expect((await submit('authorize', { username, password }, from('2001:db8::1'))).status).toBe(303);
  });
});

describe('codes and tokens', () => {
  it('accepts a code once, even when it is sent twice at a time', async () => {
    const flow = startSignIn(signedOut);
    const redirect = await flow.submit('register', { username: randomUUID(), password, terms: 'on' });
    const replies = await Promise.all([flow.exchange(redirect), flow.exchange(redirect)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a code with a wrong verifier, with none, and after five minutes', async () => {
    const { username } = await signUp();
    const flow = startSignIn(signedOut);
    const signIn = (): Promise<Reply> => flow.submit('authorize', { username, password });
    for (const code_verifier of ['x'.repeat(43), ''])
      expect((await flow.exchange(await signIn(), { code_verifier })).status).toBe(400);
    const late = await signIn();
    server.clock.advance({ ms: 6 * MINUTE_MS });
    expect((await flow.exchange(late)).body.error.code).toBe('invalid_grant');
  });

  it('renews an expired access token, through a sweep', async () => {
    const tokens = await signUp();
    server.clock.advance({ days: 100 });
    await server.sweep();
    expect(await meStatus(tokens)).toBe(401);
    expect(await meStatus(await ok(refresh(tokens)))).toBe(200);
  });

  it('accepts a rotated token briefly, and ends the sign-in on later reuse', async () => {
    const tokens = await signUp();
    const [kept] = await Promise.all([ok(refresh(tokens)), ok(refresh(tokens))]);
    server.clock.advance({ ms: 2 * MINUTE_MS });
    const newest = await ok(refresh(kept));
    expect((await refresh(tokens)).status).toBe(400);
    expect([await meStatus(newest), (await refresh(newest)).status]).toEqual([401, 400]);
  });

  it('ends one sign-in and its socket at sign-out, and no other', async () => {
    const phone = await signUp();
    const laptop = await passThrough(signedOut, 'authorize', { username: phone.username, password });
    const { socket } = await connectSocket(server.url, phone.access_token);
    const closed = new Promise((resolve) => socket.once('disconnect', resolve));
    await ok(holding(phone).delete('/auth/session'));
    await closed;
    expect([await meStatus(phone), (await refresh(phone)).status, await meStatus(laptop)]).toEqual([
      401, 400, 200,
    ]);
  });

  it("keeps a browser's refresh token in a cookie that only the app's origins can use", async () => {
    const grant = { grant_type: 'refresh_token', cookie: 'true' };
    const first = await callTokenEndpoint(signedOut, {
      ...grant,
      refresh_token: (await signUp()).refresh_token,
    });
    const setCookie = first.headers.get('set-cookie') ?? '';
    expect(setCookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect(first.body).not.toHaveProperty('refresh_token');

    const cookie = setCookie.split(';')[0] ?? '';
    const foreign = await callTokenEndpoint(signedOut, grant, {
      cookie,
      origin: 'https://elsewhere.example',
    });
    expect([foreign.status, foreign.headers.get('access-control-allow-origin')]).toEqual([403, null]);
    const second = await callTokenEndpoint(signedOut, grant, { cookie, origin: EXPO_ORIGIN });
    expect(second.headers.get('access-control-allow-origin')).toBe(EXPO_ORIGIN);
    expect((await holding(second.body).delete('/auth/session')).headers.get('set-cookie')).toMatch(
      /^refresh_token=;/,
    );
    expect((await callTokenEndpoint(signedOut, grant)).status).toBe(400);
  });
});

describe('a new password', () => {
  const next = 'four yellow kites';

  it('needs the current one, and ends the other sign-ins', async () => {
    const phone = await signUp();
    const laptop = await passThrough(signedOut, 'authorize', { username: phone.username, password });
    const wrong = await holding(phone).post('/me/password', { currentPassword: 'guess', newPassword: next });
    expect(wrong.body.error.fields).toHaveProperty('currentPassword');
    await ok(holding(phone).post('/me/password', { currentPassword: password, newPassword: next }));
    expect([await meStatus(phone), await meStatus(laptop)]).toEqual([200, 401]);
    expect((await submit('authorize', { username: phone.username, password })).status).toBe(400);
    expect((await submit('authorize', { username: phone.username, password: next })).status).toBe(303);
  });

  it('can be bought once with a recovery code, however it is typed', async () => {
    const lost = await signUp();
    const replaced = await ok(holding(lost).post('/me/recovery-codes', { password }));
    const { codes } = await ok(holding(lost).post('/me/recovery-codes', { password }));
    const form = {
      username: lost.username,
      password: next,
      code: codes[0].toLowerCase().replaceAll('-', ' '),
    };
    const recovered = await passThrough(signedOut, 'recover', form);
    expect(await meStatus(lost)).toBe(401);
    expect((await ok(holding(recovered).get('/me/account'))).recoveryCodesLeft).toBe(7);
    for (const code of [codes[0], replaced.codes[0]])
      expect((await submit('recover', { ...form, code })).status).toBe(400);
  });

  it("can be set once with an operator's link, within a day", async () => {
    const lost = await signUp();
    const { id } = await ok(holding(lost).get('/me'));
    const issue = async (): Promise<string> =>
      (await issueResetLink(server.ctx, id)).replace(`${server.url}/api`, '');
    const link = await issue();
    expect((await signedOut.get(link)).body).toContain('New password');
    const replies = await Promise.all(
      [1, 2].map(() => signedOut.post(link, new URLSearchParams({ password: next }))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(await meStatus(lost)).toBe(401);
    expect((await submit('authorize', { username: lost.username, password: next })).status).toBe(303);

    const stale = await issue();
    server.clock.advance({ days: 2 });
    expect((await signedOut.get(stale)).body).toContain('has expired');
  });
});
