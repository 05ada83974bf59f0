import { randomUUID } from 'node:crypto';
import { sendAlerts } from '../../apps/server/src/modules/alerts';
import { createMember } from '../../apps/server/src/modules/members';
import { expect } from '../support/fixtures';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, page, look }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await look(page, 'welcome');

  const newcomer = await openAs(
    { id: await createMember(server.ctx) },
    '/donor/register?country=BD&city=Rajshahi',
  );
  await expect(newcomer.getByRole('textbox', { name: 'City' })).toHaveValue('Rajshahi');
  await look(newcomer, 'onboarding');

  const [member, other] = await Promise.all([
    server.member(),
    server.member({ displayName: 'Mohammad Abdur Rahman Bhuiyan Talukder Tanvir Hasan' }),
  ]);
  const to = { recipients: [member.id], actorId: other.id };
  const details = {
    bloodGroup: 'O-',
    units: 2,
    place: 'Dhaka Medical College Hospital',
    city: 'Dhaka',
  } as const;
  await sendAlerts(server.ctx, {
    ...to,
    kind: 'job:invite',
    targetId: randomUUID(),
    details: { title: 'Staff nurse' },
  });
  await sendAlerts(server.ctx, { ...to, kind: 'request:response', targetId: randomUUID(), details });
  await sendAlerts(server.ctx, { ...to, kind: 'request:new', targetId: randomUUID(), details });
  const home = await openAs(member);
  await expect(home.getByTestId('alert-banner')).toContainText('O− blood needed');
  await look(home, 'banner');
  await home.goto('/?type=jobs');
  await home.getByRole('button', { name: 'Filters' }).click();
  await home.getByRole('button', { name: /^Job category/ }).click();
  await expect(home.getByRole('dialog', { name: 'Job category' })).toBeVisible();
  await look(home, 'stacked-sheets');
  await home.goto('/inbox');
  await expect(home.getByText('Tanvir Hasan can help')).toBeVisible();
  await look(home, 'inbox');
};
