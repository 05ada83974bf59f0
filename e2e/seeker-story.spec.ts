import { addDays, todayIn } from '@community/domain/core';
import { expect, ok, test, unique } from './support/fixtures';
import { chooseResume, resumeWith } from './support/resume';

test('A seeker imports her resume, goes visible, is found and invited, applies, and hides again', async ({
  server,
  openAs,
}) => {
  const skill = unique('Skill');
  const [seeker, poster] = await Promise.all([server.member(), server.member()]);
  const job = await ok(
    poster.post('/jobs', {
      title: 'Payments engineer',
      company: 'Jamuna Bank',
      category: 'software',
      type: 'fullTime',
      minExperience: 1,
      remote: true,
      description: 'Our card systems.',
      applyContact: 'jobs@example.org',
      expiresAt: addDays(todayIn('Asia/Dhaka', server.clock.now()), 30),
    }),
  );
  const found = async (): Promise<unknown[]> =>
    (await ok(poster.get(`/search?type=seekers&skill=${skill}`))).items;

  const hers = await openAs(seeker, '/seeker', { permissions: ['clipboard-write'] });
  await hers.getByRole('button', { name: 'Import a resume' }).click();
  await chooseResume(hers, resumeWith(skill));
  await expect(hers.getByText('Engineer, Padma Pay')).toBeVisible();
  await expect(hers.getByText('“2018-13” is not a date')).toBeVisible();
  expect((await seeker.get('/me/seeker')).status).toBe(404);
  await hers.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(hers.getByRole('button', { name: 'Save CV as PDF' })).toBeVisible();
  expect(await found()).toEqual([]);

  await hers.goBack();
  const visible = hers.getByRole('switch', { name: 'Visible to employers' });
  await visible.click();
  await expect.poll(found).toMatchObject([{ id: seeker.id }]);

  const theirs = await openAs(poster, `/seekers/${seeker.id}`);
  await expect(theirs.getByText('Padma Pay')).toBeVisible();
  await theirs.getByRole('button', { name: 'Invite to a job' }).click();
  await theirs.getByRole('button', { name: job.title }).click();

  await hers.getByTestId('alert-banner').getByText('invites you to apply').click();
  await hers.getByRole('button', { name: 'Apply', exact: true }).click();
  await hers.getByRole('button', { name: 'Copy contact' }).click();
  await expect(hers.getByText('Saved to your interests').first()).toBeVisible();

  await hers.goBack();
  await visible.click();
  await expect.poll(found).toEqual([]);
  expect((await poster.get(`/seekers/${seeker.id}`)).status).toBe(404);
});
