import { coalesceCalls } from '@nearhand/client';

import type { AccountContext } from '../serviceContext';

/**
 * Registers the geofences set on this user, so that a crossing wakes the app. The server evaluates
 * them.
 */
export function startGeofenceRegistration(context: AccountContext): void {
  const { adapters, cache, permissions, scope, userId } = context;
  let registeredRegionsJson: string | null = null;

  const registerRegions = coalesceCalls(async () => {
    const geofences = cache.getResource('geofences');
    if (!geofences || permissions.store.getState().backgroundLocation !== 'granted') {
      registeredRegionsJson = null;
      return;
    }

    const regions = geofences
      .filter(({ subjectId }) => subjectId === userId)
      .map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM }));
    const regionsJson = JSON.stringify(regions);
    if (regionsJson !== registeredRegionsJson) {
      await adapters.location.setGeofenceRegions(regions);
      registeredRegionsJson = regionsJson;
    }
  });

  function syncRegions(): void {
    scope.trackTask(registerRegions());
  }

  scope.addCleanup(cache.watchResource('geofences', syncRegions));
  scope.addCleanup(permissions.store.subscribe(syncRegions));
}
