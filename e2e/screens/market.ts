import { DESK } from '../../apps/server/testing/listings';
import { plainImage, upload } from '../../apps/server/testing/photos';
import { expect, ok } from '../support/fixtures';
import { pickPhotos } from '../support/listing-form';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const seller = await server.member({ displayName: 'Mohammad Tanvir Ahmed Chowdhury Shuvo' });
  const photoUrls: string[] = [];
  for (const colour of ['sienna', 'olive'])
    photoUrls.push((await ok(upload(seller, await plainImage(800, 600, colour).jpeg().toBuffer()))).url);
  const lessons = {
    title: 'Maths and physics lessons for the school certificate, at your home',
    kind: 'service',
    category: 'services',
    priceMinor: 0,
  };
  await ok(seller.post('/listings', { ...DESK, ...lessons }));
  await ok(seller.post('/listings', { ...DESK, title: 'Writing desk with two drawers', photoUrls }));

  const page = await openAs(await server.member(), '/market');
  const card = page.getByRole('button', { name: 'Writing desk with two drawers' });
  await expect(card).toBeVisible();
  await look(page, 'market');
  await card.click();
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();
  await look(page, 'listing');
  await page.getByRole('button', { name: 'Contact seller' }).click();
  await expect(page.getByText(DESK.contact)).toBeVisible();
  await look(page, 'listing-contact');

  await page.goto('/listings/new');
  await pickPhotos(page, 2);
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible({ timeout: 20_000 });
  await expect(page.getByLabel('Uploading')).toHaveCount(0, { timeout: 20_000 });
  await page.getByRole('button', { name: 'Add photos' }).scrollIntoViewIfNeeded();
  await look(page, 'listing-form');
};
