import type { Page } from '@playwright/test';
import { expect, ok, test, unique } from './support/fixtures';

const press = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name }).click();
const type = (page: Page, name: string, text: string): Promise<void> =>
  page.getByRole('textbox', { name }).fill(text);

test('a graduate makes a hidden profile, adds to it, and sees what employers would', async ({
  server,
  openAs,
}) => {
  const member = await server.member();
  const page = await openAs(member, '/seeker');
  await press(page, 'Create my profile');
  await page.getByRole('checkbox', { name: 'Software' }).click();
  await page.getByRole('checkbox', { name: /Full.time/ }).click();
  await press(page, 'Next');
  await type(page, 'Skills', 'C++, Git, postg');
  await page.getByRole('button', { name: 'PostgreSQL', exact: true }).click();
  await press(page, 'Next');
  await press(page, 'Save my profile');
  await expect(page.getByText('40% complete')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Visible to employers' })).not.toBeChecked();

  await press(page, 'Expected salary');
  await type(page, 'Amount', '৪৫,০০০');
  await press(page, /^Save$/);
  await expect(page.getByText('45,000 BDT a month · Private')).toBeVisible();
  await press(page, /^Links/);
  await press(page, 'Add a link');
  await type(page, 'Web address', 'javascript:alert(1)');
  await press(page, /^Save$/);

  await press(page, /^Work history/);
  await press(page, 'Add work');
  await type(page, 'Company', 'Padma Labs');
  await type(page, 'Role', 'Intern');
  await press(page, /^Save$/);
  await expect(page.getByText('Not on my profile')).toBeVisible();
  await page.goBack();

  await press(page, 'View as an employer');
  await expect(page.getByText('This is all that others get')).toBeVisible();
  await expect(page.getByText('javascript:alert(1)').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Open / })).toHaveCount(0);
  await expect(page.getByText('45,000').filter({ visible: true })).toHaveCount(0);
  expect(await ok(member.get('/me/seeker'))).toMatchObject({
    visible: false,
    skills: ['C++', 'Git', 'PostgreSQL'],
  });
});

test('a seeker is found by skill while visible, and vanishes when she hides', async ({ server, openAs }) => {
  const [displayName, skill] = [unique('Seeker'), unique('Skill')];
  const member = await server.member({ displayName });
  await ok(
    member.put('/me/seeker', {
      categories: ['health'],
      types: ['partTime'],
      experienceYears: 2,
      skills: [skill],
    }),
  );
  const own = await openAs(member, '/seeker');
  const visible = own.getByRole('switch', { name: 'Visible to employers' });
  await visible.click();
  await expect(visible).toBeChecked();

  const page = await openAs(await server.member(), '/jobs');
  await page.getByRole('tab', { name: 'Candidates' }).click();
  await press(page, 'Filters');
  await type(page, 'Skills', skill);
  await press(page, 'Show candidates');
  await expect(page.getByRole('button', { name: `Remove ${skill}` })).toHaveCount(1);
  await press(page, displayName);
  await expect(page.getByText('Looking for')).toBeVisible();

  await visible.click();
  await expect(visible).not.toBeChecked();
  await page.reload();
  await expect(page.getByText('This is no longer here')).toBeVisible();
});
