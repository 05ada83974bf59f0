import { readFile } from 'node:fs/promises';
import { createAccount } from '../apps/server/src/modules/accounts';
import { startSignIn } from '../apps/server/testing/sign-in';
import { expect, ok, test, unique } from './support/fixtures';

test('Settings saves switches, erases both points, unblocks, downloads and changes language', async ({
  server,
  openAs,
}) => {
  const geo = { lat: 23.78, lng: 90.4 };
  const member = await server.member({ displayName: 'Ayesha Khatun', geo });
  await ok(member.put('/me/donor', { bloodGroup: 'O+', city: 'Dhaka', geo, consent: true }));
  await ok(member.put(`/me/blocks/${(await server.member({ displayName: 'Rude Caller' })).id}`));
  const page = await openAs(member, '/settings');

  await page.getByRole('switch', { name: 'Blood requests' }).click();
  await page.getByRole('switch', { name: 'Use my location' }).click();
  await expect(page.getByRole('dialog')).toContainText('go by your city');
  await page.getByRole('button', { name: 'Turn off and remove' }).click();
  await expect
    .poll(() => ok(member.get('/me')))
    .toMatchObject({ alertRequests: false, alertJobs: true, locationEnabled: false, geo: null });
  expect((await ok(member.get('/me/donor'))).geo).toBeNull();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const saved = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(saved).toMatchObject({ profile: { displayName: 'Ayesha Khatun' }, donor: { bloodGroup: 'O+' } });

  await page.getByRole('button', { name: 'Blocked members' }).click();
  await page.getByRole('button', { name: 'Unblock Rude Caller' }).click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();

  await page.goBack();
  await page.getByRole('tab', { name: 'বাংলা' }).click();
  await expect(page.getByRole('heading', { name: 'সেটিংস' })).toBeVisible();
  await page.goto('/donor/history');
  await page.getByRole('button', { name: 'রক্তদান যোগ করুন' }).click();
  await page.getByLabel('রক্তদানের তারিখ').fill('2150-01-01');
  await page.getByRole('button', { name: 'সংরক্ষণ করুন' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('২১৫০');
  await expect(page.locator('body')).not.toContainText(/[a-z\d]/i, { useInnerText: true });
});

test('A member changes her password, saves recovery codes, and later gets back in with one', async ({
  server,
  openAs,
}) => {
  const username = unique('forgetful');
  const member = server.actAs(await createAccount(server.ctx, username, 'three green boats'));
  await ok(member.patch('/me', { displayName: 'Priya Sen', country: 'IN', city: 'Kolkata' }));
  const page = await openAs(member, '/settings/password');
  const press = (name: string) => page.getByRole('button', { name }).click();

  await page.getByLabel('Current password').fill('a wrong guess');
  await page.getByLabel('New password').fill('four yellow kites');
  await press('Save password');
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await page.getByLabel('Current password').fill('three green boats');
  await press('Save password');

  await press('Recovery codes');
  await page.getByLabel('Your password').fill('four yellow kites');
  await press('Create codes');
  const code = await page
    .getByText(/^\w{4}(-\w{4}){3}$/)
    .first()
    .innerText();
  await press('I have saved them');
  await expect(page.getByText('8 left')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`kites|boats|${code}`),
  );

  const flow = startSignIn(server.signedOut);
  await ok(flow.exchange(await flow.submit('recover', { username, code, password: 'five blue doors' })));
  await page.reload();
  await expect(page).toHaveURL(/\/welcome/);
});
