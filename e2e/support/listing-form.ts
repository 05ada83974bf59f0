import type { FileChooser, Page } from '@playwright/test';
import { plainImage } from '../../apps/server/testing/photos';

const COLOURS = ['teal', 'sienna', 'navy', 'olive', 'purple', 'gray', 'maroon'];

/** Picks up to seven photos, each 1600 by 1200, in the open form. */
export async function pickPhotos(page: Page, count: number): Promise<void> {
  const files = COLOURS.slice(0, count).map(async (colour) => ({
    name: `${colour}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await plainImage(1600, 1200, colour).jpeg().toBuffer(),
  }));
  await pickFiles(page, await Promise.all(files));
}

export async function pickFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Add photo/ }).click();
  await (await chooser).setFiles(files);
}

export async function describeUsedProduct(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Title' }).fill('Teak study desk');
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Furniture' }).click();
  await page.getByRole('radio', { name: 'Used' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('4,500');
  await page.getByRole('textbox', { name: 'Description' }).fill('Two drawers, one scratch.');
  await page.getByRole('textbox', { name: 'Contact' }).fill('01712-345678');
}
