import type { Locator, Page } from '@playwright/test';
import { addDonor, newTown } from './support/donor-town';
import { expect, ok, test } from './support/fixtures';

/** Tall enough for the list to draw every card. */
const viewport = { width: 390, height: 1800 };
const cards = (page: Page): Locator => page.getByRole('button', { name: /Confirmed/ });

test('Choosing a group finds compatible donors nearby; shared details narrow them, and a reload keeps the search', async ({
  server,
  openAs,
}) => {
  const town = newTown('Nearby');
  const me = await server.member({ city: town.city });
  const classmate = await addDonor(server, 'Far Classmate', { ...town.at(20), bloodGroup: 'A+' });
  for (const member of [me, classmate])
    await ok(member.post('/me/education', { institute: 'BUET', batchYear: 2015 }));
  await addDonor(server, 'Near Universal', town.at(4.4));
  await addDonor(server, 'No Point', { city: town.city });
  await addDonor(server, 'Wrong Group', { ...town.at(0), bloodGroup: 'B+' });

  const geolocation = { latitude: town.geo.lat + 0.0031, longitude: town.geo.lng };
  const page = await openAs(me, '/donors', { viewport, permissions: ['geolocation'], geolocation });
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.getByRole('radio', { name: 'A+', exact: true }).click();
  await expect(cards(page)).toHaveCount(3);
  await expect(cards(page).filter({ hasText: 'Near Universal' })).toHaveText(/Compatible.*about 4 km/);
  await expect(cards(page).filter({ hasText: 'Far Classmate' })).toHaveText(
    /Exact match.*about 20 km.*Your batch at BUET/,
  );
  await expect(cards(page).filter({ hasText: 'No Point' })).toContainText(`In ${town.city}`);
  expect(asked.join()).not.toContain(String(geolocation.latitude));

  await page.getByRole('switch', { name: 'Only A+ donors' }).click();
  await expect(cards(page)).toHaveText([/Far Classmate/]);
  await page.getByRole('switch', { name: 'Only A+ donors' }).click();
  await expect(cards(page)).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Something in common' }).click();
  await expect(cards(page)).toHaveText([/Far Classmate/]);
  await page.reload();
  await expect(cards(page)).toHaveText([/Far Classmate/]);
});

test('Without location permission, near me is hidden and a city is found in any spelling', async ({
  server,
  openAs,
}) => {
  const donor = await addDonor(server, 'Bogura Donor', { city: 'Bogra', geo: { lat: 24.84, lng: 89.36 } });
  const me = await server.member({ city: newTown('Elsewhere').city, geo: { lat: 24.84, lng: 89.36 } });
  const page = await openAs(me, '/donors?forPatient=O-', { permissions: [] });
  await expect(page.getByText('No matches — widen the filters.')).toBeVisible();
  await page.getByRole('button', { name: 'Change place' }).click();
  await page.getByRole('textbox', { name: 'City' }).fill('বগুড়া');
  await expect(page.getByRole('button', { name: 'Near me' })).toBeHidden();
  await expect(page.getByRole('radio', { name: '25 km' })).toBeHidden();
  await page.getByRole('button', { name: 'Search here' }).click();
  await expect(cards(page)).toHaveText([/Bogura Donor/]);
  await ok(donor.delete('/me/donor'));
});

test('An empty search counts ways to widen, and fills in a request', async ({ server, openAs }) => {
  const town = newTown('Sparse');
  await addDonor(server, 'Distant Donor', town.at(70));
  const { lat, lng } = town.geo;
  const page = await openAs(
    await server.member(),
    `/donors?forPatient=O-&lat=${lat}&lng=${lng}&city=${town.city}`,
    { viewport },
  );
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('textbox', { name: 'Batch year' }).fill('15');
  await page.getByRole('button', { name: 'Show donors' }).click();
  await expect(page.getByRole('dialog').getByText(/1,?950/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Batch year' }).fill('২০১৫');
  await page.getByRole('button', { name: 'Show donors' }).click();
  await expect(page.getByRole('button', { name: 'Remove Batch 2015' })).toBeVisible();
  await expect(page.getByText('No matches — widen the filters.')).toBeVisible();
  await page.getByRole('button', { name: '1 within 100 km, without any filter' }).click();
  await expect(cards(page)).toHaveText([/Distant Donor/]);

  await page.getByRole('button', { name: /Post a request/ }).click();
  await expect(page).toHaveURL(
    new RegExp(`/requests/new\\?bloodGroup=O-&city=${town.city}&country=BD&lat=${lat}&lng=${lng}`),
  );
  await expect(page.getByRole('radio', { name: /^O/, checked: true })).toBeVisible();
});

test('A relative reveals a number, marks the call, finds it on her call list, and blocks from a card', async ({
  server,
  openAs,
}) => {
  const { city } = newTown('Calling');
  await addDonor(server, 'Open Number', { city, contactPhone: '01812345678', phoneVisible: true });
  await addDonor(server, 'Hidden Number', { city, contactPhone: '01812345679' });
  const page = await openAs(await server.member({ city }), '/donors?forPatient=B%2B', { viewport });
  await expect(cards(page)).toHaveCount(2);
  await page.getByRole('button', { name: /^Show .*Number/ }).click();
  await expect(page.getByText('+8801812345678')).toBeVisible();
  await page.getByRole('button', { name: 'Mark the call to Open Number' }).click();
  await page.getByRole('button', { name: 'No answer' }).click();
  await expect(page.getByText('No answer · just now')).toBeVisible();

  await page.getByRole('button', { name: 'Block Hidden Number' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(cards(page)).toHaveText([/Open Number/]);

  await page.reload();
  await page.getByRole('button', { name: 'Call list, 1 marked' }).click();
  await expect(page.getByRole('heading', { name: 'No answer · 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Clear the list' }).click();
  await page.getByRole('button', { name: 'Clear all marks' }).click();
  await expect(page.getByText('Nobody is marked yet')).toBeVisible();
});
