import type { Page } from '@playwright/test';
import { expect, ok, test, unique } from './support/fixtures';
import { jobDraft } from './support/job-draft';

async function fillJob(page: Page, title: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Job title' }).fill(title);
  await page.getByRole('textbox', { name: 'Company' }).fill('Meghna Soft');
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('radio', { name: 'Software and IT' }).click();
  await page.getByRole('radio', { name: 'Contract' }).click();
  await page.getByRole('switch', { name: 'Can be done remotely' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Six months on our booking app.');
  await page.getByRole('textbox', { name: 'Apply contact' }).fill('jobs@example.org');
}

test('Acceptance check 6: Remote job search', async ({ server, openAs }) => {
  const [poster, company] = [await server.member(), unique('Firm')];
  await ok(poster.post('/jobs', jobDraft({ title: `${company} clerk`, city: 'Dhaka' })));
  const page = await openAs(poster, '/jobs');
  await page.getByRole('button', { name: 'Post job' }).click();
  await fillJob(page, `${company} tester`);
  await page.getByRole('button', { name: 'Post job' }).click();
  await expect(page.getByRole('button', { name: 'Close job' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: `${company} clerk` })).toBeVisible();
  await page.getByRole('radio', { name: 'Contract' }).click();
  await expect(page.getByRole('button', { name: `${company} clerk` })).toBeHidden();
  await expect(page.getByRole('button', { name: `${company} tester` })).toContainText('Remote');
  const { items } = await ok(poster.get(`/search?type=jobs&jobType=contract&q=${company}`));
  expect(items).toMatchObject([{ city: null, remote: true }]);
});

test('Acceptance check 7: Salary validation', async ({ server, openAs }) => {
  const poster = await server.member();
  const page = await openAs(poster, '/jobs/new');
  const problem = page.getByText('The maximum salary cannot be below the minimum.').first();
  await page.getByRole('textbox', { name: 'Minimum salary' }).fill('50000');
  await page.getByRole('textbox', { name: 'Maximum salary' }).fill('40000');
  await page.getByRole('button', { name: 'Post job' }).click();
  await expect(problem).toBeVisible();

  await fillJob(page, 'Tester');
  await page.getByRole('button', { name: 'Post job' }).click();
  await expect(problem).toBeVisible();
  expect((await ok(poster.get('/jobs?mine=true'))).items).toEqual([]);
});

test('Apply copies a contact that is no link, and a shared profile can be taken back', async ({
  server,
  openAs,
}) => {
  const [poster, seeker] = [await server.member(), await server.member()];
  await ok(
    seeker.put('/me/seeker', {
      categories: ['software'],
      types: ['fullTime'],
      experienceYears: 1,
      skills: [],
    }),
  );
  const job = await ok(
    poster.post('/jobs', jobDraft({ city: 'Dhaka', applyContact: 'javascript:alert(1)' })),
  );
  const access = async (): Promise<number> => (await poster.get(`/seekers/${seeker.id}`)).status;
  const page = await openAs(seeker, `/jobs/${job.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('switch', { name: 'Share my seeker profile' }).click();
  await expect(page.getByRole('button', { name: 'Open contact' })).toBeHidden();
  await page.getByRole('button', { name: 'Copy contact' }).click();
  await expect.poll(access).toBe(200);
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('javascript:alert(1)');

  await page.goto('/seeker/shares');
  await expect(page.getByRole('button', { name: /^Take back/ })).toBeVisible();
  await page.goto('/jobs/interests');
  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await expect.poll(access).toBe(404);

  await ok(seeker.post(`/jobs/${job.id}/interest`, { shareProfile: true }));
  const his = await openAs(poster);
  await his.getByTestId('alert-banner').getByRole('button').first().click();
  await expect(his.getByRole('tab', { name: /^Shared/, selected: true })).toBeVisible();
  await page.goto(`/jobs/${job.id}`);
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('switch', { name: 'Share my seeker profile', checked: true }).click();
  await expect.poll(access).toBe(404);
});

test('A closed job past its last day says how to open it, and offers no Reopen', async ({
  server,
  openAs,
}) => {
  const poster = await server.member();
  const { id } = await ok(poster.post('/jobs', jobDraft({ city: 'Dhaka' })));
  await server.ctx.db
    .updateTable('jobs')
    .set({ status: 'closed', expiresAt: '2020-01-01' })
    .where('id', '=', id)
    .execute();
  const page = await openAs(poster, `/jobs/${id}`);
  await expect(page.getByText('To open it again')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reopen job' })).toBeHidden();
});
