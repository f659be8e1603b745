import { coalesceCalls } from '@nearhand/client';

import type { Unsubscribe } from '../../platform/subscription';
import { getTrackingMode } from '../device/deviceState';
import type { AccountContext } from '../serviceContext';

/** Keeps the platform's location updates in step with the permissions and with lost mode. */
export function startLocationUpdates(context: AccountContext): void {
  const { adapters, deviceState, permissions, position, scope } = context;
  let stopForegroundUpdates: Unsubscribe | null = null;

  function syncForegroundUpdates(): void {
    const isGranted = permissions.store.getState().location === 'granted';
    if (!isGranted) {
      position.clearFix();
    }

    if (isGranted && adapters.appState.isInForeground()) {
      stopForegroundUpdates ??= adapters.location.watchPosition((fix) => position.addFixes([fix]));
    } else {
      stopForegroundUpdates?.();
      stopForegroundUpdates = null;
    }
  }

  const syncBackgroundUpdates = coalesceCalls(() =>
    permissions.store.getState().backgroundLocation === 'granted'
      ? adapters.location.startBackgroundUpdates(getTrackingMode(deviceState.getState()))
      : adapters.location.stopBackgroundUpdates(),
  );

  function syncUpdates(): void {
    syncForegroundUpdates();
    scope.trackTask(syncBackgroundUpdates());
  }

  // The permission store changes on each return to the foreground, which is the only time that
  // Android lets the app restart its foreground service.
  scope.addCleanup(permissions.store.subscribe(syncUpdates));
  scope.addCleanup(deviceState.subscribe(syncUpdates));
  scope.addCleanup(adapters.appState.watchForegroundState(syncForegroundUpdates));
  scope.addCleanup(() => stopForegroundUpdates?.());
  syncUpdates();
}
