import type { Page } from '@playwright/test';
import { addNeed, NEED_PHONE } from '../support/blood-need';
import { addDonor, newTown } from '../support/donor-town';
import { expect } from '../support/fixtures';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const town = newTown('Rajshahi');
  const owner = await server.member({ displayName: 'Mohammad Rafiqul Islam Chowdhury', city: town.city });
  await addDonor(server, 'Tanvir Ahmed', { ...town.at(12), bloodGroup: 'A+' });
  const notes = 'Surgery at 9 am. Ward 5, second floor.';
  const path = await addNeed(server, owner, { ...town.at(0), place: 'Medical College Hospital', notes });
  await addNeed(server, owner, { ...town.at(9), bloodGroup: 'AB-', units: 1, place: 'Islami Bank Hospital' });
  const donor = await addDonor(server, 'Ayesha Siddika Rahman Talukder', town.at(4));
  const show = async (page: Page, name: string, text: string): Promise<void> => {
    await expect(page.getByText(text).last()).toBeVisible();
    await look(page, name);
  };

  const hers = await openAs(donor, '/blood');
  await hers.getByRole('tab', { name: 'I can answer' }).click();
  await show(hers, 'answerable', 'Islami Bank Hospital');
  await hers.getByRole('button', { name: /Medical College/ }).click();
  await hers.getByRole('button', { name: 'I can help' }).click();
  await hers.getByRole('textbox', { name: 'Message' }).fill('I can be there by eight');
  await show(hers, 'offer', 'If anyone asks for money');
  await hers.getByRole('button', { name: 'Send offer' }).click();
  await show(hers, 'offered', NEED_PHONE);

  const his = await openAs(owner, path);
  await his.getByTestId('alert-banner').getByRole('button').last().click();
  await show(his, 'board', 'I can be there by eight');
  await his.goto('/blood');
  await show(his, 'tab', 'Medical College Hospital');
  await his.getByRole('button', { name: 'Post request' }).click();
  await show(his, 'form', 'Hospital or place');
  await addNeed(server, owner, town.at(0));
  await his.reload();
  await show(his, 'limit', 'You already have 3 open requests');
};
