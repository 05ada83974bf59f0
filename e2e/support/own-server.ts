import type { Browser, Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../../apps/server/testing/server';
import { WEB_DIR } from './fixtures';
import { signedInState } from './signed-in';

/** For a test that needs other settings, or data that would disturb the worker's shared server. */
export async function withOwnServer(
  browser: Browser,
  env: Record<string, string>,
  run: (server: TestServer, signIn: (memberId: string) => Promise<Page>) => Promise<void>,
): Promise<void> {
  const server = await startTestServer({ webDir: WEB_DIR, env });
  const pages: Page[] = [];
  try {
    await run(server, async (memberId) => {
      const page = await browser.newPage({
        baseURL: server.url,
        storageState: await signedInState(server, memberId),
      });
      pages.push(page);
      return page;
    });
  } finally {
    await Promise.all(pages.map((page) => page.close()));
    await server.close();
  }
}
