import { expect, ok } from '../support/fixtures';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const member = await server.member({
    displayName: 'Nusrat Jahan',
    headline: 'Builds apps for cheap phones',
  });
  const page = await openAs(member, '/seeker');
  const press = (name: string | RegExp): Promise<void> => page.getByRole('button', { name }).click();
  const show = async (name: string, text: string): Promise<void> => {
    await expect(page.getByText(text).last()).toBeVisible();
    await look(page, name);
  };

  await show('none', 'Three short steps');
  await press('Create my profile');
  await show('start', 'Job types');
  await ok(member.post('/me/work', { company: 'Padma Labs', role: 'Developer', fromYear: 2022 }));
  await ok(
    member.put('/me/seeker', {
      categories: ['software'],
      types: ['fullTime'],
      experienceYears: 3,
      skills: ['JavaScript', 'React Native', 'PostgreSQL'],
      skillLevels: [{ name: 'JavaScript', level: 'expert' }],
      titles: ['Mobile developer'],
      summary: 'I would like to join a small team in health or education.',
      languages: [{ name: 'বাংলা', level: 'native' }],
      projects: [{ name: 'Bus times', description: 'An offline timetable.', url: 'https://example.org/bus' }],
      visible: true,
    }),
  );
  const filled = await openAs(member, '/seeker');
  await expect(filled.getByText('% complete')).toBeVisible();
  await look(filled, 'own');
  for (const [name, link, text] of [
    ['employer-view', 'View as an employer', 'An offline timetable.'],
    ['skills', 'Experience and skills', 'Levels, if you like'],
    ['languages', 'Languages', 'Language 1'],
  ] as const) {
    await filled.getByRole('button', { name: link }).click();
    await expect(filled.getByText(text)).toBeVisible();
    await look(filled, name);
    await filled.goBack();
  }
};
