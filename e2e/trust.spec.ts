import { setModerator } from '../apps/server/src/modules/moderation';
import { expect, ok, test, unique } from './support/fixtures';

test('Acceptance check 12: Data deletion', async ({ server, openAs }) => {
  const city = unique('Leaving');
  const leaver = await server.member({ displayName: 'Laila Leaving', city });
  await ok(leaver.put('/me/donor', { bloodGroup: 'O-', city, consent: true }));
  const searcher = await server.member({ city });
  const search = await openAs(searcher, `/donors?forPatient=O-&city=${city}`);
  const everything = () => ok(searcher.get(`/search?type=all&q=Laila&city=${city}`));
  await expect(search.getByText('Laila Leaving')).toBeVisible();
  const people = await openAs(searcher, `/?type=people&q=laila&city=${city}`);
  await expect(people.getByText('Laila Leaving')).toBeVisible();

  const page = await openAs(leaver, '/settings');
  await page.getByRole('button', { name: 'Request deletion of my data' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page).toHaveURL(/\/welcome/);
  await expect(page.getByText('Your profile is hidden')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Laila');

  expect((await everything()).items).toEqual([]);
  await search.getByRole('button', { name: 'Refresh' }).click();
  await expect(search.getByText('No matches — widen the filters.')).toBeVisible();
  await people.getByRole('button', { name: 'Refresh' }).click();
  await expect(people.getByText('No matches — widen the filters.')).toBeVisible();
});

test('A moderator restores a hidden member, and the record names her', async ({ server, openAs }) => {
  const displayName = unique('Wrongly Reported');
  const target = await server.member({ displayName });
  for (const reason of ['scam', 'spam', 'false'])
    await ok((await server.member()).post('/reports', { targetType: 'user', targetId: target.id, reason }));
  const moderator = await server.member({ displayName: 'Maya Moderator' });
  await setModerator(server.ctx, moderator.id, true);

  const page = await openAs(moderator, '/moderation');
  await page.getByRole('button', { name: `Restore: ${displayName}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Decision saved')).toBeVisible();
  await expect(page.getByText(displayName)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Record' }).click();
  await expect(page.getByText('By Maya Moderator')).toBeVisible();
  expect((await ok(target.get('/me/alerts'))).items[0].kind).toBe('report:restored');
});
