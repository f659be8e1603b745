import { coalesceCalls } from '@nearhand/client';
import { SECOND_MS } from '@nearhand/core';
import BleManager, {
  BleScanMode,
  BleState,
  type BleDiscoverPeripheralEvent,
  type ScanOptions,
} from 'react-native-ble-manager';

import {
  EDDYSTONE_SERVICE_UUID,
  IMMEDIATE_ALERT_SERVICE_UUID,
  type Advertisement,
  type BluetoothAdapter,
  type ScanMode,
} from '../../bluetooth';
import type { Unsubscribe } from '../../subscription';
import type { StartManager } from './bleManager';
import { convertToPeripheral } from './peripherals';

// iOS reports each peripheral once a scan in the background, and Android demotes a long scan.
const SCAN_RESTART_INTERVAL_MS = 45 * SECOND_MS;
const UNAVAILABLE_RSSI_DBM = 127;

const SCAN_OPTIONS: Record<ScanMode, ScanOptions> = {
  lowPower: {
    serviceUUIDs: [EDDYSTONE_SERVICE_UUID, IMMEDIATE_ALERT_SERVICE_UUID],
    scanMode: BleScanMode.LowPower,
  },
  lowLatency: { allowDuplicates: true, scanMode: BleScanMode.LowLatency },
};

function convertToAdvertisement(event: BleDiscoverPeripheralEvent): Advertisement {
  const { localName, serviceUUIDs = [], serviceData = {} } = event.advertising;

  return {
    ...convertToPeripheral({ id: event.id, name: localName ?? event.name }),
    rssiDbm: event.rssi,
    serviceUuids: serviceUUIDs,
    serviceData: Object.fromEntries(
      Object.entries(serviceData).map(([uuid, { bytes }]) => [uuid, Uint8Array.from(bytes)]),
    ),
  };
}

export function createScanner(
  startManager: StartManager,
  reportError: (error: unknown) => void,
): Pick<BluetoothAdapter, 'startScan' | 'stopScan'> {
  let activeScan: { mode: ScanMode; unsubscribe: Unsubscribe } | null = null;

  /** Makes the native scan match `activeScan`. */
  const restartNativeScan = coalesceCalls(async () => {
    await startManager();
    await BleManager.stopScan();

    // On Android, `scan` never settles while Bluetooth is off.
    const state = await BleManager.checkState();
    if (state === BleState.On && activeScan !== null) {
      // `scan` writes its defaults into the object that it receives.
      await BleManager.scan({ ...SCAN_OPTIONS[activeScan.mode] });
    }
  });

  return {
    startScan: (mode, onAdvertisement) => {
      activeScan?.unsubscribe();

      const subscription = BleManager.onDiscoverPeripheral((event) => {
        if (event.rssi !== UNAVAILABLE_RSSI_DBM) {
          onAdvertisement(convertToAdvertisement(event));
        }
      });
      const restartTimer = setInterval(() => {
        restartNativeScan().catch(reportError);
      }, SCAN_RESTART_INTERVAL_MS);

      activeScan = {
        mode,
        unsubscribe: () => {
          subscription.remove();
          clearInterval(restartTimer);
        },
      };
      return restartNativeScan();
    },

    stopScan: async () => {
      if (activeScan !== null) {
        activeScan.unsubscribe();
        activeScan = null;
        await restartNativeScan();
      }
    },
  };
}
