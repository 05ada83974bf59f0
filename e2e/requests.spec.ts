import { addDays, todayIn } from '@community/domain/core';
import type { Locator, Page } from '@playwright/test';
import type { TestMember } from '../apps/server/testing/server';
import { addNeed, NEED_PHONE } from './support/blood-need';
import { addDonor, newTown } from './support/donor-town';
import { expect, ok, test, unique } from './support/fixtures';

const SLOW_NETWORK = { offline: false, latency: 300, downloadThroughput: 100_000, uploadThroughput: 40_000 };

const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });
const banner = (page: Page): Locator => page.getByTestId('alert-banner');
const shown = (page: Page, text: string | RegExp): Locator => page.getByText(text).filter({ visible: true });
const alertsOf = async (member: TestMember): Promise<unknown[]> => (await ok(member.get('/me/alerts'))).items;

async function fillAndPost(page: Page, group: string): Promise<void> {
  await page.getByRole('radio', { name: group, exact: true }).click();
  await page.getByRole('textbox', { name: 'Hospital or place' }).fill('General Hospital');
  await page.getByRole('textbox', { name: 'Contact phone' }).fill('০১৭১২-৩৪৫৬৭৮');
  await button(page, 'Post request').click();
}

async function postInForm(page: Page, group: string): Promise<void> {
  await fillAndPost(page, group);
  await expect(page.getByRole('heading', { name: 'Your request' })).toBeVisible();
}

