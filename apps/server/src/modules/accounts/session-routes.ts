import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '#platform/context';
import { refuse } from '#platform/errors';
import { noContent, type Api } from '#platform/http/api';
import { webOrigins } from '#platform/http/origins';
import { grantTokens } from './oauth';
import { ACCESS_TOKEN_LIFE_MS, endSignIns, REFRESH_TOKEN_LIFE_MS } from './sign-ins';

const COOKIE = 'refresh_token';

const field = z.string().max(500).optional();
const grant = z.object({
  grant_type: z.enum(['authorization_code', 'refresh_token']),
  client_id: field,
  code: field,
  code_verifier: field,
  redirect_uri: field,
  refresh_token: field,
  cookie: field.describe('`true` keeps the refresh token in an HttpOnly cookie, and out of the reply'),
});
const tokenReply = z.object({
  token_type: z.literal('Bearer'),
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_in: z.int(),
});

function cookieOptions(ctx: Context): CookieSerializeOptions {
  return {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: ctx.publicUrl().startsWith('https:'),
  };
}

/** Another site's form must neither use this browser's cookie nor plant its own. */
function requireOwnOrigin(ctx: Context, { headers: { origin } }: FastifyRequest): void {
  if (origin && !webOrigins(ctx).includes(origin)) throw refuse(403, 'forbidden', 'accounts.badRedirect');
}

export function sessionRoutes(api: Api, ctx: Context): void {
  api.post(
    '/auth/session',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The OAuth token endpoint',
        consumes: ['application/x-www-form-urlencoded'],
        body: grant,
        response: { 200: tokenReply },
      },
    },
    async (request, reply) => {
      const inCookie = request.body.cookie === 'true';
      if (inCookie) requireOwnOrigin(ctx, request);
      const body = { ...(inCookie && { refresh_token: request.cookies[COOKIE] }), ...request.body };
      const { accessToken, refreshToken } = await grantTokens(ctx, request.headers, body);
      if (inCookie)
        reply.setCookie(COOKIE, refreshToken, {
          ...cookieOptions(ctx),
          maxAge: REFRESH_TOKEN_LIFE_MS / 1000,
        });
      return {
        token_type: 'Bearer' as const,
        access_token: accessToken,
        refresh_token: inCookie ? undefined : refreshToken,
        expires_in: ACCESS_TOKEN_LIFE_MS / 1000,
      };
    },
  );
  api.delete(
    '/auth/session',
    { config: { access: 'signedIn' }, schema: { summary: 'Sign out', response: noContent } },
    async ({ viewer }, reply) => {
      await endSignIns(ctx, viewer.id, { only: viewer.signInId });
      return reply.clearCookie(COOKIE, cookieOptions(ctx)).code(204).send();
    },
  );
}
