import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/query-persist-client-core';

import type { AccountContext } from '../serviceContext';
import { PERSISTED_RESOURCES } from './resources';

/** Loads the stored cache, then stores each change to it. */
export async function startCachePersistence({
  cache,
  storage,
  scope,
}: AccountContext): Promise<void> {
  const { queryClient } = cache;
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: () => storage.readValue('queryCache'),
      setItem: (_key, value) => storage.writeValue('queryCache', value),
      removeItem: () => storage.writeValue('queryCache', ''),
    },
  });

  // An unreadable cache is reported, but the app starts without it.
  const restoration = persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
  scope.trackTask(restoration);
  await Promise.allSettled([restoration]);

  scope.addCleanup(
    persistQueryClientSubscribe({
      queryClient,
      persister,
      dehydrateOptions: {
        // The default would drop a query whose last refresh failed, and with it the offline pins.
        shouldDehydrateQuery: ({ queryKey, state }) =>
          state.data !== undefined && PERSISTED_RESOURCES.some((name) => queryKey.includes(name)),
      },
    }),
  );
}
