import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, relative, resolve, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Metro puts a digest of the content in the name of every script and asset. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^(api|_expo|assets)(\/|$)|\.\w+$/;

async function filesIn(root: string): Promise<Set<string>> {
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return new Set(paths.map((path) => relative(root, path).replaceAll(sep, '/')));
}

/**
 * Serves the exported web app, if `dir` holds one. Any path that could be a screen gets index.html,
 * and a missing script gets a 404, so that a browser never runs a page as code.
 */
export async function serveWebBuild(app: FastifyInstance, dir: string): Promise<void> {
  const root = resolve(dir);
  if (!existsSync(join(root, 'index.html'))) return;
  const files = await filesIn(root);

  await app.register(async (web) => {
    await web.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });
    web.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
      const path = request.params['*'];
      if (!files.has(path) && NOT_A_SCREEN.test(path)) return reply.callNotFound();
      const file = files.has(path) ? path : 'index.html';
      return reply
        .header('cache-control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
        .header('vary', 'accept-encoding')
        .sendFile(file);
    });
  });
}
