import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from './support/fixtures';
import { withOwnServer } from './support/own-server';

const MARKERS = {
  name: 'Zahra Markername',
  phone: '1812345678',
  typed: 'markerpassword',
  query: 'markerquery',
};

test('Sentry gets errors and failed calls with nothing of the member, and a crash offers a way back', async ({
  browser,
}) => {
  const envelopes: string[] = [];
  const receiver = createServer(async (request, response) => {
    envelopes.push([request.url, JSON.stringify(request.headers), await text(request)].join('\n'));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  const SENTRY_DSN = `http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`;
  const received = (pattern: RegExp) => expect.poll(() => envelopes.join('\n')).toMatch(pattern);
  await withOwnServer(browser, { SENTRY_DSN }, async (server, signIn) => {
    const member = await server.member({ displayName: MARKERS.name, contactPhone: `0${MARKERS.phone}` });
    const page = await signIn(member.id);
    await page.goto(`/settings/password?q=${MARKERS.query}`);
    await page.getByLabel('Current password').fill(MARKERS.typed);
    await page.getByLabel('New password').fill(MARKERS.typed);
    await page.getByRole('button', { name: 'Save password' }).click();
    await received(/"route":"POST \/me\/password","status":400,"requestId":"[\w-]{36}"/);

    await page.evaluate((name) => void Promise.reject(new RangeError(`No room for ${name}`)), MARKERS.name);
    await received(/"type":"RangeError"/);

    // A reply that the screen cannot draw.
    const undrawable = { items: [{ id: member.id, displayName: { name: MARKERS.name } }], nextCursor: null };
    await page.route('**/api/me/blocks*', (route) => route.fulfill({ json: undrawable }));
    await page.goto('/settings/blocked');
    await expect(page.getByText('This screen stopped working')).toBeVisible();
    await received(/"type":"(Type)?Error"/);
    await page.getByRole('button', { name: 'Go to Home' }).click();
    await expect(page.getByRole('tab', { name: 'Blood' })).toBeVisible();

    for (const marker of [...Object.values(MARKERS), member.id])
      expect(envelopes.join('\n')).not.toContain(marker);
  }).finally(() => receiver.close());
});
