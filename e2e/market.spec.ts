import { join } from 'node:path';
import sharp from 'sharp';
import { DESK } from '../apps/server/testing/listings';
import { photoIdOf } from '../packages/domain/src/media';
import { expect, ok, test } from './support/fixtures';
import { describeUsedProduct, pickPhotos } from './support/listing-form';

test('Acceptance check 9: Listing photos', async ({ server, openAs }) => {
  const seller = await server.member();
  const page = await openAs(seller, '/market');
  await page.getByRole('button', { name: 'Sell' }).click();
  await describeUsedProduct(page);
  await pickPhotos(page, 7);
  await expect(page.getByText('Up to 6 photos are allowed')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(6, { timeout: 20_000 });
  await expect(page.getByLabel('Uploading')).toHaveCount(0, { timeout: 20_000 });
  await page.getByRole('button', { name: 'Post listing' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByText('Photo 2 of 6')).toBeVisible();

  const [listing] = (await ok(seller.get('/listings?view=mine'))).items;
  expect(listing).toMatchObject({ kind: 'product', condition: 'used', priceMinor: 450_000 });
  expect(listing.photoUrls).toHaveLength(6);
  for (const url of listing.photoUrls) {
    const file = join(server.ctx.settings.dataDir, 'media', `${photoIdOf(url)}-full.jpg`);
    expect(await sharp(file).metadata()).toMatchObject({ width: 1280, height: 960 });
  }
});

test('A failed upload keeps the picks, and only it is sent again', async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/listings/new');
  let uploads = 0;
  await page.route('**/api/media', (route) => (++uploads === 2 ? route.abort() : route.continue()));
  await describeUsedProduct(page);
  await pickPhotos(page, 2);
  await expect(page.getByText('1 photo was not uploaded')).toBeVisible({ timeout: 20_000 });
  await page.getByRole('button', { name: 'Post listing' }).click();
  const refusal = page.getByText('A photo has not been uploaded yet').first();
  await expect(refusal).toBeVisible();

  await page.getByRole('button', { name: 'Retry upload' }).click();
  await expect(refusal).toBeHidden();
  await page.getByRole('button', { name: 'Post listing' }).click();
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();
  expect(uploads).toBe(3);

  // A browser forgets a pick when it reloads, so the draft must let go of it too.
  await page.goto('/listings/new');
  await page.route('**/api/media', (route) => route.abort());
  await pickPhotos(page, 1);
  await expect(page.getByText('1 photo was not uploaded')).toBeVisible({ timeout: 20_000 });
  await page.reload();
  await page.getByRole('button', { name: 'Retry upload' }).click();
  await expect(page.getByText('A photo was lost before it was uploaded')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeHidden();
});

test('A seller makes a listing free, marks it sold and deletes it', async ({ server, openAs }) => {
  const seller = await server.member();
  const { id } = await ok(seller.post('/listings', DESK));
  const page = await openAs(seller, `/listings/${id}`);
  const stored = (): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(DESK.description);
  expect(await stored()).not.toContain(DESK.contact);

  // The offline copy shows the listing, and the form waits for the contact that the copy lacks.
  await page.route('**/api/listings/*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(DESK.description)).toBeVisible();
  await page.unroute('**/api/listings/*');
  await page.getByRole('button', { name: 'Edit listing' }).click();
  await expect(page.getByRole('textbox', { name: 'Contact' })).toHaveValue(DESK.contact);
  await page.getByRole('textbox', { name: 'Price' }).fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Free', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Mark as sold' }).click();
  await expect(page.getByText('Sold', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Delete listing' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete listing' }).click();
  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(page.getByText('You have no listings')).toBeVisible();
});
