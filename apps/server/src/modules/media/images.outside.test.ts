import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { prepareImages } from './images';

it.each([
  ['Portrait_6.jpg', 853, 1280],
  ['Landscape_5.jpg', 1280, 853],
])('stores %s upright and without tags', async (name, width, height) => {
  const { full } = await prepareImages(await readFile(`../shared/outside/exif/${name}`));
  const stored = await sharp(full).metadata();
  expect([stored.width, stored.height, stored.orientation, stored.exif]).toEqual([
    width,
    height,
    undefined,
    undefined,
  ]);
});
