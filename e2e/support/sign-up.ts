import type { Page } from '@playwright/test';

export const PASSWORD = 'a long test phrase 42';

async function submitCredentials(page: Page, username: string, action: string): Promise<void> {
  await page.getByRole('button', { name: action }).click();
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  if (action === 'Create account') await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: action }).click();
}

/** From the welcome screen, through the server's sign-up page. */
export const signUp = (page: Page, username: string): Promise<void> =>
  submitCredentials(page, username, 'Create account');

/** From the welcome screen, with the password that `signUp` chose. */
export const signIn = (page: Page, username: string): Promise<void> =>
  submitCredentials(page, username, 'Sign in');

/** Fills in onboarding for a city in Bangladesh, and saves. */
export async function onboard(page: Page, name: string, city: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await page.getByRole('button', { name: /^Country/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .or(page.getByRole('dialog').getByRole('searchbox'))
    .fill('Bangla');
  await page.getByRole('radio', { name: 'Bangladesh' }).click();
  await page.getByRole('textbox', { name: 'City' }).fill(city);
  await page.getByRole('button', { name: 'Save' }).click();
}
