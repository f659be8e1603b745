import type { ApiClient } from '@nearhand/client';
import {
  routes,
  SECOND_MS,
  type WatchDevice,
  type WatchItem,
  type WatchPerson,
} from '@nearhand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../context/serviceContexts';
import { queryKeys } from '../../services/cache/queryKeys';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

export type WatchEntry =
  | ({ type: 'device' } & WatchDevice)
  | ({ type: 'item' } & WatchItem)
  | ({ type: 'person'; id: string; name: string } & WatchPerson);

const RESOURCE_NAMES = { device: 'devices', item: 'items', person: 'people' } as const;

async function loadWatchList(api: ApiClient, type: WatchEntry['type']): Promise<WatchEntry[]> {
  switch (type) {
    case 'device':
      return (await api.request(routes.listWatchDevices, {})).devices.map((device) => ({
        ...device,
        type,
      }));
    case 'item':
      return (await api.request(routes.listWatchItems, {})).items.map((item) => ({
        ...item,
        type,
      }));
    case 'person':
      return (await api.request(routes.listWatchPeople, {})).people.map((person) => ({
        ...person,
        type,
        id: person.userId,
        name: person.displayName,
      }));
  }
}

export function useWatchList(type: WatchEntry['type']): UseQueryResult<WatchEntry[]> {
  const { api } = useAccount();

  return useQuery({
    queryKey: queryKeys.getWatchListKey(RESOURCE_NAMES[type]),
    queryFn: () => loadWatchList(api, type),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
