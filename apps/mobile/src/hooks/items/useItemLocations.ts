import type { TargetLocation } from '@nearhand/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../context/serviceContexts';
import { getLocationLabel } from '../../lib/savedLocations';
import type { LocationSearch } from '../../services/items/locationSearch';
import { useAccountKeyStatus } from '../keys/useAccountKey';
import { useSavedLocations } from '../location/useSavedLocations';
import { useResource } from '../useResource';

/** Decrypts new item reports for as long as the calling component is on screen. */
export function useItemDecryption(): void {
  const { itemLocator, scope } = useAccount();
  const items = useResource('items').data;
  const keyStatus = useAccountKeyStatus();

  useEffect(
    () => scope.trackTask(itemLocator.decryptNewReports()),
    [itemLocator, items, keyStatus, scope],
  );
}

export function useItemSearches(): Record<string, LocationSearch> {
  return useStore(useAccount().itemLocator.store, ({ searchByItemId }) => searchByItemId);
}

/** The label comes from the viewer's own saved locations, since an item's report carries none. */
export function useItemLocation(itemId: string): TargetLocation | null {
  const location = useStore(
    useAccount().itemLocator.store,
    ({ searchByItemId }) => searchByItemId[itemId]?.location ?? null,
  );
  const savedLocations = useSavedLocations();

  return useMemo(
    () => location && { ...location, label: getLocationLabel(location, savedLocations) },
    [location, savedLocations],
  );
}
