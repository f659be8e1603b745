import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAppServices } from '../../context/serviceContexts';
import type { PermissionName, PermissionStatus } from '../../platform/permissions';
import type { PermissionState } from '../../services/permissionService';
import type { Mutation } from '../useRouteMutation';

export function usePermissions(): PermissionState {
  return useStore(useAppServices().permissions.store);
}

export function useRequestPermission(): Mutation<PermissionName, PermissionStatus> {
  return useMutation({ mutationFn: useAppServices().permissions.requestPermission });
}

/** Shows the system prompt if it can still be shown, and otherwise opens the app's system settings. */
export function useResolvePermission(): Mutation<PermissionName> {
  const { adapters, permissions } = useAppServices();

  return useMutation({
    mutationFn: async (name) => {
      if (permissions.store.getState()[name] === 'undetermined') {
        await permissions.requestPermission(name);
      } else {
        await adapters.permissions.openSettings();
      }
    },
  });
}
