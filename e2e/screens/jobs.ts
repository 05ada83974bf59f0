import { expect } from '@playwright/test';
import { ok, unique } from '../support/fixtures';
import { jobDraft } from '../support/job-draft';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const city = unique('Sonapur');
  const poster = await server.member({ city, displayName: 'Tanvir Ahmed' });
  const seeker = await server.member({ city, displayName: 'Nusrat Jahan Chowdhury Binte Abdur Rahman' });
  await ok(
    seeker.put('/me/seeker', {
      categories: ['software'],
      types: ['fullTime'],
      experienceYears: 1,
      skills: ['TS', 'React Native'],
      visible: true,
    }),
  );
  await ok(poster.post('/jobs', jobDraft({ title: 'Support engineer', type: 'remote', minExperience: 0 })));
  const job = await ok(poster.post('/jobs', jobDraft({ city, salaryMin: 80_000, salaryMax: 110_000 })));

  const page = await openAs(seeker, '/jobs');
  await expect(page.getByRole('button', { name: city })).toBeVisible();
  await look(page, 'tab');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('textbox', { name: 'City' }).fill(city);
  await page.getByRole('textbox', { name: 'Your years of experience' }).fill('2');
  await look(page, 'filters');
  await page.getByRole('button', { name: 'Show jobs' }).click();
  await expect(page.getByRole('button', { name: 'Support engineer' })).toBeHidden();
  await page.getByRole('button', { name: 'Jobs for me' }).click();
  const best = page.getByRole('button', { name: 'Asks 2 years, you have 1' }).first();
  await expect(best).toBeVisible();
  await look(page, 'for-me');
  await best.click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('switch')).toBeInViewport();
  await look(page, 'apply');

  const own = await openAs(poster, `/jobs/${job.id}`);
  await expect(own.getByRole('button', { name: 'Close job' })).toBeVisible();
  await expect(own.getByRole('button', { name: 'Delete job' })).toBeInViewport();
  await look(own, 'own');
  await own.getByRole('button', { name: 'Candidates' }).click();
  await own.getByRole('button', { name: 'Invite', exact: true }).first().click();
  await expect(own.getByText('Invited', { exact: true })).toBeVisible();
  await look(own, 'candidates');
  await own.goto(`/jobs/${job.id}/edit`);
  await expect(own.getByRole('textbox', { name: 'Job title' })).toHaveValue('Mobile developer');
  await look(own, 'form');
  await own.getByRole('textbox', { name: 'Job title' }).fill('Senior mobile developer');
  await own.getByRole('button', { name: 'Save' }).click();
  await own.getByRole('button', { name: 'Close job' }).click();
  await expect(own.getByRole('button', { name: 'Reopen job' })).toBeVisible();
  await own.getByRole('button', { name: 'Back' }).click();
  await own.getByRole('tab', { name: 'Mine' }).click();
  await expect(own.getByRole('button', { name: 'Senior mobile developer' })).toContainText('Closed');
  await look(own, 'mine');
  await own.getByRole('tab', { name: 'Candidates' }).click();
  await expect(own.getByRole('button', { name: city })).toBeVisible();
  await look(own, 'seekers');
};
