import { plainImage, upload } from '../../apps/server/testing/photos';
import { postEvent } from '../support/events';
import { expect, ok } from '../support/fixtures';
import type { Tour } from '../support/tour';

export const tour: Tour = async ({ server, openAs, look }) => {
  const organiser = await server.member({ displayName: 'Mosammat Nusrat Jahan Chowdhury Mithila' });
  const cover = await ok(upload(organiser, await plainImage(800, 450, 'teal').jpeg().toBuffer()));
  const { id } = await postEvent(organiser, {
    title: 'Class of 2015 reunion',
    kind: 'reunion',
    coverUrl: cover.url,
    timeZone: 'Europe/Berlin',
    country: 'DE',
    city: 'Berlin',
    geo: { lat: 52.52, lng: 13.4 },
  });
  await postEvent(organiser, { title: 'Friday adda by the lake for everyone who studied in Rajshahi' });
  await ok(organiser.post(`/events/${id}/rsvp`, { going: true }));

  const page = await openAs(organiser, '/events');
  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(page.getByText('Class of 2015 reunion')).toBeVisible();
  await look(page, 'list');

  await page.getByText('Class of 2015 reunion').click();
  await expect(page.getByRole('button', { name: 'Not going' })).toBeVisible();
  await look(page, 'detail');

  await page.getByRole('button', { name: 'Edit event' }).click();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeVisible();
  await look(page, 'form');
};
