import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { DAY_MS } from '@community/domain/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newInstallation } from '#testing/installation';
import { auditWrites, startWriting } from '#testing/writers';

const [site, target] = [await newInstallation(), await newInstallation()];
afterAll(() => Promise.all([site.remove(), target.remove()]));
const [leaver, ...members] = await site.signUp(60);
const { backupDir } = site.settings;

const agedName = (days: number) =>
  `community-network-${new Date(Date.now() - days * DAY_MS).toISOString().replaceAll(':', '-')}.tar`;
const [tooOld, youngEnough, foreign] = [agedName(21.1), agedName(20.9), `copy-of-${agedName(90)}`];
let archive: string;
let savedBefore: string[];
let statuses: Set<number>;

beforeAll(async () => {
  await mkdir(backupDir);
  for (const name of [tooOld, youngEnough, foreign]) await writeFile(join(backupDir, name), '');
  const server = await site.serve();
  await site.addPhoto();
  const writers = startWriting(server.url, members, 50);
  await writers.progress(30);
  savedBefore = [...writers.acknowledged];
  archive = await site.backUp();
  await writers.stop();
  statuses = writers.statuses;
  expect((await site.admin('delete-member', leaver.id)).status).toBe(0);
  await server.stop();
});

it('prunes its own archives after 21 days, and nothing else', async () => {
  const kept = [basename(archive), youngEnough, foreign, 'deleted-members.txt'];
  expect((await readdir(backupDir)).sort()).toEqual(kept.sort());
});

it('makes no archive of a folder that holds no database', async () => {
  expect(await target.admin('backup')).toMatchObject({
    status: 1,
    output: expect.stringContaining('DATA_DIR'),
  });
  expect(existsSync(target.settings.backupDir)).toBe(false);
});

it('stops to ask when the ledger is not beside the archive', async () => {
  const alone = join(target.settings.dataDir, 'alone.tar');
  await copyFile(archive, alone);
  expect(await target.admin('restore', alone)).toMatchObject({
    status: 1,
    output: expect.stringContaining('--without-ledger'),
  });
});

it('restores one instant of a server under writes, less the members who have left since', async () => {
  expect([...statuses]).toEqual([201]);
  expect(await target.admin('restore', archive)).toMatchObject({ status: 0 });

  await target.open(async (ctx) => {
    expect(await auditWrites(ctx, savedBefore)).toEqual({ lost: [], partial: [] });
    const restored = await ctx.db.selectFrom('members').select('id').execute();
    expect(restored.map(({ id }) => id).sort()).toEqual(members.map(({ id }) => id).sort());
  });
  expect(Object.keys(await site.photos())).not.toEqual([]);
  expect(await target.photos()).toEqual(await site.photos());
  expect(await readFile(join(target.settings.backupDir, 'deleted-members.txt'), 'utf8')).toContain(leaver.id);
});

it('overwrites nothing unasked, nor with an archive that is cut short', async () => {
  const before = await site.rows();
  const cut = join(backupDir, 'cut.tar');
  const whole = await readFile(archive);
  await writeFile(cut, whole.subarray(0, whole.length - 3000));

  expect(await site.admin('restore', archive)).toMatchObject({
    status: 1,
    output: expect.stringContaining('--overwrite'),
  });
  expect(await site.admin('restore', cut, '--overwrite')).toMatchObject({
    status: 1,
    output: expect.stringContaining('damaged'),
  });
  expect(await site.rows()).toEqual(before);
});
