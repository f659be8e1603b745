import { coalesceCalls } from '@nearhand/client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydrateOptions, QueryCacheNotifyEvent } from '@tanstack/query-core';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';

import type { AccountContext } from '../serviceContext';
import { PERSISTED_RESOURCES } from './resources';

const dehydrateOptions: DehydrateOptions = {
  // The default would drop a query whose last refresh failed, and with it the offline pins.
  shouldDehydrateQuery: ({ queryKey, state }) =>
    state.data !== undefined && PERSISTED_RESOURCES.some((name) => queryKey.includes(name)),
};

/** Loads the stored cache. Then stores a response at once, and live events every few seconds. */
export async function startCachePersistence({
  adapters,
  cache: { queryClient },
  storage,
  scope,
}: AccountContext): Promise<void> {
  const persister = createAsyncStoragePersister({
    // The persister's own throttle waits on a timer, which Android pauses in the background.
    throttleTime: 0,
    storage: {
      getItem: () => storage.readValue('queryCache'),
      setItem: (_key, value) => storage.writeValue('queryCache', value),
      removeItem: () => storage.writeValue('queryCache', ''),
    },
  });
  let hasUnsavedChanges = false;

  const saveChanges = coalesceCalls(async () => {
    if (hasUnsavedChanges) {
      hasUnsavedChanges = false;
      await persistQueryClientSave({ queryClient, persister, dehydrateOptions });
    }
  });

  function handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const update =
      event.type === 'updated' && event.action.type === 'success' ? event.action : null;
    if (update === null && event.type !== 'removed') {
      return;
    }

    hasUnsavedChanges = true;
    if (!update?.manual) {
      scope.trackTask(saveChanges());
    }
  }

  // An unreadable cache is reported, but the app starts without it.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    adapters.crashReporter.reportError,
  );

  scope.addCleanup(queryClient.getQueryCache().subscribe(handleCacheEvent));
  scope.addCleanup(adapters.appState.watchForegroundState(() => scope.trackTask(saveChanges())));
  scope.addPeriodicTask(saveChanges);
}
