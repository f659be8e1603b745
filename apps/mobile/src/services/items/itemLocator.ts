import { coalesceCalls, type ApiClient } from '@nearhand/client';
import {
  isNewerObservation,
  routes,
  type Item,
  type LocationFix,
  type TargetLocation,
} from '@nearhand/core';
import type { KeyPair } from '@nearhand/core/crypto';
import * as z from 'zod';

import { isDeviceLocked } from '../device/deviceState';
import type { KeyContext } from '../keys/accountKeyActions';
import type { ReadonlyStore } from '../storage/persistentStore';
import {
  hasUnsearchedGap,
  listCandidateReports,
  locationSearchSchema,
  searchReports,
  type LocationSearch,
} from './locationSearch';

// Bounds the work that a flood of invalid network reports can cause.
const MAX_SEARCHED_PAGES = 3;
const EMPTY_SEARCH: LocationSearch = { location: null, checkedReportIds: [] };

const itemLocationsSchema = z.object({
  searchByItemId: z.record(z.string(), locationSearchSchema).default({}),
});

/** Holds the last valid location of each item. A location never moves back in time. */
export interface ItemLocator {
  store: ReadonlyStore<z.output<typeof itemLocationsSchema>>;
  /** Decrypts what is new in the cached items. Loads no encryption module when nothing is. */
  decryptNewReports: () => Promise<void>;
  saveDirectLocation: (item: Item, fix: LocationFix) => Promise<void>;
  clearLocations: () => Promise<void>;
}

async function searchOlderPages(
  api: ApiClient,
  item: Item,
  itemKey: KeyPair,
  initialSearch: LocationSearch,
): Promise<TargetLocation | null> {
  let search = initialSearch;
  let cursor: string | undefined;

  for (let pageIndex = 0; pageIndex < MAX_SEARCHED_PAGES; pageIndex += 1) {
    const page = await api.request(routes.listItemReports, {
      params: { id: item.id },
      query: { cursor },
    });
    search = await searchReports(search, page.reports, itemKey);
    if (page.nextCursor === null || !hasUnsearchedGap(search, page.reports)) {
      break;
    }
    cursor = page.nextCursor;
  }
  return search.location;
}

export async function createItemLocator(context: KeyContext): Promise<ItemLocator> {
  const { api, cache, deviceState, keyStore, scope, storage, userId } = context;
  const store = await storage.openStore('itemLocations', itemLocationsSchema);

  function getSearch(item: Item): LocationSearch {
    return store.getState().searchByItemId[item.id] ?? EMPTY_SEARCH;
  }

  /** Also drops the locations of items that were removed or are no longer shared. */
  async function saveSearch(
    item: Item,
    { location, checkedReportIds }: LocationSearch,
  ): Promise<void> {
    const knownLocation = getSearch(item).location;
    const isNewer = location !== null && isNewerObservation(location, knownLocation);
    const search = { location: isNewer ? location : knownLocation, checkedReportIds };

    const items = isDeviceLocked(deviceState.getState()) ? [] : (cache.getResource('items') ?? []);
    const entries = items.map(
      (entry) => [entry.id, entry.id === item.id ? search : getSearch(entry)] as const,
    );
    await store.saveState({ searchByItemId: Object.fromEntries(entries) });
  }

  async function locateItem(item: Item): Promise<void> {
    const hasCandidates = listCandidateReports(getSearch(item), item.reports).length > 0;
    const itemKey = hasCandidates ? await keyStore.getItemKey(item) : null;
    if (itemKey === null) {
      return;
    }

    const search = await searchReports(getSearch(item), item.reports, itemKey);
    if (item.ownerId !== userId || !hasUnsearchedGap(search, item.reports)) {
      await saveSearch(item, search);
      return;
    }

    // The reports stay unchecked until paging succeeds, so a failed request is repeated.
    await saveSearch(item, { ...getSearch(item), location: search.location });
    await saveSearch(item, {
      ...search,
      location: await searchOlderPages(api, item, itemKey, search),
    });
  }

  return {
    store,
    clearLocations: () => store.saveState({ searchByItemId: {} }),
    saveDirectLocation: (item, fix) =>
      saveSearch(item, { ...getSearch(item), location: { ...fix, source: 'self', label: null } }),
    decryptNewReports: coalesceCalls(async () => {
      for (const item of cache.getResource('items') ?? []) {
        // A failure for one item does not keep the next from being located.
        const task = locateItem(item);
        scope.trackTask(task);
        await Promise.allSettled([task]);
      }
    }),
  };
}
