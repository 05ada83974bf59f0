import { expect, test } from './support/fixtures';

test('After one visit the web app starts without a network, and keeps nothing from the API', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.member(), '/', { serviceWorkers: 'allow' });
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');

  await page.context().setOffline(true);
  await page.goto('/blood');
  await expect(page.getByRole('button', { name: 'Post request' })).toBeVisible();
  await expect(page.goto('/api/health')).rejects.toThrow('ERR_INTERNET_DISCONNECTED');
});

test('A screen whose code fails to arrive says so, and opens on a retry', async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/');
  await page.route('**/blood-*.js', (route) => route.abort(), { times: 1 });
  await page.getByRole('tab', { name: 'Blood' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Post request' })).toBeVisible();
});

test("The browser's tab is named after the screen in front", async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/market');
  await expect(page).toHaveTitle(/^.*[Mm]arket.* · Community Network$/);
  const market = await page.title();
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await expect(page).toHaveTitle('Inbox · Community Network');
  await page.goBack();
  await expect(page).toHaveTitle(market);
});
