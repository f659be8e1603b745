import { SECOND_MS } from '@nearhand/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useNowMs } from '../../context/ClockProvider';
import { useAccount } from '../../context/serviceContexts';
import type { Peripheral } from '../../platform/bluetooth';
import type { BeaconObservation } from '../../services/bluetooth/beaconObservation';
import type { BluetoothStatus } from '../../services/bluetooth/bluetoothStatus';
import { queryKeys } from '../../services/cache/queryKeys';

const DISCOVERY_TIMEOUT_MS = 8 * SECOND_MS;
const CONNECTION_CHECK_INTERVAL_MS = 2 * SECOND_MS;

export function useBluetoothStatus(): BluetoothStatus {
  return useStore(useAccount().scanner.statusStore, ({ status }) => status);
}

/** Returns the `peripheralId` of a beacon that this phone heard within 2 minutes, or null. */
export function useNearbyPeripheralId(beaconId: string): string | null {
  const { scanner } = useAccount();
  // A sample expires without an event, so the clock triggers the render.
  useNowMs();

  return useSyncExternalStore(
    scanner.watchSamples,
    () =>
      scanner.listRecentSamples().find((sample) => sample.beaconId === beaconId)?.peripheralId ??
      null,
  );
}

interface Discovery {
  /** In the order of discovery, so that a row never moves under the user's finger. */
  observations: BeaconObservation[];
  hasTimedOut: boolean;
}

/** Scans at full speed while the calling component is mounted. */
export function useDiscovery(): Discovery {
  const { scanner } = useAccount();
  const [observations, setObservations] = useState(scanner.listRecentSamples);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => scanner.requestLowLatency(), [scanner]);
  useEffect(
    () => scanner.watchSamples(() => setObservations(scanner.listRecentSamples())),
    [scanner],
  );
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return { observations, hasTimedOut };
}

export function useConnectedPeripherals(): Peripheral[] {
  const { data = [] } = useQuery({
    queryKey: queryKeys.connectedPeripherals,
    queryFn: useAccount().adapters.bluetooth.listConnectedPeripherals,
    refetchInterval: CONNECTION_CHECK_INTERVAL_MS,
  });
  return data;
}
