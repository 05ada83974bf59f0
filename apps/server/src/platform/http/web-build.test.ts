import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, expect, it } from 'vitest';
import { serveWebBuild } from './web-build';

const SCRIPT = `_expo/entry-${'0123abcd'.repeat(4)}.js`;
const folder = await mkdtemp(join(tmpdir(), 'community-web-'));
afterAll(() => rm(folder, { recursive: true }));
await mkdir(join(folder, '_expo'));
await writeFile(join(folder, 'index.html'), 'the page');
await writeFile(join(folder, SCRIPT), 'the script');
await writeFile(join(folder, `${SCRIPT}.br`), brotliCompressSync('the script'));
const app = Fastify();
await serveWebBuild(app, folder);

it('sends a hashed file compressed to a browser that can read it, to be kept for good', async () => {
  const { headers } = await app.inject({ url: `/${SCRIPT}`, headers: { 'accept-encoding': 'gzip, br' } });
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(headers['content-type']).toContain('javascript');
  expect((await app.inject(`/${SCRIPT}`)).body).toBe('the script');
});

it.each(['/', '/auth?code=a.b', '/requests/42'])(
  'answers %s with the page, checked on every visit',
  async (url) => {
    const { body, headers } = await app.inject({ url, headers: { 'accept-encoding': 'br' } });
    expect([body, headers['cache-control']]).toEqual(['the page', 'no-cache']);
  },
);

it.each(['/_expo/gone.js', '/api/nothing', '/..%2Fpackage.json'])('has nothing at %s', async (url) => {
  expect((await app.inject(url)).statusCode).toBe(404);
});
