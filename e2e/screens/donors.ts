import { addDays, todayIn } from '@community/domain/core';
import { expect, ok } from '../support/fixtures';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const member = await server.member({ displayName: 'Ayesha Rahman', profession: 'Civil engineer' });
  const page = await openAs(member, '/donor/register?country=BD&city=Rajshahi&institute=RUET');
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).click();
  const show = async (name: string, text: string): Promise<void> => {
    await expect(page.getByText(text).last()).toBeVisible();
    await look(page, name);
  };

  await page.getByRole('radio', { name: 'O−' }).click();
  await show('group', 'can give to');
  await press('Next');
  await page.getByRole('textbox', { name: 'Area' }).fill('Kazla');
  await show('place', 'From your invitation');
  await press('Next');
  await page.getByLabel('Last donation').fill(addDays(todayIn('Asia/Dhaka', server.clock.now()), -55));
  await show('last-donation', 'You will rest until');
  await press('Next');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('01712345678');
  await page.getByRole('switch').click();
  await press('Add languages');
  await page.getByRole('radio', { name: 'Set hours' }).click();
  await show('phone', 'Until');
  await press('Next');
  await show('consent', 'Confirmed this month');
  await page.getByRole('checkbox').click();
  await press('Register as a donor');
  await show('registered', 'You are a donor');

  const viewer = await server.member({
    displayName: 'Rafiq Islam Chowdhury Mohammad Abdur Rahman Bhuiyan Talukder',
  });
  await ok(viewer.post(`/users/${member.id}/contact`));
  await press('My donor status');
  await show('status', 'Available to donate');
  for (const [name, link, text] of [
    ['history', 'Donation history', '1 donation'],
    ['edit', 'Edit donor details', 'Blood group'],
    ['preview', 'What others see', 'Confirmed this month'],
    ['seen', 'Who saw my number', 'Rafiq Islam'],
    ['invite', 'Invite donors', 'Scan to become a donor'],
  ] as const) {
    await press(link);
    await show(name, text);
    await page.goBack();
  }
  await press('Pause');
  await show('pause', 'Last paused day');
  await page.keyboard.press('Escape');
  await press('Stop being a donor');
  await show('leave', 'Also hide my number');
};
