import { setModerator } from '../../apps/server/src/modules/moderation';
import { createAccount } from '../../apps/server/src/modules/accounts';
import { startSignIn } from '../../apps/server/testing/sign-in';
import { expect, ok, unique } from '../support/fixtures';
import type { Tour } from '../support/tour';

const PASSWORD = 'three green boats';

export const tour: Tour = async ({ server, openAs, page: visitor, look }) => {
  const emma = server.actAs(await createAccount(server.ctx, unique('emma'), PASSWORD));
  await ok(emma.patch('/me', { displayName: 'Emma Clarke', country: 'GB', city: 'London' }));
  await setModerator(server.ctx, emma.id, true);
  const seller = await server.member({
    displayName: 'Quick Cash Agency for Blood, Plasma and Platelets of Dhaka',
    headline: 'Any blood group, best price',
  });
  for (const reason of ['sellingBlood', 'scam', 'spam'])
    await ok((await server.member()).post('/reports', { targetType: 'user', targetId: seller.id, reason }));
  await ok(emma.put(`/me/blocks/${seller.id}`));

  const page = await openAs(emma, '/settings');
  const open = (name: string) => page.getByRole('button', { name }).click();
  const see = async (text: string, name: string) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await look(page, name);
  };
  await see('None yet', 'settings');
  await open('Blocked members');
  await see('Quick Cash Agency', 'blocked');
  await page.goBack();
  await open('Request deletion of my data');
  await see('Within 7 days', 'deletion');
  await page.goBack();
  await open('Change password');
  await see('Current password', 'password');
  await page.goBack();
  await open('Recovery codes');
  await page.getByLabel('Your password').fill(PASSWORD);
  await open('Create codes');
  await see('Save these now', 'recovery-codes');
  await page.goBack();
  await open('Review reports');
  await see('Money for blood', 'review');
  await page.getByRole('tab', { name: 'Record' }).click();
  await see('By the operator', 'record');

  await visitor.goto('/legal/privacy');
  await expect(visitor.getByText('What is stored')).toBeVisible();
  await look(visitor, 'privacy');
  await visitor.goto(`/api${startSignIn(server.signedOut).pathOf('register')}`);
  await visitor.getByLabel('Username').fill('emma');
  await visitor.getByRole('button', { name: 'Create account' }).click();
  await expect(visitor.getByText('Tick this box')).toBeVisible();
  await look(visitor, 'sign-up');
};
