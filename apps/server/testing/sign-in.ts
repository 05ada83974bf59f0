import { hash, randomBytes } from 'node:crypto';
import { ok, type Client, type Json, type Reply } from './client';

const REDIRECT = 'communitynetwork://auth';

/** One trip through the sign-in pages, as the app makes it. */
export interface SignInFlow {
  pathOf(page: string): string;
  show(page: string): Promise<Reply>;
  submit(page: string, fields: Record<string, string>): Promise<Reply>;
  /** Trades the code in a page's redirect for tokens. */
  exchange(redirect: Reply, fields?: Record<string, string>): Promise<Reply>;
}

export function callTokenEndpoint(
  client: Client,
  fields: Record<string, string>,
  headers?: Record<string, string>,
): Promise<Reply> {
  return client.post('/auth/session', new URLSearchParams({ client_id: 'app', ...fields }), headers);
}

export function startSignIn(client: Client, overrides: Record<string, string> = {}): SignInFlow {
  const verifier = randomBytes(32).toString('base64url');
  const params = {
    response_type: 'code',
    client_id: 'app',
    redirect_uri: REDIRECT,
    state: 'state-1',
    code_challenge: hash('sha256', verifier, 'base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  };
  const query = new URLSearchParams(params);
  const pathOf = (page: string): string => `/auth/${page}?${query}`;
  return {
    pathOf,
    show: (page) => client.get(pathOf(page)),
    submit: (page, fields) => client.post(pathOf(page), new URLSearchParams(fields)),
    exchange: (redirect, fields) =>
      callTokenEndpoint(client, {
        grant_type: 'authorization_code',
        code: new URL(redirect.headers.get('location') ?? REDIRECT).searchParams.get('code') ?? '',
        code_verifier: verifier,
        redirect_uri: params.redirect_uri,
        ...fields,
      }),
  };
}

/** Submits a page's form and gives the token endpoint's reply. */
export async function passThrough(
  client: Client,
  page: string,
  fields: Record<string, string>,
): Promise<Json> {
  const flow = startSignIn(client);
  return ok(flow.exchange(await flow.submit(page, fields)));
}
