/** Draws the app's icon, splash image and favicon into assets/. Run with `npx tsx` after changing the mark. */
import { join } from 'node:path';
import sharp from 'sharp';

import { MARK } from '../src/constants/mark';

const RED = '#DC1E1E';

/** The mark in white, `scale` of the picture's side, with its figures cut out of the drop. */
function mark(scale: number): string {
  const inset = (100 - 100 * scale) / 2;
  return `<g transform="translate(${inset} ${inset}) scale(${scale})">
    <path d="${MARK}" fill="#fff" fill-rule="evenodd"/></g>`;
}
const ground = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${RED}"/>`;

const PICTURES: [name: string, side: number, body: string][] = [
  ['icon', 1024, ground(0) + mark(0.72)],
  ['icon-foreground', 1024, mark(0.5)],
  ['splash', 512, ground(26) + mark(0.68)],
  ['favicon', 96, ground(24) + mark(0.82)],
];

const draw = ([name, side, body]: (typeof PICTURES)[number]): Promise<unknown> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${body}</svg>`,
    ),
  )
    .png({ palette: true })
    .toFile(join(__dirname, '../assets', `${name}.png`));

void Promise.all(PICTURES.map(draw));
