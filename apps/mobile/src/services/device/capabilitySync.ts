import { coalesceCalls } from '@nearhand/client';
import { MINUTE_MS, routes } from '@nearhand/core';
import { shallow as areShallowEqual } from 'zustand/vanilla/shallow';

import type { AccountContext } from '../serviceContext';
import { throttleTask } from '../taskScope';

const CHECK_INTERVAL_MS = MINUTE_MS;

/** Returns a function that declares this device's capabilities if the server's copy differs. */
export function startCapabilitySync(context: AccountContext): () => Promise<void> {
  const { adapters, api, cache, deviceId, scope } = context;

  const syncCapabilities = coalesceCalls(async () => {
    const device = cache.getResource('devices')?.find(({ id }) => id === deviceId);
    const capabilities = await adapters.deviceControl.getCapabilities();

    if (device && !areShallowEqual(device.capabilities, capabilities)) {
      await api.request(routes.updateCapabilities, { body: capabilities });
      cache.updateResource('devices', (devices) =>
        devices.map((entry) => (entry.id === deviceId ? { ...entry, capabilities } : entry)),
      );
    }
  });

  // Device admin can be withdrawn in system settings, which sends the app no event.
  scope.addPeriodicTask(throttleTask(CHECK_INTERVAL_MS, syncCapabilities));
  scope.addCleanup(
    adapters.appState.watchForegroundState(() => scope.trackTask(syncCapabilities())),
  );

  return syncCapabilities;
}
