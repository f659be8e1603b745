import { coalesceCalls } from '@nearhand/client';
import { createStore } from 'zustand/vanilla';

import type { PermissionName, PermissionStatus } from '../platform/permissions';
import type { ServiceAdapters } from '../platform/platformAdapters';
import type { ReadonlyStore } from './storage/persistentStore';
import type { TaskScope } from './taskScope';

export interface PermissionState extends Record<PermissionName, PermissionStatus> {
  isLocationPrecise: boolean;
}

export interface PermissionService {
  /** Also updated on each return to the foreground, since system settings can change it. */
  store: ReadonlyStore<PermissionState>;
  refreshStatuses: () => Promise<void>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
}

export function createPermissionService(
  { permissions, appState }: ServiceAdapters,
  scope: TaskScope,
): PermissionService {
  const store = createStore<PermissionState>(() => ({
    location: 'undetermined',
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
    bluetooth: 'undetermined',
    camera: 'undetermined',
    isLocationPrecise: true,
  }));

  const refreshStatuses = coalesceCalls(async () => {
    const [location, backgroundLocation, notifications, bluetooth, camera, isLocationPrecise] =
      await Promise.all([
        permissions.getStatus('location'),
        permissions.getStatus('backgroundLocation'),
        permissions.getStatus('notifications'),
        permissions.getStatus('bluetooth'),
        permissions.getStatus('camera'),
        permissions.isLocationPrecise(),
      ]);
    store.setState({
      location,
      backgroundLocation,
      notifications,
      bluetooth,
      camera,
      isLocationPrecise,
    });
  });

  scope.addCleanup(
    appState.watchForegroundState((isInForeground) => {
      if (isInForeground) {
        scope.trackTask(refreshStatuses());
      }
    }),
  );

  return {
    store,
    refreshStatuses,
    requestPermission: async (name) => {
      const status = await permissions.requestPermission(name);
      await refreshStatuses();
      return status;
    },
  };
}
