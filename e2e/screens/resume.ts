import { expect } from '../support/fixtures';
import { chooseResume, resumeWith } from '../support/resume';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const page = await openAs(await server.member({ contactEmail: 'nila@example.org' }), '/seeker/resume');
  await chooseResume(page, resumeWith('Go'));
  await expect(page.getByText('Engineer, Padma Pay')).toBeVisible();
  await look(page, 'preview');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Save CV as PDF' })).toBeVisible();
  await look(page, 'export');
};
