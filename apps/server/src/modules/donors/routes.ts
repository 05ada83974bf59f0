import { idParams, pageOf, pageQuery, todayIn } from '@community/domain/core';
import {
  donation,
  donationInput,
  donorChanges,
  donorFields,
  donorRegistration,
  listedDonor,
  ownDonor,
} from '@community/domain/donors';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { confirmDonor } from './changes';
import { addDonation, correctDonation, deleteDonation, listDonations } from './donations';
import { notRegistered, readDonor } from './own-view';
import { readPublicDonor } from './public-view';
import { changeDonor, registerDonor, rehearseRegistration, removeDonor } from './registration';

function registered<T>(donor: T | null): T {
  if (!donor) throw notRegistered();
  return donor;
}

function recordRoutes(api: Api, ctx: Context): void {
  const response = { 200: ownDonor };
  api.get('/me/donor', { schema: { summary: 'My donor record and status', response } }, async ({ viewer }) =>
    registered(await readDonor(ctx, viewer.id)),
  );
  api.put(
    '/me/donor',
    { schema: { summary: 'Register as a donor', body: donorRegistration, response } },
    async ({ viewer, body }) => {
      await registerDonor(ctx, viewer.id, body);
      return registered(await readDonor(ctx, viewer.id));
    },
  );
  api.patch(
    '/me/donor',
    { schema: { summary: 'Change my donor record', body: donorChanges, response } },
    async ({ viewer, body }) => {
      await changeDonor(ctx, viewer.id, body);
      return registered(await readDonor(ctx, viewer.id));
    },
  );
  api.post(
    '/me/donor/confirm',
    { schema: { summary: 'Confirm that I am still available', response } },
    async ({ viewer }) => {
      await confirmDonor(ctx, viewer.id);
      return registered(await readDonor(ctx, viewer.id));
    },
  );
  api.delete(
    '/me/donor',
    { schema: { summary: 'Stop being a donor, and delete the record and its history', response: noContent } },
    async ({ viewer }, reply) => {
      await removeDonor(ctx, viewer.id);
      return reply.code(204).send();
    },
  );
}

function previewRoutes(api: Api, ctx: Context): void {
  const response = { 200: listedDonor };
  api.get(
    '/me/donor/preview',
    { schema: { summary: 'What others see of me as a donor', response } },
    async ({ viewer }) => registered(await readPublicDonor(ctx, viewer.id)),
  );
  api.post(
    '/me/donor/preview',
    {
      schema: {
        summary: 'What others would see if I registered so; saves nothing',
        body: donorFields,
        response,
      },
    },
    ({ viewer, body }) => rehearseRegistration(ctx, viewer.id, body),
  );
}

function historyRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/donations',
    {
      schema: {
        summary: 'My donations, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(donation) },
      },
    },
    ({ viewer, query }) => listDonations(ctx, viewer.id, query),
  );
  api.post(
    '/me/donations',
    {
      schema: {
        summary: 'Record a donation; a day is recorded once',
        body: donationInput,
        response: { 201: donation },
      },
    },
    async ({ viewer, body }, reply) => reply.code(201).send(await addDonation(ctx, viewer.id, body.date)),
  );
  api.post(
    '/me/donations/today',
    { schema: { summary: 'Record a donation on this day of my own calendar', response: { 201: donation } } },
    async ({ viewer }, reply) =>
      reply.code(201).send(await addDonation(ctx, viewer.id, todayIn(viewer.timeZone, ctx.clock.now()))),
  );
  api.patch(
    '/me/donations/:id',
    {
      schema: {
        summary: 'Correct the date of a donation',
        params: idParams,
        body: donationInput,
        response: { 200: donation },
      },
    },
    ({ viewer, params, body }) => correctDonation(ctx, viewer.id, { id: params.id, date: body.date }),
  );
  api.delete(
    '/me/donations/:id',
    { schema: { summary: 'Delete a donation', params: idParams, response: noContent } },
    async ({ viewer, params }, reply) => {
      await deleteDonation(ctx, viewer.id, params.id);
      return reply.code(204).send();
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  recordRoutes(api, ctx);
  previewRoutes(api, ctx);
  historyRoutes(api, ctx);
}
