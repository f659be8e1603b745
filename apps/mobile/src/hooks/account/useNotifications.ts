import type { UserNotification } from '@nearhand/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../../context/serviceContexts';
import { useResource } from '../useResource';

interface Notifications {
  query: UseQueryResult<UserNotification[]>;
  /** The server's notifications and this phone's own alerts, newest first. */
  notifications: UserNotification[];
}

export function useNotifications(): Notifications {
  const query = useResource('notifications');
  const localAlerts = useStore(useAccount().inbox.store, (state) => state.localAlerts);

  const notifications = [...(query.data ?? []), ...localAlerts].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return { query, notifications };
}
