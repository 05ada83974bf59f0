import { readFile } from 'node:fs/promises';
import { expect, ok, test } from './support/fixtures';
import { chooseResume, resumeWith } from './support/resume';

test('A resume comes in, and leaves as a PDF, as text and as JSON Resume', async ({ server, openAs }) => {
  const member = await server.member({ displayName: 'শ্রাবন্তী <b>Roy</b>', contactEmail: 'roy@example.org' });
  const page = await openAs(member, '/seeker/resume', { permissions: ['clipboard-read', 'clipboard-write'] });
  await chooseResume(page, '%PDF-1.7');
  await expect(page.getByText('This is not a JSON Resume file')).toBeVisible();
  await chooseResume(page, `\uFEFF${resumeWith('Go')}\r\n`);
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await page.getByRole('button', { name: 'Copy CV as text' }).click();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toContain('Padma Pay | Mar 2019 – Present');

  await page.evaluate(`document.addEventListener('load', ({ target }) => {
    if (target.contentWindow) target.contentWindow.print = () => { window.printed = target.contentDocument.body.textContent; };
  }, true)`);
  await page.getByRole('button', { name: 'Save CV as PDF' }).click();
  await expect.poll(() => page.evaluate('window.printed')).toMatch(/শ্রাবন্তী <b>Roy<\/b>[^]*roy@example.org/);

  await page.getByRole('switch', { name: 'Include my contact details' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export JSON Resume' }).click();
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported.work).toEqual([{ name: 'Padma Pay', position: 'Engineer', startDate: '2019-03' }]);
  expect(exported.basics).not.toHaveProperty('email');
});

test('An imported job with no title can be edited without inventing one', async ({ server, openAs }) => {
  const member = await server.member();
  await ok(member.post('/me/seeker/import', { work: [{ name: 'Padma Labs', startDate: '2020' }] }));
  const page = await openAs(member, '/profile/edit');
  await page
    .getByRole('button', { name: /Padma Labs/ })
    .first()
    .click();
  await page.getByRole('switch', { name: 'Show on my profile' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await ok(member.get('/me'))).work)
    .toMatchObject([{ role: '', onProfile: true }]);
});
