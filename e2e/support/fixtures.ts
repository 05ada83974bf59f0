import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../apps/server/testing/server';
import { signedInState } from './signed-in';

export { ok } from '../../apps/server/testing/client';
export { expect };

export const WEB_DIR = fileURLToPath(new URL('../../apps/mobile/dist/web', import.meta.url));

/** Opens the app as a member, in a browser context of her own. */
export type OpenAs = (
  member: { id: string },
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface Fixtures {
  openAs: OpenAs;
  /** Makes the test fail if a page of this context throws, or calls anything but the server. */
  watch: (context: BrowserContext) => void;
}

/** Playwright's `test`, with the real server. Its own `page` is a signed-out visitor. */
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      if (!existsSync(WEB_DIR)) throw new Error('There is no web build. Run: npm run build -- web');
      const server = await startTestServer({ webDir: WEB_DIR, env: { LIMIT_SCALE: '100' } });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.clock.reset();
  },

  contextOptions: { reducedMotion: 'reduce' },

  watch: async ({ server }, use) => {
    const faults: string[] = [];
    await use((context) => {
      context.on('weberror', (fault) =>
        faults.push(fault.error().stack || `${fault.page()?.url()}: ${fault.error()}`),
      );
      context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(server.url)) faults.push(`Outside request: ${url}`);
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  openAs: async ({ browser, server, watch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (member, path = '/', options) => {
      const context = await browser.newContext({
        storageState: await signedInState(server, member.id),
        ...options,
      });
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

let made = 0;

/** A name, such as a city's, that no other test on this worker's server uses. */
export function unique(name: string): string {
  const letters = [...(made++).toString(26)].map((digit) => String.fromCharCode(97 + parseInt(digit, 26)));
  return `${name}${letters.join('')}`;
}
