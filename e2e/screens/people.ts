import { expect } from '@playwright/test';
import { ok } from '../support/fixtures';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const her = await server.member({
    displayName: 'Sharmin Sultana',
    headline: 'Builds bridges and reunions',
    profession: 'Civil Engineer',
    contactPhone: '01712345678',
    phoneVisible: true,
  });
  await ok(her.post('/me/education', { institute: 'BUET', degree: 'BSc', batchYear: 2015 }));
  await ok(her.post('/me/work', { company: 'Delta Works', role: 'Site engineer', fromYear: 2016 }));
  await ok(her.put('/me/donor', { bloodGroup: 'B+', city: 'Dhaka', consent: true }));

  const page = await openAs(await server.member(), '/');
  const press = (name: string | RegExp): Promise<void> => page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('heading', { name: 'New jobs' })).toBeVisible();
  await look(page, 'home');
  await page.getByRole('searchbox').fill('sharmin sultana');
  await expect(page.getByText('B+ donor').first()).toBeVisible();
  await look(page, 'results');
  await press('Filters');
  await expect(page.getByRole('dialog')).toBeVisible();
  await look(page, 'filters');
  await page.goto(`/users/${her.id}`);
  await expect(page.getByText('Site engineer')).toBeVisible();
  await look(page, 'member');

  const own = await openAs(her, '/profile');
  await expect(own.getByText('B+ donor')).toBeVisible();
  await look(own, 'own');
  await own.getByRole('button', { name: 'Edit profile' }).click();
  await expect(own.getByRole('textbox', { name: 'Headline' })).toBeVisible();
  await look(own, 'edit');
  await own.getByRole('button', { name: 'Edit BUET' }).click();
  await expect(own.getByRole('dialog')).toBeVisible();
  await look(own, 'entry');
};
