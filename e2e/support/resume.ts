import type { Page } from '@playwright/test';

/** An invented resume with one date that cannot be read. */
export const resumeWith = (skill: string): string =>
  JSON.stringify({
    basics: { label: 'Backend engineer', phone: '+8801712345678', summary: 'I build payment systems.' },
    work: [
      { name: 'Padma Pay', position: 'Engineer', startDate: 'March 2019', endDate: 'Present' },
      { name: 'Meghna Soft', position: 'Intern', startDate: '2018-13' },
    ],
    education: [{ institution: 'BUET', studyType: 'BSc', endDate: '2018' }],
    skills: [{ name: skill, level: 'Advanced', keywords: ['PostgreSQL', 'Docker'] }],
  });

export async function chooseResume(page: Page, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a resume file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'resume.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}
