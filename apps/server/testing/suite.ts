import { afterAll, afterEach } from 'vitest';
import { startTestServer, type TestServer } from './server';

/** One server for a test file: `const server = await serverForFile()`. The clock is put back after each test. */
export async function serverForFile(options?: Parameters<typeof startTestServer>[0]): Promise<TestServer> {
  const server = await startTestServer(options);
  afterEach(() => server.clock.reset());
  afterAll(() => server.close());
  return server;
}
