import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query out of the device's storage. */
      persist?: boolean;
      /** Stores its phone and email too: for the member's own, and a request that she posted or answered. */
      keepsContact?: boolean;
      /** A further field to leave out: a post's contact, which is free text and often a phone. */
      leavesOut?: string;
    };
  }
}

/** A record that may have come from the device's storage, without the field named in `leavesOut`. */
export type Kept<Whole, Field extends keyof Whole> = Omit<Whole, Field> & Partial<Pick<Whole, Field>>;

type StoredQuery = DehydratedState['queries'][number];

/** Keeps the stored value well below the 2 MB that Android reads at once. */
const MAX_QUERIES = 60;
const CONTACT_FIELD = /^(contactPhone|contactEmail|phone)$/;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

const firstPage = (data: unknown): unknown =>
  isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

const withoutContact = (data: unknown, field?: string): unknown =>
  JSON.parse(
    JSON.stringify(data, (name, value) => (name === field || CONTACT_FIELD.test(name) ? undefined : value)),
  );

function trim(query: StoredQuery): StoredQuery {
  const page = firstPage(query.state.data);
  const data = query.meta?.keepsContact ? page : withoutContact(page, query.meta?.leavesOut);
  // Marked stale, so that a screen shows the copy and asks the server at once.
  const state = { ...query.state, data, status: 'success', error: null, isInvalidated: true } as const;
  return { ...query, state: { ...state, fetchFailureCount: 0, fetchFailureReason: null } };
}

const mostNeededFirst = (a: StoredQuery, b: StoredQuery): number =>
  Number(b.meta?.keepsContact ?? false) - Number(a.meta?.keepsContact ?? false) ||
  b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** What the device keeps for use offline: recent queries, the first page of lists, and nobody else's number. */
export function offlineCopy(client: PersistedClient): PersistedClient {
  const queries = client.clientState.queries
    .filter((query) => query.meta?.persist !== false)
    .sort(mostNeededFirst)
    .slice(0, MAX_QUERIES)
    .map(trim);
  return { ...client, clientState: { queries, mutations: [] } };
}
