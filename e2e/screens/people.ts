import { expect } from '@playwright/test';
import { DESK } from '../../apps/server/testing/listings';
import { postEvent } from '../support/events';
import { ok } from '../support/fixtures';
import { jobDraft } from '../support/job-draft';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const her = await server.member({
    displayName: 'Sharmin Sultana Chowdhury Talukder Moushumi',
    headline: 'Builds bridges and reunions',
    profession: 'Civil Engineer',
    contactPhone: '01712345678',
    phoneVisible: true,
  });
  await ok(
    her.post('/me/education', {
      institute: 'Bangladesh University of Engineering and Technology',
      degree: 'BSc',
      batchYear: 2015,
    }),
  );
  await ok(her.post('/me/work', { company: 'Delta Works', role: 'Site engineer', fromYear: 2016 }));
  await ok(her.put('/me/donor', { bloodGroup: 'B+', city: 'Dhaka', consent: true }));
  await ok(her.post('/jobs', jobDraft({ title: 'Engineer for Sharmin Builders', city: 'Dhaka' })));
  await ok(her.post('/listings', { ...DESK, title: "Sharmin's drawing desk" }));
  await postEvent(her, { title: "Sharmin's batch reunion" });

  const page = await openAs(await server.member(), '/');
  const press = (name: string | RegExp): Promise<void> => page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('heading', { name: 'New jobs' })).toBeVisible();
  await look(page, 'home');
  await page.getByRole('searchbox').fill('sharmin');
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
  await own.getByRole('button', { name: 'Edit Bangladesh University' }).click();
  await expect(own.getByRole('dialog')).toBeVisible();
  await look(own, 'entry');
};