async function postAndLoseReply(page: Page): Promise<void> {
  await page.route('**/api/requests', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await fillAndPost(page, 'A+');
  await expect(button(page, 'Retry')).toBeVisible();
}

/** Presses a button, and then its twin in the sheet that asks. */
async function confirm(page: Page, name: string): Promise<void> {
  await button(page, name).first().click();
  await button(page.getByRole('dialog'), name).click();
}

async function throttle(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', SLOW_NETWORK);
}

test('Acceptance check 3: Request matching', async ({ server, openAs }) => {
  const city = unique('Matchton');
  const donorOf = (bloodGroup: string) => addDonor(server, `Giver ${bloodGroup}`, { city, bloodGroup });
  const [universal, mismatch] = [await donorOf('O-'), await donorOf('B+')];
  const others = await Promise.all(['A+', 'A-', 'O+'].map(donorOf));
  const [hers, his] = await Promise.all([openAs(universal, '/blood'), openAs(mismatch, '/blood')]);

  const owner = await openAs(await server.member({ city }), '/blood');
  await button(owner, 'Post request').click();
  await postInForm(owner, 'A+');

  await expect(banner(hers)).toContainText('A+ blood needed');
  for (const donor of others) expect(await alertsOf(donor)).toMatchObject([{ kind: 'request:new' }]);
  expect(await alertsOf(mismatch)).toEqual([]);
  await expect(banner(his)).toBeHidden();
  await expect(shown(owner, 'Alerted').first().locator('..')).toHaveText('4Alerted');
});

test('Acceptance check 4: Recent-donation exclusion', async ({ server, openAs }) => {
  const city = unique('Reston');
  const lastDonation = addDays(todayIn('Asia/Dhaka', server.clock.now()), -30);
  const resting = await addDonor(server, 'Resting Donor', { city, lastDonation });
  const ready = await addDonor(server, 'Ready Donor', { city });
  const [hers, his] = await Promise.all([openAs(resting, '/blood'), openAs(ready, '/blood')]);
  await expect(button(hers, 'Find donors')).toBeVisible();

  const path = await addNeed(server, await server.member({ city }), { city });
  await expect(banner(his)).toContainText('A+ blood needed');
  await expect(banner(hers)).toBeHidden();
  expect(await alertsOf(resting)).toEqual([]);

  await hers.goto(path);
  await expect(shown(hers, 'You are still resting')).toBeVisible();
  await expect(button(hers, 'I can help')).toBeHidden();
});

test('Acceptance check 5: Open-request limit', async ({ server, openAs }) => {
  const city = unique('Limiton');
  const owner = await server.member({ city });
  for (const place of ['First', 'Second', 'Third']) await addNeed(server, owner, { city, place });

  const page = await openAs(owner, '/requests/new');
  await expect(page.getByRole('alert').filter({ hasText: 'You already have 3 open requests' })).toBeVisible();
  await expect(button(page, 'Post request')).toBeDisabled();
  await expect(button(page, 'Mark fulfilled')).toHaveCount(3);

  await confirm(page, 'Cancel request');
  await postInForm(page, 'B+');
});

test('When the reply to a third request is lost, sending it again opens it', async ({ server, openAs }) => {
  const city = unique('Lostton');
  const owner = await server.member({ city });
  for (const place of ['First', 'Second']) await addNeed(server, owner, { city, place });
  const page = await openAs(owner, '/requests/new');
  await postAndLoseReply(page);

  await Promise.all([page.waitForResponse(/view=mine/), page.reload()]);
  await button(page, 'Post request').click();
  await expect(page.getByRole('heading', { name: 'Your request' })).toBeVisible();
  expect((await ok(owner.get('/requests?view=mine'))).items).toHaveLength(3);
});

test('A draft whose request was saved unseen, and then cancelled, posts a new one', async ({
  server,
  openAs,
}) => {
  const owner = await server.member({ city: unique('Againton') });
  const mine = async () => (await ok(owner.get('/requests?view=mine'))).items;
  const page = await openAs(owner, '/requests/new');
  await postAndLoseReply(page);
  await ok(owner.patch(`/requests/${(await mine())[0].id}`, { status: 'cancelled' }));
  await button(page, 'Post request').click();
  await expect
    .poll(async () => (await mine()).map(({ status }) => status).sort())
    .toEqual(['cancelled', 'open']);
});

test('On a slow network, a request reaches one donor at once and one who was offline, and is fulfilled', async ({
  server,
  openAs,
}) => {
  const town = newTown('Storyton');
  const [owner, near, away] = await Promise.all([
    openAs(
      await server.member({ displayName: 'Rafiq Islam' }),
      `/requests/new?city=${town.city}&lat=${town.geo.lat}&lng=${town.geo.lng}`,
    ),
    openAs(await addDonor(server, 'Ayesha Rahman', town.at(4)), '/blood'),
    openAs(await addDonor(server, 'Tanvir Ahmed', town.at(30)), '/blood'),
  ]);
  for (const page of [near, away]) await expect(button(page, 'Find donors')).toBeVisible();
  await expect(button(owner, 'Post request')).toBeVisible();
  await away.goto('about:blank');
  await Promise.all([owner, near].map(throttle));

  await postInForm(owner, 'A+');
  await banner(near).getByText('A+ blood needed').click();
  await expect(shown(owner, /^Seen$/).locator('..')).toHaveText('1Seen');
  await button(near, 'I can help').click();
  await near.getByRole('textbox', { name: 'Message' }).fill('There by three');
  await near.getByRole('textbox', { name: 'Your number' }).fill('01812345678');
  await button(near, 'Send offer').click();
  await expect(shown(near, NEED_PHONE)).toBeVisible();
  await expect(shown(owner, 'There by three')).toBeVisible();
  await expect(shown(owner, '+8801812345678')).toBeVisible();

  await away.goBack();
  await banner(away).getByText('A+ blood needed').click();
  await button(away, 'I can help').click();
  await button(away, 'Send offer').click();
  await expect(shown(owner, '2 offers for 1 unit')).toBeVisible();
  await confirm(away, 'Withdraw my offer');
  await expect(shown(away, NEED_PHONE)).toBeHidden();
  await expect(shown(owner, '1 offer for 1 unit')).toBeVisible();

  await confirm(owner, 'Mark fulfilled');
  await expect(shown(near, 'The blood was found')).toBeVisible();
  await expect(shown(near, NEED_PHONE)).toBeHidden();
  await expect(button(near, 'I donated today')).toBeVisible();
});

test('A request can be reported; closing the sheet sends nothing, and a sent offer keeps its number through a restart with no signal', async ({
  server,
  openAs,
}) => {
  const city = unique('Keepton');
  const owner = await server.member({ city });
  const path = await addNeed(server, owner, { city });
  const page = await openAs(await addDonor(server, 'Late Donor', { city }), '/blood');
  await page.getByRole('tab', { name: 'I can answer' }).click();
  await button(page, /General Hospital/).click();

  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Money for blood' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const reports = server.ctx.db
    .selectFrom('reports')
    .innerJoin('reviewCases', 'reviewCases.id', 'caseId')
    .select('reason');
  expect(await reports.where('targetId', '=', path.split('/')[2] ?? '').execute()).toEqual([
    { reason: 'sellingBlood' },
  ]);

  await button(page, 'I can help').click();
  await expect(shown(page, 'If anyone asks for money')).toBeVisible();
  await button(page.getByRole('dialog'), 'Close').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, NEED_PHONE)).toBeHidden();
  expect((await ok(owner.get(`${path}/responses`))).items).toEqual([]);

  await button(page, 'I can help').click();
  await button(page, 'Send offer').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(NEED_PHONE);
  await page.route(/\/(api|socket\.io)\//, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(shown(page, NEED_PHONE)).toBeVisible();
});

