// Makes the README's picture from the demo community.
import { mkdir } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { seedCommunity } from '../apps/server/src/demo/community/seed';
import { newInstallation } from '../apps/server/testing/installation';
import { LAUNCH_OPTIONS, PHONE } from '../e2e/support/browser';
import { PASSWORD, signIn } from '../e2e/support/sign-up';

const SCREENS = [
  ['/', 'light'],
  ['/blood', 'dark'],
  ['/donors?forPatient=A%2B', 'light'],
  ['/donor', 'dark'],
] as const;

async function photograph(page: Page): Promise<Buffer[]> {
  await page.goto('/');
  await signIn(page, 'ayesha');
  await page.getByRole('tablist').first().waitFor();
  const pictures: Buffer[] = [];
  for (const [path, colorScheme] of SCREENS) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto(path, { waitUntil: 'networkidle' });
    pictures.push(await page.screenshot());
  }
  return pictures;
}

const [site, browser] = [await newInstallation(), await chromium.launch(LAUNCH_OPTIONS)];
try {
  await seedCommunity(site.settings, PASSWORD);
  const { url } = await site.serve();
  const pictures = await photograph(await browser.newPage({ ...PHONE, baseURL: url }));
  await mkdir('docs/pictures', { recursive: true });
  await sharp(pictures, { join: { across: pictures.length, shim: 16, background: '#888888' } })
    .png({ palette: true })
    .toFile('docs/pictures/demo.png');
} finally {
  await browser.close();
  await site.remove();
}
