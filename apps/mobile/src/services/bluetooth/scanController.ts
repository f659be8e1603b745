import { coalesceCalls, hasElapsed } from '@nearhand/client';
import { SECOND_MS } from '@nearhand/core';

import type { Advertisement, ScanMode } from '../../platform/bluetooth';
import type { Unsubscribe } from '../../platform/subscription';
import type { AccountContext } from '../serviceContext';
import type { BluetoothStatusStore } from './bluetoothStatus';

// Android allows five scan starts in 30 s, so a low-latency scan outlasts its screen.
const LOW_LATENCY_HOLD_MS = 15 * SECOND_MS;

export interface ScanController {
  /** Scans at full speed until the returned function is called. */
  requestLowLatency: () => Unsubscribe;
}

/** Runs the phone's one Bluetooth scan in the cheapest mode that satisfies every caller. */
export function startScanController(
  { adapters, scope }: AccountContext,
  statusStore: BluetoothStatusStore,
  onAdvertisement: (advertisement: Advertisement) => void,
): ScanController {
  let activeMode: ScanMode | null = null;
  let requestCount = 0;
  let releasedAtMs = -Infinity;

  function getRequiredMode(): ScanMode | null {
    if (scope.isDisposed() || statusStore.getState().status !== 'on') {
      return null;
    }
    const isLowLatencyRequested =
      requestCount > 0 || !hasElapsed(LOW_LATENCY_HOLD_MS, releasedAtMs);
    return isLowLatencyRequested && adapters.appState.isInForeground() ? 'lowLatency' : 'lowPower';
  }

  const applyRequiredMode = coalesceCalls(async () => {
    const mode = getRequiredMode();
    if (mode === activeMode) {
      return;
    }

    activeMode = null;
    await (mode === null
      ? adapters.bluetooth.stopScan()
      : adapters.bluetooth.startScan(mode, onAdvertisement));
    activeMode = mode;
  });

  function syncScan(): void {
    scope.trackTask(applyRequiredMode());
  }

  scope.addPeriodicTask(applyRequiredMode);
  scope.addCleanup(statusStore.subscribe(syncScan));
  scope.addCleanup(adapters.appState.watchForegroundState(syncScan));
  scope.addCleanup(syncScan);

  return {
    requestLowLatency: () => {
      requestCount += 1;
      syncScan();
      return () => {
        requestCount -= 1;
        releasedAtMs = Date.now();
      };
    },
  };
}
