import { expect, ok } from '../support/fixtures';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const donor = await server.member();
  await ok(donor.put('/me/donor', { bloodGroup: 'O+', city: 'Dhaka', consent: true }));
  const page = await openAs(donor, '/donor/edit');

  const tiles = page.waitForResponse(/\.zip$/);
  await page.getByRole('button', { name: 'Pick on map' }).click();
  await (await tiles).finished();
  await expect(page.locator('.ol-layer canvas').first()).toBeVisible();
  await look(page, 'country');

  await page.getByRole('button', { name: 'Put the pin in the middle' }).click();
  await page.getByRole('button', { name: 'Use this area' }).click();
  await page.getByRole('button', { name: 'Pick on map' }).click();
  await expect(page.getByRole('img', { name: 'Pin' })).toBeVisible();
  await look(page, 'pin');

  await page.keyboard.press('Escape');
  await page.getByRole('textbox', { name: 'City' }).fill('ra');
  await expect(page.getByRole('button', { name: 'Rajshahi' })).toBeVisible();
  await page.getByRole('button', { name: 'Keep it' }).scrollIntoViewIfNeeded();
  await look(page, 'fields');
};
