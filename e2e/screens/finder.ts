import { expect } from '@playwright/test';
import { addDonor, newTown } from '../support/donor-town';
import { ok } from '../support/fixtures';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const town = newTown('Sonapur');
  const me = await server.member({ city: town.city, geo: town.geo });
  await ok(me.post('/me/education', { institute: 'BUET', batchYear: 2015 }));
  const phone = { contactPhone: '01812345678', phoneVisible: true, callHours: { from: 9, to: 21 } };
  const farhana = await addDonor(server, 'Farhana Akter', {
    ...town.at(4),
    ...phone,
    bloodGroup: 'A+',
    area: 'College Road',
    languages: ['bn', 'en'],
  });
  await ok(farhana.patch('/me', { profession: 'Civil Engineer' }));
  await ok(farhana.post('/me/education', { institute: 'BUET', batchYear: 2015 }));
  await addDonor(server, 'Mohammad Ashraful Islam Chowdhury', {
    ...town.at(11),
    note: 'I can come after six.',
  });
  await addDonor(server, 'Rumana Haque', { ...town.at(60), bloodGroup: 'A-' });

  const geolocation = { latitude: town.geo.lat, longitude: town.geo.lng };
  const page = await openAs(me, '/donors', { permissions: ['geolocation'], geolocation });
  await expect(page.getByRole('button', { name: 'Near me' })).toBeVisible();
  await look(page, 'group');

  await page.getByRole('radio', { name: 'A+', exact: true }).click();
  await expect(page.getByText('Your batch at BUET')).toBeVisible();
  await look(page, 'results');

  await page.getByRole('button', { name: /^Show .*Farhana/ }).click();
  await page.getByRole('button', { name: 'Mark the call to Farhana Akter' }).click();
  await expect(page.getByText('+8801812345678')).toBeVisible();
  await look(page, 'calling');
  await page.getByRole('button', { name: 'Coming' }).click();

  await page.getByRole('button', { name: 'Near me' }).click();
  await expect(page.getByRole('button', { name: 'Search here' })).toBeInViewport({ ratio: 1 });
  await look(page, 'place');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('textbox', { name: 'Name or any word' }).fill('Rumana');
  await look(page, 'filters');
  await page.getByRole('button', { name: 'Show donors' }).click();
  await expect(page.getByRole('button', { name: '1 within 100 km', exact: true })).toBeVisible();
  await look(page, 'empty');

  await page.getByRole('button', { name: 'Call list, 1 marked' }).click();
  await expect(page.getByText('Coming · 1')).toBeVisible();
  await look(page, 'call-list');
};
