import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { photoIdOf } from '@community/domain/media';
import { describe, expect, it } from 'vitest';
import { ok, type Client } from '#testing/client';
import { measure, plainImage, upload } from '#testing/photos';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();
const folder = join(server.ctx.settings.dataDir, 'media');
const small = await plainImage(400, 300).jpeg().toBuffer();

const add = async (member: Client, bytes = small): Promise<string> => (await ok(upload(member, bytes))).url;
const statusOf = async (url: string): Promise<number> => (await fetch(server.url + url)).status;
const filesOf = async (id: string | null): Promise<string[]> =>
  (await readdir(folder)).filter((name) => name.includes(String(id)));

/** A tiny PNG whose header claims 900 megapixels. */
async function hugePng(): Promise<Buffer> {
  const png = await plainImage(8, 8).png().toBuffer();
  for (const offset of [16, 20]) png.writeUInt32BE(30_000, offset);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('an upload', () => {
  it('is turned upright, fitted to 1280 px and given a thumbnail', async () => {
    const sideways = await plainImage(1800, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const url = server.url + (await add(await server.member(), sideways));
    expect(await measure(url)).toMatchObject({ width: 853, height: 1280, format: 'jpeg' });
    expect(await measure(`${url}?size=small`)).toMatchObject({ width: 213, height: 320 });
  });

  it('loses its GPS tags, and is not enlarged', async () => {
    const place = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '23/1 46/1 52/1' } };
    const tagged = await plainImage(400, 300).withExif(place).jpeg().toBuffer();
    const { width, height, exif, xmp } = await measure(
      server.url + (await add(await server.member(), tagged)),
    );
    expect([width, height, exif, xmp]).toEqual([400, 300, undefined, undefined]);
  });

  it.each(['png', 'webp'] as const)('may be a %s', async (format) => {
    const url = await add(await server.member(), await plainImage(50, 40).toFormat(format).toBuffer());
    expect(await measure(server.url + url)).toMatchObject({ width: 50, format: 'jpeg' });
  });

  it('is refused with the cause, and leaves no file', async () => {
    const member = await server.member();
    await add(member);
    const before = await readdir(folder);
    const cases: [Buffer | string, number, RegExp][] = [
      ['<html><script>alert(1)</script></html>', 400, /not a whole JPEG/],
      ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /not a whole JPEG/],
      ['', 400, /not a whole JPEG/],
      [small.subarray(0, small.length / 2), 400, /not a whole JPEG/],
      [await hugePng(), 400, /megapixels/],
      [Buffer.alloc(11 * 1024 * 1024), 413, /10 MB/],
    ];
    for (const [bytes, status, message] of cases)
      expect(await upload(member, bytes)).toMatchObject({
        status,
        body: { error: { message: expect.stringMatching(message) } },
      });
    expect((await member.post('/media', new FormData())).status).toBe(400);
    expect(await readdir(folder)).toEqual(before);
  });
});

describe('a profile photo', () => {
  it('must be her own upload', async () => {
    const [member, other] = [await server.member(), await server.member()];
    for (const photoUrl of [await add(other), 'https://example.org/a.jpg', `/api/media/${randomUUID()}`])
      expect((await member.patch('/me', { photoUrl })).body.error.fields).toHaveProperty('photoUrl');
  });

  it('survives other changes, and is deleted when it is replaced', async () => {
    const member = await server.member();
    const [first, second] = [await add(member), await add(member)];
    await ok(member.patch('/me', { photoUrl: first }));
    await ok(member.patch('/me', { headline: 'Teacher' }));
    expect(await statusOf(first)).toBe(200);
    await ok(member.patch('/me', { photoUrl: second }));
    expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
    expect(await filesOf(photoIdOf(first))).toEqual([]);
  });

  it('stops being served when she asks for deletion', async () => {
    const member = await server.member();
    const photoUrl = await add(member);
    await ok(member.patch('/me', { photoUrl }));
    await ok(member.post('/me/deletion'));
    expect(await statusOf(photoUrl)).toBe(404);
  });
});

describe('the sweep', () => {
  it('removes stray files after a day and unused photos after a week', async () => {
    const member = await server.member();
    const [used, unused, stray] = [await add(member), await add(member), randomUUID()];
    await ok(member.patch('/me', { photoUrl: used }));
    await writeFile(join(folder, `${stray}-full.jpg`), small);
    await server.sweep();
    expect(await filesOf(stray)).toHaveLength(1);
    server.clock.advance({ days: 6 });
    await server.sweep();
    expect([await filesOf(stray), await statusOf(unused)]).toEqual([[], 200]);
    server.clock.advance({ days: 2 });
    await server.sweep();
    expect([await statusOf(used), await statusOf(unused), await filesOf(photoIdOf(unused))]).toEqual([
      200,
      404,
      [],
    ]);
  });
});
