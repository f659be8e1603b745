import { coalesceCalls, type ApiClient } from '@nearhand/client';
import type { ResourceName } from '@nearhand/core';
import { QueryClient } from '@tanstack/query-core';

import { DisplayableError } from '../../lib/errors';
import type { Unsubscribe } from '../../platform/subscription';
import { queryKeys } from './queryKeys';
import { RESOURCE_LOADERS, type Resources } from './resources';

interface ResourceQueryOptions<Name extends ResourceName> {
  queryKey: string[];
  queryFn: () => Promise<Resources[Name]>;
}

/** The server's data, shared by the hooks and by services that run without a user interface. */
export interface ResourceCache {
  queryClient: QueryClient;
  getQueryOptions: <Name extends ResourceName>(name: Name) => ResourceQueryOptions<Name>;
  getResource: <Name extends ResourceName>(name: Name) => Resources[Name] | undefined;
  /** `updater` must be idempotent: it runs again on the result of a request that is in flight. */
  updateResource: <Name extends ResourceName>(
    name: Name,
    updater: (data: Resources[Name]) => Resources[Name],
  ) => void;
  updateQuery: <Data>(queryKey: string[], updater: (data: Data) => Data) => void;
  /** Never rejects. A failure is recorded in the query's state, beside its cached data. */
  refreshResources: (names: readonly ResourceName[]) => Promise<void>;
  watchResource: (name: ResourceName, listener: () => void) => Unsubscribe;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // A request fails once, within its timeout. The live sync decides when to try again.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

async function waitForFetch(queryClient: QueryClient, queryKey: string[]): Promise<void> {
  await Promise.allSettled([queryClient.getQueryCache().find({ queryKey })?.promise]);
}

/** While `isLocked` returns true, no resource is loaded. */
export function createResourceCache(
  api: ApiClient,
  isLocked: () => boolean = () => false,
): ResourceCache {
  const queryClient = createQueryClient();
  const refreshers = new Map<ResourceName, () => Promise<void>>();

  async function loadResource<Name extends ResourceName>(name: Name): Promise<Resources[Name]> {
    if (isLocked()) {
      throw new DisplayableError('This device is in lost mode.');
    }
    return RESOURCE_LOADERS[name](api);
  }

  function getQueryOptions<Name extends ResourceName>(name: Name): ResourceQueryOptions<Name> {
    return { queryKey: queryKeys.getResourceKey(name), queryFn: () => loadResource(name) };
  }

  function updateQuery<Data>(queryKey: string[], updater: (data: Data) => Data): void {
    function applyUpdate(): void {
      queryClient.setQueryData<Data>(queryKey, (data) => data && updater(data));
    }

    applyUpdate();
    if (queryClient.isFetching({ queryKey }) > 0) {
      void waitForFetch(queryClient, queryKey).then(applyUpdate);
    }
  }

  async function fetchResource(name: ResourceName): Promise<void> {
    // A request that is already in flight may predate the change that caused this refresh.
    await waitForFetch(queryClient, queryKeys.getResourceKey(name));
    await queryClient.query(getQueryOptions(name));
  }

  function refreshResource(name: ResourceName): Promise<void> {
    const refresher = refreshers.get(name) ?? coalesceCalls(() => fetchResource(name));
    refreshers.set(name, refresher);
    return refresher();
  }

  return {
    queryClient,
    getQueryOptions,
    updateQuery,
    getResource: <Name extends ResourceName>(name: Name) =>
      queryClient.getQueryData<Resources[Name]>(queryKeys.getResourceKey(name)),
    updateResource: (name, updater) => updateQuery(queryKeys.getResourceKey(name), updater),
    refreshResources: async (names) => {
      await Promise.allSettled(names.map(refreshResource));
    },
    watchResource: (name, listener) => {
      const { queryHash } = queryClient.defaultQueryOptions(getQueryOptions(name));
      return queryClient.getQueryCache().subscribe((event) => {
        const hasNewData = event.type === 'updated' && event.action.type === 'success';
        if (hasNewData && event.query.queryHash === queryHash) {
          listener();
        }
      });
    },
  };
}
