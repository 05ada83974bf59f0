import { afterAll, expect, it, onTestFinished } from 'vitest';
import { newInstallation } from '#testing/installation';
import { startPostgres } from '#testing/postgres';
import { createPostgresDatabase } from '#testing/throwaway';
import { auditWrites, startWriting } from '#testing/writers';
import { seedCommunity } from '../../src/demo/community/seed';

const postgres = await startPostgres();
afterAll(postgres.stop);

async function installation(engine: 'postgres' | 'embedded') {
  const site = await newInstallation(
    engine === 'postgres' ? (await createPostgresDatabase(postgres.url)).url : undefined,
  );
  onTestFinished(site.remove);
  return site;
}

it('carries every row and photo to the embedded database and back, over what was there', async () => {
  const [original, embedded] = [await installation('postgres'), await installation('embedded')];
  await seedCommunity(original.settings, 'a long password');
  await original.addPhoto();
  const [rows, photos] = [await original.rows(), await original.photos()];
  expect(rows.donors.length).toBeGreaterThan(0);

  expect(await embedded.admin('restore', await original.backUp())).toMatchObject({ status: 0 });
  expect(await embedded.rows()).toEqual(rows);
  expect(await embedded.photos()).toEqual(photos);

  await original.signUp(1);
  await original.addPhoto();
  expect(await original.admin('restore', await embedded.backUp(), '--overwrite')).toMatchObject({
    status: 0,
  });
  expect(await original.rows()).toEqual(rows);
  expect(await original.photos()).toEqual(photos);
});

it('archives one instant of a server under writes', async () => {
  const [site, target] = [await installation('postgres'), await installation('postgres')];
  const members = await site.signUp(40);
  const server = await site.serve();
  await site.addPhoto();
  const writers = startWriting(server.url, members, 10);
  await writers.progress(30);
  const savedBefore = [...writers.acknowledged];
  const archive = await site.backUp().finally(writers.stop);

  expect(await target.admin('restore', archive)).toMatchObject({ status: 0 });
  expect(await target.open((ctx) => auditWrites(ctx, savedBefore))).toEqual({ lost: [], partial: [] });
  expect(await target.photos()).toEqual(await site.photos());
});
