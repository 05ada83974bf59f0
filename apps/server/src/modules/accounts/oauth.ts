import { MINUTE_MS } from '@community/domain/core';
import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '#platform/context';
import { refuse } from '#platform/errors';
import { webOrigins } from '#platform/http/origins';
import { digest } from './secrets';
import { issueTokens, lockSignIn, openSignIn, rotate, type SignIn, type TokenPair } from './sign-ins';

const CLIENT_ID = 'app';
const PHONE_REDIRECT = 'communitynetwork://auth';
const CODE_LIFE_MS = 5 * MINUTE_MS;

export const authorizationQuery = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.string().max(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z
    .string()
    .regex(/^[ -~]{1,500}$/)
    .optional(),
  ui_locales: z.string().max(100).optional(),
});
export type AuthorizationQuery = z.output<typeof authorizationQuery>;

function appClient(ctx: Context): OAuth2Server.Client & { redirectUris: string[] } {
  const web = webOrigins(ctx).map((origin) => `${origin}/auth`);
  return {
    id: CLIENT_ID,
    grants: ['authorization_code', 'refresh_token'],
    redirectUris: [PHONE_REDIRECT, ...web, ...ctx.settings.authRedirects],
  };
}

type Model = Omit<OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel, 'getAccessToken'>;
type CodeModel = Pick<Model, 'saveAuthorizationCode' | 'getAuthorizationCode' | 'revokeAuthorizationCode'>;

function codeModel(ctx: Context): CodeModel {
  return {
    async saveAuthorizationCode(code, client, user) {
      const { redirectUri, codeChallenge = '' } = code;
      const [hash, expiresAt] = [digest(code.authorizationCode), ctx.fromNow(CODE_LIFE_MS)];
      await ctx.db
        .insertInto('authorizationCodes')
        .values({ hash, memberId: user.memberId, redirectUri, codeChallenge, expiresAt })
        .execute();
      return { ...code, client, user };
    },
    async getAuthorizationCode(authorizationCode) {
      const code = await ctx.db
        .selectFrom('authorizationCodes')
        .selectAll()
        .where('hash', '=', digest(authorizationCode))
        .where('expiresAt', '>', ctx.now())
        .executeTakeFirst();
      // The library reads the system's clock. The query has judged expiry by ours.
      const expiresAt = new Date(Date.now() + CODE_LIFE_MS);
      return code && { ...code, authorizationCode, expiresAt, client: appClient(ctx), user: code };
    },
    async revokeAuthorizationCode({ authorizationCode }) {
      const query = ctx.db.deleteFrom('authorizationCodes').where('hash', '=', digest(authorizationCode));
      return (await query.executeTakeFirst()).numDeletedRows > 0;
    },
  };
}

function createOAuth(ctx: Context): OAuth2Server {
  const model: Model = {
    ...codeModel(ctx),
    getClient: async (id) => id === CLIENT_ID && appClient(ctx),
    async getRefreshToken(refreshToken) {
      const user = await lockSignIn(ctx, refreshToken);
      return user && { refreshToken, user, client: appClient(ctx) };
    },
    revokeToken: ({ refreshToken, user }) => rotate(ctx, user as SignIn, refreshToken),
    async saveToken(_proposed, client, user) {
      const tokens = await (user.signInId ? issueTokens(ctx, user.signInId) : openSignIn(ctx, user.memberId));
      return { ...tokens, client, user };
    },
  };
  return new OAuth2Server({
    // Only `authenticate` reads access tokens, and the server has its own authenticator.
    model: { ...model, getAccessToken: async () => false },
    requirePKCE: true,
    allowEmptyState: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });
}

/** Refuses a redirect that is not listed, before any password is asked for. */
export function checkRedirect(ctx: Context, query: AuthorizationQuery): void {
  if (!appClient(ctx).redirectUris.includes(query.redirect_uri))
    throw refuse(400, 'invalid', 'accounts.badRedirect');
}

/** The address that takes a member who has proved herself back to the app, with a code. */
export async function authorize(ctx: Context, query: AuthorizationQuery, memberId: string): Promise<string> {
  const member = ctx.db.selectFrom('members').select('suspended').where('id', '=', memberId);
  if ((await member.executeTakeFirst())?.suspended) throw refuse(403, 'suspended', 'accounts.suspended');
  const response = new OAuth2Server.Response();
  await createOAuth(ctx).authorize(
    new OAuth2Server.Request({ method: 'GET', headers: {}, query }),
    response,
    {
      authenticateHandler: { handle: () => ({ memberId }) },
    },
  );
  return response.get('location');
}

/** Answers a grant at the token endpoint. A refusal's code is OAuth's, such as `invalid_grant`. */
export async function grantTokens(
  ctx: Context,
  headers: FastifyRequest['headers'],
  body: object,
): Promise<TokenPair> {
  const request = new OAuth2Server.Request({ method: 'POST', query: {}, headers, body });
  // A refusal commits, since it may have spent a code or ended a sign-in. A fault undoes the rotation.
  const outcome = await ctx.transaction((tx) =>
    createOAuth(tx)
      .token(request, new OAuth2Server.Response())
      .catch((error: OAuth2Server.OAuthError) =>
        error.code < 500 ? error : Promise.reject(error.inner ?? error),
      ),
  );
  if (outcome instanceof Error) throw refuse(400, outcome.name, 'accounts.signInEnded');
  return outcome as TokenPair;
}