test('From the Blood tab, two taps find donors; an owner asks one, edits, shares, blocks and posts again', async ({
  server,
  openAs,
}) => {
  const city = unique('Askton');
  const owner = await server.member({ city });
  const path = await addNeed(server, owner, { city });
  const donor = await addDonor(server, 'Hidden Phone', { city });
  const page = await openAs(owner, '/blood', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Find donors').click();
  await page.getByRole('radio', { name: 'A+', exact: true }).click();
  await expect(button(page, /Hidden Phone.*Compatible/)).toBeVisible();

  await page.goBack();
  await page.getByRole('checkbox', { name: 'B+', exact: true }).click();
  await expect(shown(page, 'No open requests here')).toBeVisible();
  await page.getByRole('tab', { name: 'Mine' }).click();
  await button(page, /General Hospital/).click();
  await button(page, 'Ask Hidden Phone').click();
  await expect(shown(page, /^Asked$/)).toBeVisible();
  expect(await alertsOf(donor)).toMatchObject([{ kind: 'request:ask' }]);

  await button(page, 'Edit request').click();
  await page.getByRole('textbox', { name: 'Hospital or place' }).fill('City Clinic');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'City Clinic' })).toBeVisible();
  await button(page, 'Share this request').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /^A\+ blood needed: 2 units\nCity Clinic, .+\nNeeded by .+\nCall \+8801712345678\nhttp.+\/requests\//,
    );

  await ok(donor.post(`${path}/respond`, { message: 'Pay me first' }));
  await expect(shown(page, 'Pay me first')).toBeVisible();
  await button(page, 'Block Hidden Phone').first().click();
  await button(page.getByRole('dialog'), 'Block').click();
  await expect(shown(page, '0 offers for 2 units')).toBeVisible();
  await expect(shown(page, 'No compatible donors nearby')).toBeVisible();

  const far = await addDonor(server, unique('Faraway'), { city: unique('Farton') });
  const { displayName } = await ok(far.get('/me'));
  await button(page, 'Search further away').click();
  await expect(page).toHaveURL(/\/donors\?forPatient=A%2B&country=BD&askFor=/);
  await button(page, 'Filters').click();
  await page.getByRole('textbox', { name: 'Name or any word' }).fill(displayName);
  await button(page, 'Show donors').click();
  await button(page, `Ask ${displayName}`).click();
  await expect(shown(page, /^Asked$/)).toBeVisible();
  expect(await alertsOf(far)).toMatchObject([{ kind: 'request:ask' }]);

  const expire = server.ctx.db.updateTable('requests').set({ expiresAt: server.ctx.now() });
  await expire.where('ownerId', '=', owner.id).execute();
  await page.goto(path);
  await button(page, 'Post it again').click();
  await expect(page.getByRole('textbox', { name: 'Hospital or place' })).toHaveValue('City Clinic');
  await expect(page.getByRole('radio', { name: 'A+', exact: true })).toBeChecked();
});
