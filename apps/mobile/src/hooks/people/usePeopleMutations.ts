import { routes } from '@nearhand/core';

import { useRouteMutation, type RouteMutation } from '../useRouteMutation';

export function useCreateLocationShare(): RouteMutation<typeof routes.createLocationShare> {
  return useRouteMutation(routes.createLocationShare, ['locationShares', 'people']);
}

export function useAcceptLocationShare(): RouteMutation<typeof routes.acceptLocationShare> {
  return useRouteMutation(routes.acceptLocationShare, ['locationShares', 'people']);
}

export function useDeleteLocationShare(): RouteMutation<typeof routes.deleteLocationShare> {
  return useRouteMutation(routes.deleteLocationShare, ['locationShares']);
}

export function useCreateGeofence(): RouteMutation<typeof routes.createGeofence> {
  return useRouteMutation(routes.createGeofence, ['geofences']);
}

export function useDeleteGeofence(): RouteMutation<typeof routes.deleteGeofence> {
  return useRouteMutation(routes.deleteGeofence, ['geofences']);
}
