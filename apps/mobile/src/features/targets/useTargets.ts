import { useMemo } from 'react';

import { useItemSearches } from '../../hooks/items/useItemLocations';
import { useResource } from '../../hooks/useResource';
import type { TargetType } from '../../navigation/routeParams';
import { createDeviceTarget, createItemTarget, createPersonTarget, type Target } from './target';

export function useTargets(type: TargetType): Target[] {
  const devices = useResource('devices').data;
  const people = useResource('people').data;
  const items = useResource('items').data;
  const itemSearches = useItemSearches();

  const targetsByType = {
    device: useMemo(() => (devices ?? []).map(createDeviceTarget), [devices]),
    person: useMemo(() => (people ?? []).map(createPersonTarget), [people]),
    item: useMemo(
      () =>
        (items ?? []).map((item) =>
          createItemTarget(item, itemSearches[item.id]?.location ?? null),
        ),
      [items, itemSearches],
    ),
  };
  return targetsByType[type];
}
