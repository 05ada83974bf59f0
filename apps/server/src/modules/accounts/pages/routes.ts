import { recoveryForm, resetForm, signInForm, signUpForm } from '@community/domain/accounts';
import { MINUTE_MS } from '@community/domain/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '#platform/context';
import type { Api } from '#platform/http/api';
import { spend, type Limit } from '#platform/limits';
import { createAccount, describeAccount, proveAccount } from '../accounts';
import { authorizationQuery, authorize, checkRedirect, type AuthorizationQuery } from '../oauth';
import { readResetLink, recoverAccount, resetPassword } from '../recovery';
import { RECOVERY, RESET, RESET_DONE, SIGN_IN, SIGN_UP } from './pages';
import { serveForm, showPage } from './serve';

/** A campus drive can sign up hundreds in a minute from one address. */
const SIGN_UPS: Limit = { name: 'signUps', windowMs: 60 * MINUTE_MS, perAddress: 3000 };

export function pageRoutes(api: Api, ctx: Context): void {
  const oauth = {
    query: authorizationQuery,
    admit: (query: AuthorizationQuery) => checkRedirect(ctx, query),
  };
  const returnToApp = async (
    reply: FastifyReply,
    query: AuthorizationQuery,
    memberId: string,
  ): Promise<FastifyReply> => reply.redirect(await authorize(ctx, query, memberId), 303);

  serveForm(api, '/auth/authorize', {
    ...oauth,
    summary: 'The sign-in page',
    page: SIGN_IN,
    form: signInForm,
    submit: async (query, { username, password }, reply) =>
      returnToApp(reply, query, await proveAccount(ctx, { username, ip: reply.request.ip }, password)),
  });
  serveForm(api, '/auth/register', {
    ...oauth,
    summary: 'The sign-up page',
    page: SIGN_UP,
    form: signUpForm,
    async submit(query, { username, password }, reply) {
      await spend(ctx, SIGN_UPS, reply.request);
      return returnToApp(reply, query, await createAccount(ctx, username, password));
    },
  });
  serveForm(api, '/auth/recover', {
    ...oauth,
    summary: 'The page that trades a recovery code for a new password',
    page: RECOVERY,
    form: recoveryForm,
    submit: async (query, { username, ...form }, reply) =>
      returnToApp(reply, query, await recoverAccount(ctx, { username, ip: reply.request.ip }, form)),
  });
  serveForm(api, '/auth/reset', {
    summary: "The page behind an operator's reset link",
    page: RESET,
    query: z.object({ token: z.string().max(100) }),
    form: resetForm,
    admit: ({ token }) => readResetLink(ctx, token),
    async submit({ token }, { password }, reply) {
      const { username } = await describeAccount(ctx, await resetPassword(ctx, token, password));
      return showPage(reply, RESET_DONE, { username: username ?? '' });
    },
  });
}
