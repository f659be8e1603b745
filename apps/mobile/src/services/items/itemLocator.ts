import { coalesceCalls } from '@nearhand/client';
import { isNewerObservation, type Item, type LocationFix } from '@nearhand/core';
import * as z from 'zod';

import { isDeviceLocked } from '../device/deviceState';
import type { KeyContext } from '../keys/accountKeyActions';
import type { ReadonlyStore } from '../storage/persistentStore';
import {
  hasUnsearchedGap,
  listCandidateReports,
  locationSearchSchema,
  searchOlderPages,
  searchReports,
  type LocationSearch,
} from './locationSearch';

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

  function hasNewReports(item: Item): boolean {
    return listCandidateReports(getSearch(item), item.reports).length > 0;
  }

  async function locateItem(item: Item): Promise<void> {
    const itemKey = await keyStore.getItemKey(item);
    if (itemKey === null) {
      return;
    }

    const search = await searchReports(getSearch(item), item.reports, itemKey);
    // Only the owner may list older reports.
    if (item.ownerId !== userId || !hasUnsearchedGap(search, item.reports)) {
      await saveSearch(item, { ...search, checkedReportIds: item.reports.map(({ id }) => id) });
      return;
    }

    // The reports stay unchecked until paging succeeds, so a failed request is repeated.
    await saveSearch(item, { ...getSearch(item), location: search.location });
    await saveSearch(item, await searchOlderPages(api, item.id, itemKey, search));
  }

  return {
    store,
    clearLocations: () => store.saveState({ searchByItemId: {} }),
    saveDirectLocation: (item, fix) =>
      saveSearch(item, { ...getSearch(item), location: { ...fix, source: 'self', label: null } }),
    decryptNewReports: coalesceCalls(async () => {
      for (const item of cache.getResource('items')?.filter(hasNewReports) ?? []) {
        // A failure for one item does not keep the next from being located.
        const task = locateItem(item);
        scope.trackTask(task);
        await Promise.allSettled([task]);
      }
    }),
  };
}
