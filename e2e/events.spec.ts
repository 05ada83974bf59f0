import { measure, plainImage } from '../apps/server/testing/photos';
import { dayAhead, postEvent } from './support/events';
import { expect, ok, test } from './support/fixtures';
import { pickFiles } from './support/listing-form';

test('Acceptance check 8: Event validation', async ({ server, openAs }) => {
  const organiser = await server.member();
  const page = await openAs(organiser, '/events/new');
  const words = { Title: 'Batch reunion', Venue: 'School field', Details: 'Lunch', Contact: 'Ask for Mitu' };
  for (const [name, text] of Object.entries(words)) await page.getByRole('textbox', { name }).fill(text);
  const times = {
    'Start: date': dayAhead(3),
    'Start: time': '18:00',
    'End: date': dayAhead(3),
    'End: time': '17:00',
  };
  for (const [label, value] of Object.entries(times)) await page.getByLabel(label).fill(value);
  const sideways = await plainImage(1800, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await pickFiles(page, { name: 'cover.jpg', mimeType: 'image/jpeg', buffer: sideways });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible({ timeout: 20_000 });
  await expect(page.getByLabel('Uploading')).toHaveCount(0, { timeout: 20_000 });
  await page.getByRole('button', { name: 'Create event' }).click();
  await expect(page.getByText('The end must come after the start.').first()).toBeVisible();
  expect((await ok(organiser.get('/events?view=mine'))).items).toEqual([]);

  await page.getByLabel('End: time').fill('20:00');
  await page.getByRole('button', { name: 'Create event' }).click();
  await expect(page.getByText('0 going')).toBeVisible();

  await page.getByRole('button', { name: 'Edit event' }).click();
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('dialog').locator('input').fill('tokyo');
  await page.getByRole('radio', { name: /Tokyo/ }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Tokyo time')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Cover photo' })).toBeVisible();
  const { items } = await ok(organiser.get('/events?view=mine'));
  expect(items).toMatchObject([{ startAt: `${dayAhead(3)}T09:00:00.000Z` }]);
  expect(await measure(server.url + items[0].coverUrl)).toMatchObject({ width: 853, height: 1280 });
});

test('A guest abroad sees both times, the live count and the cancellation', async ({ server, openAs }) => {
  const organiser = await server.member();
  const { id } = await postEvent(organiser, { timeZone: 'Europe/Berlin' });
  const host = await openAs(organiser, `/events/${id}`);
  await expect(host.getByText('0 going')).toBeVisible();
  const guest = await openAs(await server.member(), `/events/${id}`);
  await expect(guest.getByText('Berlin time')).toBeVisible();
  await expect(guest.getByText('Your time (Dhaka)')).toBeVisible();

  await expect(guest.getByText('adda@example.org')).toBeVisible();
  const stored = (): Promise<string> => guest.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('singara');
  expect(await stored()).not.toContain('adda@example.org');

  await guest.getByRole('button', { name: 'Going', exact: true }).click();
  await expect(host.getByText('1 going')).toBeVisible();

  await host.getByRole('button', { name: 'Cancel event' }).click();
  await host.getByRole('dialog').getByRole('button', { name: 'Cancel event' }).click();
  await expect(guest.getByText('This event was cancelled.')).toBeVisible();
});
