import { coalesceCalls } from '@nearhand/client';
import { isNewerObservation, MAX_CLOCK_SKEW_MS, type Item, type LocationFix } from '@nearhand/core';
import * as z from 'zod';

import type { KeyContext } from '../keys/accountKeyActions';
import type { PersistentStore, ReadonlyStore } from '../storage/persistentStore';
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
type ItemLocations = z.output<typeof itemLocationsSchema>;

/** Holds the last valid location of each item. A location never moves back in time. */
export interface ItemLocator {
  store: ReadonlyStore<ItemLocations>;
  /** Decrypts what is new in the cached items. Loads no encryption module when nothing is. */
  decryptNewReports: () => Promise<void>;
  saveDirectLocation: (item: Item, fix: LocationFix) => Promise<void>;
  clearLocations: () => Promise<void>;
}

interface LocatorContext extends KeyContext {
  store: PersistentStore<ItemLocations>;
}

function getSearch({ position, store }: LocatorContext, item: Item): LocationSearch {
  const search = store.getState().searchByItemId[item.id] ?? EMPTY_SEARCH;
  // A location that was saved while the clock was ahead would outrank every report until then.
  const isInFuture = search.location && position.getFixAgeMs(search.location) < -MAX_CLOCK_SKEW_MS;
  return isInFuture ? EMPTY_SEARCH : search;
}

/** Also drops the locations of items that were removed or are no longer shared. */
async function saveSearch(
  context: LocatorContext,
  item: Item,
  { location, checkedReportIds }: LocationSearch,
): Promise<void> {
  const knownLocation = getSearch(context, item).location;
  const isNewer = location !== null && isNewerObservation(location, knownLocation);
  const search = { location: isNewer ? location : knownLocation, checkedReportIds };

  const entries = (context.cache.getResource('items') ?? []).map(
    (entry) => [entry.id, entry.id === item.id ? search : getSearch(context, entry)] as const,
  );
  await context.store.saveState({ searchByItemId: Object.fromEntries(entries) });
}

function saveLocation(
  context: LocatorContext,
  item: Item,
  location: LocationSearch['location'],
): Promise<void> {
  return saveSearch(context, item, { ...getSearch(context, item), location });
}

async function locateItem(context: LocatorContext, item: Item): Promise<void> {
  const itemKey = await context.keyStore.getItemKey(item);
  if (itemKey === null) {
    return;
  }

  const search = await searchReports(getSearch(context, item), item.reports, itemKey);
  // Only the owner may list older reports.
  if (item.ownerId !== context.userId || !hasUnsearchedGap(search, item.reports)) {
    await saveSearch(context, item, {
      ...search,
      checkedReportIds: item.reports.map(({ id }) => id),
    });
    return;
  }

  // The reports stay unchecked until paging succeeds, so a failed request is repeated.
  await saveLocation(context, item, search.location);
  await saveSearch(context, item, await searchOlderPages(context.api, item.id, itemKey, search));
}

async function locateChangedItems(context: LocatorContext): Promise<void> {
  const changedItems = context.cache
    .getResource('items')
    ?.filter((item) => listCandidateReports(getSearch(context, item), item.reports).length > 0);

  for (const item of changedItems ?? []) {
    // A failure for one item does not keep the next from being located.
    const task = locateItem(context, item);
    context.scope.trackTask(task);
    await Promise.allSettled([task]);
  }
}

export async function createItemLocator(keyContext: KeyContext): Promise<ItemLocator> {
  const store = await keyContext.storage.openStore('itemLocations', itemLocationsSchema);
  const context = { ...keyContext, store };

  return {
    store,
    clearLocations: () => store.saveState({ searchByItemId: {} }),
    saveDirectLocation: (item, fix) =>
      saveLocation(context, item, { ...fix, source: 'self', label: null }),
    decryptNewReports: coalesceCalls(() => locateChangedItems(context)),
  };
}
