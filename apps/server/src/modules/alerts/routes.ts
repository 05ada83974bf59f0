import { device, deviceInput, inboxAlert, seenInput, unseenCount } from '@community/domain/alerts';
import { pageOf, pageQuery } from '@community/domain/core';
import type { Context } from '#platform/context';
import type { Api } from '#platform/http/api';
import { registerDevice } from './devices';
import { countUnseen, listAlerts, markSeen } from './inbox';
import { deliverAlerts } from './sending';

export function routes(api: Api, ctx: Context): void {
  const deliver = (memberIds: string[]): void => {
    deliverAlerts(ctx, memberIds).catch((err) =>
      ctx.log.warn({ err }, 'Alerts wait for the next connection'),
    );
  };
  ctx.realtime.onSignal('alertsSaved', deliver);
  ctx.realtime.onSignal('relayResumed', () =>
    deliver([...ctx.realtime.io.sockets.sockets.values()].map((socket) => socket.data.id)),
  );

  api.get(
    '/me/alerts',
    { schema: { summary: 'My inbox', querystring: pageQuery, response: { 200: pageOf(inboxAlert) } } },
    ({ viewer, query }) => listAlerts(ctx, viewer.id, query),
  );
  api.get(
    '/me/alerts/unseen',
    { schema: { summary: 'How many alerts I have not seen', response: { 200: unseenCount } } },
    ({ viewer }) => countUnseen(ctx, viewer.id),
  );
  api.post(
    '/me/alerts/seen',
    { schema: { summary: 'Mark alerts as seen', body: seenInput, response: { 200: unseenCount } } },
    async ({ viewer, body }) => {
      await markSeen(ctx, viewer.id, body);
      return countUnseen(ctx, viewer.id);
    },
  );
  api.post(
    '/devices',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Register a push token', body: deviceInput, response: { 201: device } },
    },
    async ({ viewer, body }, reply) => reply.code(201).send(await registerDevice(ctx, viewer.id, body)),
  );
}
