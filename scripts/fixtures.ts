// Saves the demo community as this release stores and archives it. Every later release must open both.
import { createWriteStream } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress } from 'node:zlib';
import * as tar from 'tar';
import { seedCommunity } from '../apps/server/src/demo/community/seed';
import { FIXTURE_MEMBER, FIXTURES } from '../apps/server/testing/fixtures';
import { newInstallation } from '../apps/server/testing/installation';
import { version } from '../package.json';

/** A new cluster holds three near-copies of its catalogue, which only a wide window notices. */
const BROTLI = {
  params: {
    [constants.BROTLI_PARAM_QUALITY]: 9,
    [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS,
  },
};

const folder = join(FIXTURES, version);
const site = await newInstallation();
try {
  const { dataDir } = site.settings;
  await seedCommunity(site.settings, FIXTURE_MEMBER.password);
  await mkdir(folder, { recursive: true });
  const packed = tar.create({ cwd: dataDir, portable: true }, await readdir(dataDir));
  await pipeline(packed, createBrotliCompress(BROTLI), createWriteStream(join(folder, 'data.tar.br')));
  await copyFile(await site.backUp(), join(folder, 'archive.tar'));
  console.log(`Saved ${folder}`);
} finally {
  await site.remove();
}
