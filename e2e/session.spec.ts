import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { sendAlerts } from '../apps/server/src/modules/alerts';
import type { TestServer } from '../apps/server/testing/server';
import { expect, ok, test, unique } from './support/fixtures';
import { withOwnServer } from './support/own-server';
import { onboard, signUp } from './support/sign-up';

const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });
const stored = (page: Page): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));

function askForBlood(server: TestServer, memberId: string, targetId = randomUUID()): Promise<unknown> {
  const details = { bloodGroup: 'B-', units: 2, place: 'City Hospital' } as const;
  return sendAlerts(server.ctx, { kind: 'request:new', targetId, recipients: [memberId], details });
}

test('Acceptance check 1: New member setup', async ({ browser }) => {
  // Other tests post jobs and events, so the empty sections need a server of their own.
  await withOwnServer(browser, {}, async (server) => {
    const context = await browser.newContext({ baseURL: server.url });
    const page = await context.newPage();
    const failed: string[] = [];
    page.on('pageerror', ({ message }) => failed.push(message));
    page.on('response', (reply) => reply.status() >= 400 && failed.push(reply.url()));
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 23.81234, longitude: 90.41234 });
    await page.goto('/');
    await signUp(page, unique('newcomer'));

    await button(page, 'Use my location').click();
    await expect(button(page, 'Remove location')).toBeVisible();
    const saving = page.waitForRequest((request) => request.method() === 'PATCH');
    await onboard(page, 'Nusrat Jahan', unique('Town'));
    expect((await saving).postDataJSON()).toMatchObject({
      geo: { lat: 23.82, lng: 90.42 },
      timeZone: 'Asia/Dhaka',
    });

    await expect(page).toHaveURL(`${server.url}/`);
    await expect(page.getByText('Hello, Nusrat Jahan')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    for (const empty of ['No open requests', 'No events coming up', 'No new jobs'])
      await expect(page.getByText(empty)).toBeVisible();
    await page.waitForLoadState('networkidle');
    await expect(page.getByRole('alert')).toHaveCount(0);
    expect(failed).toEqual([]);
    await context.close();
  });
});

test('A link survives sign-up and onboarding, and the next member sees nothing of the first', async ({
  page,
  server,
}) => {
  await page.goto('/settings?from=link');
  await expect(page.getByText('Sign in to open the link you followed.')).toBeVisible();
  await signUp(page, unique('first'));
  await onboard(page, 'Firstmarker', 'Dhaka');
  await expect(page).toHaveURL(`${server.url}/settings?from=link`);
  await button(page, 'Back').click();
  await expect(page.getByText('Hello, Firstmarker')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('Firstmarker');

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  const revoked = page.waitForResponse((reply) => reply.request().method() === 'DELETE');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await revoked;
  expect(await page.context().cookies()).toEqual([]);

  await signUp(page, unique('second'));
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('');
  await onboard(page, 'Second Member', 'Dhaka');
  await expect(page.getByText('Hello, Second Member')).toBeVisible();
  expect((await stored(page)) + (await page.content())).not.toContain('Firstmarker');
});

test('An alert sent while the app was closed raises one banner, which opens its subject', async ({
  server,
  openAs,
}) => {
  const [member, requestId] = [await server.member(), randomUUID()];
  await askForBlood(server, member.id, requestId);
  const page = await openAs(member);
  await page.getByTestId('alert-banner').getByText('B− blood needed').click();
  await expect(page).toHaveURL(`${server.url}/requests/${requestId}`);
  await button(page, 'Back').click();
  await expect(button(page, 'Inbox')).toBeVisible();

  await askForBlood(server, member.id);
  await button(page, 'Dismiss alert').click();
  await expect(page.getByTestId('alert-banner')).toHaveCount(0);
  await button(page, 'Inbox, 1 new alert').click();
  await expect(page.getByText('B− blood needed')).toHaveCount(2);
  await expect(page.getByText('New', { exact: true })).toHaveCount(1);
  await expect.poll(async () => (await ok(member.get('/me/alerts/unseen'))).count).toBe(0);
});

test('The socket comes back with a fresh token after the old one has expired', async ({ server, openAs }) => {
  const member = await server.member();
  const page = await openAs(member);
  await expect.poll(() => server.ctx.realtime.isConnectedHere(member.id)).toBe(true);
  server.clock.advance({ days: 1 });
  for (const socket of server.ctx.realtime.io.sockets.sockets.values()) socket.conn.close();
  await askForBlood(server, member.id);
  await expect(page.getByTestId('alert-banner')).toContainText('B− blood needed');
});

test('A refresh that gets a 503 keeps the member signed in, and one that is refused does not', async ({
  server,
  openAs,
}) => {
  const member = await server.member({ displayName: 'Cached Member' });
  const page = await openAs(member);
  await expect.poll(() => stored(page)).toContain('Cached Member');

  await page.route('**/api/auth/session', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByText('Hello, Cached Member')).toBeVisible();
  await expect(page.getByText('Couldn’t load the latest.')).toBeVisible();
  await expect(button(page, 'Retry').last()).toBeVisible();

  await server.ctx.db.deleteFrom('signIns').where('memberId', '=', member.id).execute();
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Cached Member');
});

test('A sign-in redirect that this browser did not start is refused', async ({ page }) => {
  await page.goto('/auth?code=planted&state=planted');
  await expect(page.getByText('Sign-in didn’t finish.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeEnabled();
});
