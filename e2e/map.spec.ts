import { distanceKm, snapToGrid, type GeoPoint } from '@community/domain/core';
import type { Locator, Page } from '@playwright/test';
import type { TestMember, TestServer } from '../apps/server/testing/server';
import { expect, ok, test } from './support/fixtures';

const HOME = { lat: 23.74, lng: 90.4 };
const FORM = '/donor/edit';

const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });
const pin = (page: Page): Locator => page.getByRole('img', { name: 'Pin' });

async function donorAt(server: TestServer, geo?: GeoPoint): Promise<TestMember> {
  const donor = await server.member();
  await ok(donor.put('/me/donor', { bloodGroup: 'O+', city: 'Dhaka', consent: true, geo }));
  return donor;
}

/** Saves the form, and gives what the browser sent. */
async function save(page: Page): Promise<{ geo: GeoPoint; city?: string }> {
  const saved = page.waitForResponse(
    (response) => response.request().method() === 'PATCH' && response.url().endsWith('/me/donor'),
  );
  await button(page, 'Save').click();
  expect((await saved).ok()).toBe(true);
  return (await saved).request().postDataJSON();
}

/** How many pixels of the tile layer are opaque, which they are only where a tile has been drawn. */
const drawnPixels = (page: Page): Promise<number> =>
  page
    .locator('.ol-layer canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => {
      const pixels = canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height).data ?? [];
      return pixels.filter((value, index) => index % 4 === 3 && value === 255).length;
    });

// The browser resolves no outside name, and the fixtures fail any test whose page asks for one.
test('A dragged pin saves a grid cell, with every outside request blocked', async ({ server, openAs }) => {
  const donor = await donorAt(server, HOME);
  const page = await openAs(donor, FORM);
  await expect(page.getByText('23.74° N, 90.40° E')).toBeVisible();
  const fetched = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(fetched.filter((url) => /MapModal|\.zip/.test(url))).toEqual([]);

  await button(page, 'Pick on map').click();
  await expect.poll(() => drawnPixels(page)).toBeGreaterThan(100_000);
  await pin(page).hover();
  await page.mouse.down();
  await page.mouse.move(290, 260, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Use this area').click();

  const { geo } = await save(page);
  expect(geo).toEqual(snapToGrid(geo));
  expect(geo.lat).toBeGreaterThan(HOME.lat);
  expect(geo.lng).toBeGreaterThan(HOME.lng);
  expect(distanceKm(geo, HOME)).toBeLessThan(20);
  expect((await ok(donor.get('/me/donor'))).geo).toEqual(geo);
});

test('Looking around sets no point, and the keyboard alone can set one', async ({ server, openAs }) => {
  const page = await openAs(await donorAt(server), FORM);
  await button(page, 'Pick on map').click();
  const map = page.getByRole('application');
  await map.hover();
  await page.mouse.down();
  await page.mouse.move(100, 200, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Zoom in').click();
  await expect(button(page, 'Use this area')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(page.getByText('No point set')).toBeVisible();

  await button(page, 'Pick on map').press('Enter');
  const scale = page.locator('.ol-scale-line');
  await expect(scale).toHaveText('100 km');
  await map.press('+');
  await expect(scale).toHaveText('50 km');
  await map.press('Enter');
  await button(page, 'Use this area').press('Enter');
  // The first view is the member's country, whose middle is near Dhaka.
  expect(distanceKm((await save(page)).geo, HOME)).toBeLessThan(100);
});

test('A map that could not load says so, and loads on a retry', async ({ server, openAs }) => {
  const page = await openAs(await donorAt(server, HOME), FORM);
  await page.route('**/*.zip', (route) => route.abort());
  await button(page, 'Pick on map').click();
  await expect(page.getByText('The map could not be loaded')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect.poll(() => drawnPixels(page)).toBeGreaterThan(100_000);
});

test('Choosing a suggested city offers to clear the old point', async ({ server, openAs }) => {
  const page = await openAs(await donorAt(server, HOME), FORM);
  await page.getByRole('textbox', { name: 'City' }).fill('chitta');
  await button(page, 'Chattogram').click();
  await button(page, 'Clear the point').click();
  expect(await save(page)).toMatchObject({ city: 'Chattogram', geo: null });
});

test("A search around a pin far from home asks for the pin's city", async ({ server, openAs }) => {
  const page = await openAs(
    await server.member({ geo: { lat: 22.34, lng: 91.82 }, city: 'Chattogram' }),
    '/donors?forPatient=A%2B',
  );
  await page
    .getByRole('button', { name: /Chattogram/ })
    .first()
    .click();
  await button(page, 'Pick on map').click();
  await expect.poll(() => drawnPixels(page)).toBeGreaterThan(100_000);
  await page.getByRole('application').press('Enter');
  await button(page, 'Use this point').click();
  await expect(page.getByText('Which city is it in?')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue('');
  await page.getByRole('textbox', { name: 'City' }).fill('Dhaka');
  await button(page, 'Search here').click();
  await expect(page).toHaveURL(/(?=.*city=Dhaka)(?=.*lat=2[34]\.)/);
});
