import type { Locator, Page } from '@playwright/test';
import { DESK } from '../apps/server/testing/listings';
import { plainImage } from '../apps/server/testing/photos';
import { postEvent } from './support/events';
import { expect, ok, test, unique } from './support/fixtures';
import { jobDraft } from './support/job-draft';

const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name });

async function openFilters(page: Page): Promise<Locator> {
  await button(page, 'Filters').click();
  return page.getByRole('dialog', { name: 'Filters' });
}

test('Acceptance check 10: Search by institute and batch', async ({ server, openAs }) => {
  const institute = unique('Polytechnic');
  const studies = {
    'Mita Match': [{ institute, batchYear: 2018 }],
    'Omar Earlier': [
      { institute, batchYear: 2015 },
      { institute: 'Elsewhere', batchYear: 2018 },
    ],
  };
  for (const [displayName, entries] of Object.entries(studies)) {
    const member = await server.member({ displayName });
    for (const entry of entries) await ok(member.post('/me/education', entry));
  }
  const page = await openAs(await server.member(), '/');
  await page.getByRole('radio', { name: 'People' }).click();
  const sheet = await openFilters(page);
  await sheet.getByRole('textbox', { name: 'Institute' }).fill(institute);
  await sheet.getByRole('textbox', { name: 'Batch year' }).fill('2018');
  await button(sheet, 'Show results').click();
  await expect(page).toHaveURL(/batchYear=2018/);
  await expect(button(page, /Mita Match/)).toBeVisible();
  await expect(button(page, /Omar Earlier/)).toHaveCount(0);

  await button(page, 'Remove Batch of 2018').click();
  await page.getByRole('searchbox').fill('omar');
  await expect(button(page, /Mita Match/)).toHaveCount(0);
  await button(page, /Omar Earlier/).click();
  await button(page, 'Find classmates: Elsewhere').click();
  await expect(button(page, 'Remove Elsewhere')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('Acceptance check 11: No location permission', async ({ server, openAs }) => {
  const city = unique('Town');
  await server.member({ displayName: 'Tara Townie', city });
  await server.member({ displayName: 'Tara Away' });
  const page = await openAs(await server.member(), '/?q=tara', { permissions: [] });
  await expect(button(page, /Tara Away/)).toBeVisible();
  const sheet = await openFilters(page);
  await sheet.getByRole('textbox', { name: 'City' }).fill(city);
  await expect(sheet.getByText(/Near me|nearby/)).toHaveCount(0);
  await button(sheet, 'Show results').click();
  await expect(button(page, /Tara Away/)).toHaveCount(0);
  await expect(button(page, /Tara Townie/)).toBeVisible();
});

test('A search near me shows distances, with an ad after ten cards', async ({ server, openAs }) => {
  const geo = { lat: -40, lng: -20 };
  for (let n = 0; n < 11; n += 1) await server.member({ displayName: `Islander ${n}`, geo });
  const page = await openAs(await server.member(), '/?type=people&city=Elsewhere', {
    permissions: ['geolocation'],
    geolocation: { latitude: -40.04, longitude: -20 },
    viewport: { width: 390, height: 1400 },
  });
  const sheet = await openFilters(page);
  await sheet.getByRole('radio', { name: 'Within 5 km' }).click();
  await button(sheet, 'Show results').click();
  await expect(button(page, /Islander.*about 4 km/)).toHaveCount(11);
  await expect(page.getByText('Advertisement')).toHaveCount(1);
  await expect(button(page, /^Remove/)).toHaveText([/Within 5 km/]);
});

test('One word finds jobs, products and events, and the chips show what applies', async ({
  server,
  openAs,
}) => {
  const word = unique('Kettle');
  const owner = await server.member();
  await ok(owner.post('/jobs', jobDraft({ title: `${word} tester`, type: 'contract', remote: true })));
  await ok(owner.post('/listings', { ...DESK, title: `${word} stand` }));
  await postEvent(owner, { title: `${word} adda` });
  const page = await openAs(await server.member(), `/?q=${word}`);
  const cards = button(page, word);
  await expect(cards).toHaveCount(3);

  const sheet = await openFilters(page);
  await sheet.getByRole('radio', { name: 'Contract' }).click();
  await sheet.getByRole('textbox', { name: 'Batch year' }).fill('2018');
  await button(sheet, 'Show results').click();
  await expect(page.getByText('These filters belong to different types')).toBeVisible();
  await page.getByRole('radio', { name: 'Jobs' }).click();
  await expect(cards).toHaveText([/tester/]);
  await expect(button(page, /^Remove/)).toHaveText([/Contract/]);
  await page.getByRole('radio', { name: 'Products' }).click();
  await expect(cards).toHaveText([/stand/]);
  await page.getByRole('radio', { name: 'Events' }).click();
  await button(page, `${word} adda`).click();
  await expect(page).toHaveURL(/\/events\/./);
});

test('A member edits her profile, and adds and deletes an entry', async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/profile');
  await button(page, 'Edit profile').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  const buffer = await plainImage(1600, 1200, 'teal').jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('textbox', { name: 'Headline' }).fill('Night-shift nurse');
  await button(page, 'Add work').click();
  const sheet = page.getByRole('dialog', { name: 'Add work' });
  await sheet.getByRole('textbox', { name: 'Company' }).fill('River Clinic');
  await sheet.getByRole('textbox', { name: 'Role' }).fill('Matron');
  await button(sheet, 'Save').click();
  await button(page, 'Delete Matron').click();
  await button(page.getByRole('dialog'), /^Delete$/).click();
  await expect(page.getByText('River Clinic')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/profile$/);
  await expect(page.getByText('Night-shift nurse')).toBeVisible();
  await expect(page.locator('img[src*="/media/"]:visible').first()).not.toHaveJSProperty('naturalWidth', 0);
});
