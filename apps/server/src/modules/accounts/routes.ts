import { accountSummary, passwordChange, passwordCheck, recoveryCodes } from '@community/domain/accounts';
import cookies from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type { Context } from '#platform/context';
import { noContent, type Api } from '#platform/http/api';
import { changePassword, confirmPassword, describeAccount } from './accounts';
import { pageRoutes } from './pages/routes';
import { issueRecoveryCodes } from './recovery';
import { sessionRoutes } from './session-routes';

const signedIn = { access: 'signedIn' } as const;

function accountRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/account',
    {
      config: signedIn,
      schema: {
        summary: 'My username, and how many recovery codes are left',
        response: { 200: accountSummary },
      },
    },
    ({ viewer }) => describeAccount(ctx, viewer.id),
  );
  api.post(
    '/me/password',
    {
      config: signedIn,
      schema: {
        summary: 'Change my password and end my other sign-ins',
        body: passwordChange,
        response: noContent,
      },
    },
    async (request, reply) => {
      await changePassword(ctx, request, request.body);
      return reply.code(204).send();
    },
  );
  api.post(
    '/me/recovery-codes',
    {
      config: signedIn,
      schema: { summary: 'Replace my recovery codes', body: passwordCheck, response: { 201: recoveryCodes } },
    },
    async (request, reply) => {
      await confirmPassword(ctx, request, 'password', request.body.password);
      return reply.code(201).send({ codes: await issueRecoveryCodes(ctx, request.viewer.id) });
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  api.register(formbody);
  api.register(cookies);
  api.register(async (scope) => sessionRoutes(scope, ctx));
  api.register(async (scope) => pageRoutes(scope, ctx));
  accountRoutes(api, ctx);
}
