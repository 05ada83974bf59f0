import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import type { Page, Request } from '@playwright/test';
import type { DemoCommunity } from '../apps/server/src/demo/community';
import { populate } from '../apps/server/src/demo/community/seed';
import { DESK } from '../apps/server/testing/listings';
import type { TestServer } from '../apps/server/testing/server';
import { addNeed } from './support/blood-need';
import { postEvent } from './support/events';
import { expect, ok, test } from './support/fixtures';
import { jobDraft } from './support/job-draft';
import { withOwnServer } from './support/own-server';

const ROUTES = new URL('../apps/mobile/app/(member)', import.meta.url);

/** A seeker may hide at any time, so these screens keep no copy on another's device. */
const NEVER_KEPT = /seekers|candidates/;

/** Every other member screen, so that a new one joins this test by itself. */
const PATHS = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout') && !NEVER_KEPT.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

const QUIET_MS = 200;

/** What fills the gap in a path, by the path's first part. The posts are her own, so that she may edit them. */
async function recordsOf(server: TestServer, community: DemoCommunity): Promise<Record<string, string>> {
  const ayesha = server.actAs(community.member('ayesha').id);
  await ok(
    ayesha.put('/me/seeker', { categories: ['software'], types: ['remote'], experienceYears: 1, skills: [] }),
  );
  return {
    requests: basename(await addNeed(server, ayesha, { city: 'Dhaka' })),
    jobs: (await ok(ayesha.post('/jobs', jobDraft({ city: 'Dhaka' })))).id,
    events: (await postEvent(ayesha)).id,
    listings: (await ok(ayesha.post('/listings', DESK))).id,
    users: community.member('nusrat').id,
    seeker: 'about',
  };
}

/** Opens a screen and lets its calls finish. Gives the start of each list that it fetched, as JSON, up to its first id. */
async function open(page: Page, path: string): Promise<string[]> {
  const replies: Promise<{ pageSize?: number } | undefined>[] = [];
  const listen = (request: Request) =>
    request.url().includes('/api/') &&
    replies.push(
      request
        .response()
        .then((reply) => reply?.json())
        .catch(() => undefined),
    );
  page.on('request', listen);
  await page.goto(path);
  await expect(page.getByRole('main').first(), path).toBeVisible();
  for (let seen = -1; seen < replies.length; await page.waitForTimeout(QUIET_MS))
    seen = (await Promise.all(replies)).length;
  page.off('request', listen);
  const lists = (await Promise.all(replies)).filter((body) => body?.pageSize);
  return lists.flatMap((body) => JSON.stringify(body).match(/"items":\[\{[^{]*?"id":"[^"]+"/) ?? []);
}

async function isForm(page: Page): Promise<boolean> {
  const signs = page
    .locator('[type=password]:visible')
    .or(page.getByRole('progressbar', { name: /^Step 1/ }));
  return /\/(new|edit)\b/.test(page.url()) || (await signs.count()) > 0;
}

/** The app's files still load, as they do on a phone. */
async function cutNetwork(page: Page): Promise<void> {
  await page.route(/\/(api|socket\.io)\//, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}

test('With the network cut, every list and record shows its cached copy and every form is locked with "Connect to post"', async ({
  browser,
}) => {
  test.slow();
  await withOwnServer(browser, { LIMIT_SCALE: '1000' }, async (server, signIn) => {
    const community = await populate(server);
    const ayesha = community.member('ayesha');
    await ayesha.put(`/me/blocks/${community.member('lukas').id}`);
    const page = await signIn(ayesha.id);
    const shown = (text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
    const records = await recordsOf(server, community);
    const [cached, forms]: [string[], string[]] = [[], []];

    for (const route of PATHS) {
      const path = route.replace(/\[\w+\]/, records[route.split('/')[1] ?? ''] ?? 'unknown');
      const listStarts = await open(page, path);
      if (await isForm(page)) {
        forms.push(path);
        await page.context().setOffline(true);
        await expect.soft(shown('Connect to post'), path).toBeVisible();
        await expect.soft(page.locator('main :read-write:visible'), path).toHaveCount(0);
        await page.context().setOffline(false);
      } else if (listStarts.length > 0 || path !== route) {
        cached.push(path);
        const stored = expect.poll(() => page.evaluate(() => Object.values(localStorage).join()), path);
        for (const start of listStarts) await stored.toContain(start);
        if (path !== route) await stored.toMatch(new RegExp(`"queryKey":[^{]*${basename(path)}`));
      }
    }
    expect(forms).toContain('/settings/password');
    expect(cached).toContain('/settings/blocked');

    await cutNetwork(page);
    for (const path of cached) {
      await page.goto(path);
      await expect.soft(shown('Offline').first(), path).toBeVisible();
      await expect.soft(shown('Showing what was last loaded.').first(), path).toBeVisible();
      await expect.soft(shown('This will load when you are connected again.'), path).toHaveCount(0);
    }
  });
});
