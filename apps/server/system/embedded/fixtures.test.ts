import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as tar from 'tar';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClient, ok } from '#testing/client';
import { FIXTURE_MEMBER, FIXTURES } from '#testing/fixtures';
import { newInstallation, type Installation } from '#testing/installation';
import { passThrough } from '#testing/sign-in';
import { clientOf } from '#testing/writers';

async function expectDemoCommunity(site: Installation) {
  const { url } = await site.serve();
  const tokens = await passThrough(createClient(url), 'authorize', FIXTURE_MEMBER);
  const ayesha = clientOf(url, { token: tokens.access_token });
  expect(await ok(ayesha.get('/me'))).toMatchObject({
    displayName: 'Ayesha Siddiqua',
    education: [{ institute: 'University of Dhaka' }],
  });
  expect(await ok(ayesha.get('/me/donor'))).toMatchObject({ bloodGroup: 'O+' });
  await ok(ayesha.patch('/me', { headline: 'Still here' }));
}

describe.each(readdirSync(FIXTURES))('what release %s left behind', (release) => {
  it('opens as a data folder', async () => {
    const site = await newInstallation();
    onTestFinished(site.remove);
    await tar.extract({ file: join(FIXTURES, release, 'data.tar.br'), cwd: site.settings.dataDir });
    await expectDemoCommunity(site);
  });

  it('restores as an archive', async () => {
    const site = await newInstallation();
    onTestFinished(site.remove);
    const restored = await site.admin('restore', join(FIXTURES, release, 'archive.tar'), '--without-ledger');
    expect(restored).toMatchObject({ status: 0 });
    await expectDemoCommunity(site);
  });
});
