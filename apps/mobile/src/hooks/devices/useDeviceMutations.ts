import { routes } from '@nearhand/core';

import { useRouteMutation, type RouteMutation } from '../useRouteMutation';

export function useRenameDevice(): RouteMutation<typeof routes.renameDevice> {
  return useRouteMutation(routes.renameDevice, ['devices']);
}

export function useDeleteDevice(): RouteMutation<typeof routes.deleteDevice> {
  return useRouteMutation(routes.deleteDevice, ['devices', 'user']);
}

export function useCreateEarbuds(): RouteMutation<typeof routes.createEarbuds> {
  return useRouteMutation(routes.createEarbuds, ['devices']);
}
