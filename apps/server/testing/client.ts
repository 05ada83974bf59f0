/** Parsed JSON, which tests read freely. */
export type Json = ReturnType<typeof JSON.parse>;

export interface Reply {
  status: number;
  body: Json;
  headers: Headers;
}

type Send = (path: string, body?: unknown, headers?: Record<string, string>) => Promise<Reply>;

/** Calls the API over HTTP. Paths are below `/api`; a body is sent as JSON unless it is text, bytes or a form. */
export interface Client {
  get(path: string, headers?: Record<string, string>): Promise<Reply>;
  post: Send;
  put: Send;
  patch: Send;
  delete: Send;
}

export function createClient(url: string, token?: () => Promise<string>): Client {
  const sender =
    (method: string): Send =>
    async (path, body, headers) => {
      const isForm = body instanceof FormData || body instanceof URLSearchParams;
      const response = await fetch(`${url}/api${path}`, {
        method,
        redirect: 'manual',
        body: isForm || typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
        headers: {
          ...(token && { authorization: `Bearer ${await token()}` }),
          ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const text = await response.text();
      const isJson = text && response.headers.get('content-type')?.includes('json');
      return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
    };
  return {
    get: (path, headers) => sender('GET')(path, undefined, headers),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
  };
}

/** The body of a call that must succeed. */
export async function ok(call: Promise<Reply>): Promise<Json> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Every item of a list, following its cursors. */
export async function allItems(client: Client, path: string): Promise<Json[]> {
  const items: Json[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await ok(
      client.get(cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
