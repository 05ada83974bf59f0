import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, ok, test, unique } from './support/fixtures';
import { hasFocus, tabTo } from './support/keyboard';

const press = (within: Page | Locator, name: string | RegExp): Promise<void> =>
  within.getByRole('button', { name }).click();
const status = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true });

async function advanceTo(page: Page, step: number): Promise<void> {
  await press(page, 'Next');
  await expect(page.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeVisible();
}

async function fillUpToConsent(page: Page, group: string): Promise<void> {
  await page.getByRole('radio', { name: group, exact: true }).click();
  for (const step of [2, 3, 4, 5]) await advanceTo(page, step);
}

async function consent(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await press(page, 'Register as a donor');
  await expect(page.getByText('You are a donor')).toBeVisible();
}

/** On the way, an error is announced, a step takes the focus, and a sheet holds and returns it. */
async function registerByKeyboard(page: Page): Promise<void> {
  const button = (name: string | RegExp): Locator => page.getByRole('button', { name });
  await tabTo(button('Next'));
  await expect(page.getByRole('alert')).toContainText('blood group');
  await tabTo(page.getByRole('radio', { name: 'A+', exact: true }), 'Space');
  await tabTo(button('Next'));
  await expect(page.locator(':focus')).toContainText('Where can you donate?');

  await tabTo(button(/^Country/));
  const sheet = page.getByRole('dialog');
  await tabTo(sheet.getByRole('searchbox'), 'Z');
  for (const key of ['Shift+Tab', 'Tab']) {
    for (let stop = 0; stop < 5; stop++) await page.keyboard.press(key);
    expect(await hasFocus(sheet)).toBe(true);
  }
  await page.keyboard.press('Escape');
  await expect(button(/^Country/)).toBeFocused();

  for (const step of [3, 4, 5]) {
    await tabTo(button('Next'));
    await expect(page.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeVisible();
  }
  await tabTo(page.getByRole('checkbox'), 'Space');
  await tabTo(button('Register as a donor'));
}

/** What a camera would read from the code as it is drawn. */
async function scan(code: Locator): Promise<string | undefined> {
  const picture = sharp(await code.screenshot()).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('Acceptance check 2: Donor registration', async ({ server, openAs }) => {
  const page = await openAs(await server.member({ city: unique('Donorton') }), '/blood');
  await press(page, 'Become a donor');
  await expect(page.getByRole('radio', { name: 'O−' })).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await press(page, 'I don’t know my group');
  await expect(page.getByText('ask a clinic or blood bank')).toBeVisible();
  await fillUpToConsent(page, 'O−');
  await consent(page);
  await expect(page.getByText('Requests you can answer')).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByText('O− donor')).toBeVisible();
});

test('A scanned invitation fills in the place, and bad input or a restart loses nothing', async ({
  server,
  openAs,
}) => {
  const [member, city] = [await server.member(), unique('Driveton')];
  const institute = 'রাজশাহী প্রকৌশল ও প্রযুক্তি বিশ্ববিদ্যালয়'.normalize();
  const page = await openAs(member, '/donor/invite');
  await page.getByRole('textbox', { name: 'Institute' }).fill(institute);
  await page.getByRole('textbox', { name: 'City' }).fill(city);
  await page.goto((await scan(page.getByRole('img', { name: 'QR code' }))) ?? 'unreadable');
  await page.getByRole('radio', { name: 'B+', exact: true }).click();
  await advanceTo(page, 2);
  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue(city);
  await advanceTo(page, 3);
  await page.getByLabel('Last donation').fill('2150-01-01');
  await press(page, 'Next');
  await expect(page.getByText('A donation cannot be in the future')).toBeVisible();
  await page.getByLabel('Last donation').first().fill('2020-01-01');
  await advanceTo(page, 4);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('123');
  await press(page, 'Next');
  await expect(page.getByRole('alert')).toContainText('not a possible phone number');
  await expect(page.locator(':focus')).toHaveAccessibleDescription(/not a possible phone number/);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('০১৮১২৩৪৫৬৭৮');
  await advanceTo(page, 5);
  await press(page, 'Register as a donor');
  await expect(page.getByText('Tick the box to agree')).toBeVisible();

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('০১৮১২৩৪৫৬৭৮');
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Step 5 of 5' })).toBeVisible();
  await consent(page);
  expect(await ok(member.get('/me/donor'))).toMatchObject({
    bloodGroup: 'B+',
    city,
    lastDonation: '2020-01-01',
  });
  expect(await ok(member.get('/me'))).toMatchObject({
    contactPhone: '+8801812345678',
    phoneVisible: false,
    education: [{ institute }],
  });
});

test('A donor’s year: she registers by keyboard, donates, rests, returns, pauses, corrects a date and leaves', async ({
  server,
  openAs,
}) => {
  server.clock.set('2026-01-01T06:00:00Z');
  const member = await server.member({ city: unique('Yearton') });
  const comeBackOn = async (day: string): Promise<Page> => {
    server.clock.set(`${day}T06:00:00Z`);
    await server.sweep();
    return openAs(member, '/donor');
  };

  let page = await openAs(member, '/donor/register');
  await registerByKeyboard(page);
  await press(page, 'My donor status');
  await press(page, 'I donated today');
  await expect(page.getByText('Back on 1 Apr 2026')).toBeVisible();
  await expect(page.getByText('90', { exact: true })).toBeVisible();
  await page.close();

  page = await comeBackOn('2026-04-01');
  await expect(status(page, 'Ready')).toBeVisible();
  expect((await ok(member.get('/me/alerts'))).items).toContainEqual(
    expect.objectContaining({ kind: 'donor:ready' }),
  );
  await press(page, 'Yes, I am');
  await expect(page.getByRole('button', { name: 'Yes, I am' })).toBeHidden();
  await press(page, 'Pause');
  await page.getByLabel('Last paused day').fill('2026-06-10');
  await press(page, 'Save pause');
  await expect(page.getByText('You paused. Back on 11 Jun 2026')).toBeVisible();
  await page.close();

  page = await comeBackOn('2026-12-20');
  await expect(status(page, 'Ready')).toBeVisible();
  await press(page, 'Donation history');
  await press(page, /^1 Jan 2026/);
  await page.getByLabel('Date of donation').first().fill('2026-12-01');
  await press(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('button', { name: /^1 Dec 2026/ })).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Back on 1 Mar 2027')).toBeVisible();
  await press(page, 'Stop being a donor');
  await press(page, 'Delete my donor data');
  await expect(page.getByText('You are not a donor')).toBeVisible();
  expect((await ok(member.get('/me/donations'))).items).toEqual([]);
});

test('A number shows on a tap, and its owner sees who looked and blocks him', async ({ server, openAs }) => {
  const owner = await server.member({ contactPhone: '01712345678', phoneVisible: true });
  const viewer = await server.member({ displayName: 'Rafiq Islam' });
  const his = await openAs(viewer, `/users/${owner.id}`);
  await press(his, 'Show number');
  await expect(his.getByText('+8801712345678')).toBeVisible();

  const hers = await openAs(owner, '/donor/seen');
  await press(hers, 'Block Rafiq Islam');
  await press(hers.getByRole('dialog'), /^Block/);
  await expect(hers.getByText('Blocked', { exact: true })).toBeVisible();
  expect((await viewer.post(`/users/${owner.id}/contact`)).status).toBe(404);
});

test('A donor who has moved gets the new time zone, and leaving hides her number', async ({
  server,
  openAs,
}) => {
  const donor = await server.member({ contactPhone: '01712345678', phoneVisible: true });
  await ok(donor.put('/me/donor', { bloodGroup: 'O+', city: 'Dhaka', consent: true }));
  const page = await openAs(donor, '/donor', { timezoneId: 'America/New_York' });
  await expect.poll(() => ok(donor.get('/me'))).toMatchObject({ timeZone: 'America/New_York' });
  await press(page, 'Stop being a donor');
  await expect(page.getByRole('switch', { name: 'Also hide my number' })).toBeChecked();
  await press(page, 'Delete my donor data');
  await expect(page.getByText('You are not a donor')).toBeVisible();
  expect((await ok(donor.get('/me'))).phoneVisible).toBe(false);
});
