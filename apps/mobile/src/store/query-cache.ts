import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { isRefusal } from '@/api/errors';

import { accountStorage } from './account-storage';
import { offlineCopy } from './offline-copy';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Change this when a reply's shape changes, and older copies are discarded. */
const CACHE_FORMAT = '1';

export const ME_KEY = ['me'] as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: DAY_MS,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    // A save made offline fails at once. Nothing is posted later, behind the member's back.
    mutations: { networkMode: 'always' },
  },
});

/** A failed refresh is just when a copy is needed, unless the server said that the record is gone. */
function isWorthKeeping({ state: { data, error } }: Query): boolean {
  return data !== undefined && !(isRefusal(error) && error.status === 404);
}

let stopSaving = (): void => {};

/** Fills the cache from the signed-in account's storage, and keeps that storage up to date. */
export async function openCache(): Promise<void> {
  closeCache();
  let open = true;
  const persister = createAsyncStoragePersister({
    key: 'queries',
    // Writes are throttled, so the last one can come after a sign-out.
    storage: { ...accountStorage, setItem: async (key, value) => open && accountStorage.setItem(key, value) },
    serialize: (client) => JSON.stringify(offlineCopy(client)),
    throttleTime: 500,
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT };
  // An unreadable copy is discarded by the library, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: 30 * DAY_MS }).catch(() => {});
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
}

/** Empties the cache in memory and stops storing it. */
export function closeCache(): void {
  stopSaving();
  queryClient.clear();
}
