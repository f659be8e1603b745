import { hexToBytes } from '@noble/hashes/utils.js';

import {
  EDDYSTONE_SERVICE_UUID,
  IMMEDIATE_ALERT_SERVICE_UUID,
  type Advertisement,
  type BluetoothAdapter,
  type ScanMode,
} from '../../apps/mobile/src/platform/bluetooth';
import {
  BLUETOOTH_RANGE_M,
  getPeripheralDistanceM,
  getRssiDbm,
  RSSI_AT_ONE_METRE_DBM,
  type FakePeripheral,
} from './fakePeripherals';
import { recordCall, type FakePhoneRecordStore } from './fakePhoneRecords';
import {
  hasPermission,
  requirePermission,
  watchField,
  type FakePhoneStore,
} from './fakePhoneState';

export const ADVERTISEMENT_INTERVALS_MS: Record<ScanMode, number> = {
  lowPower: 1000,
  lowLatency: 250,
};

const UID_FRAME_TYPE = 0x00;
// Eddystone calibrates at 0 m, which is 41 dB above the reading at 1 m.
const TX_POWER_DBM = RSSI_AT_ONE_METRE_DBM + 41;

function createAdvertisement(peripheral: FakePeripheral, distanceM: number): Advertisement {
  const { peripheralId, name, beaconId } = peripheral;
  const serviceUuids = peripheral.hasImmediateAlert ? [IMMEDIATE_ALERT_SERVICE_UUID] : [];
  const serviceData: Advertisement['serviceData'] = {};
  if (beaconId !== null) {
    const frame = Uint8Array.of(UID_FRAME_TYPE, TX_POWER_DBM, ...hexToBytes(beaconId), 0, 0);
    serviceUuids.push(EDDYSTONE_SERVICE_UUID);
    serviceData[EDDYSTONE_SERVICE_UUID] = frame;
  }

  return { peripheralId, name, rssiDbm: getRssiDbm(distanceM), serviceUuids, serviceData };
}

function listPeripheralsInRange(store: FakePhoneStore): FakePeripheral[] {
  const { isBluetoothOn, peripherals, position } = store.getState();
  if (!isBluetoothOn || !hasPermission(store, 'bluetooth')) {
    return [];
  }

  return peripherals.filter(
    (peripheral) => getPeripheralDistanceM(peripheral, position) <= BLUETOOTH_RANGE_M,
  );
}

function listAdvertisements(store: FakePhoneStore): Advertisement[] {
  const { position } = store.getState();

  return listPeripheralsInRange(store)
    .filter(({ kind }) => kind !== 'earbuds')
    .map((peripheral) =>
      createAdvertisement(peripheral, getPeripheralDistanceM(peripheral, position)),
    );
}

export function createFakeBluetooth(
  store: FakePhoneStore,
  records: FakePhoneRecordStore,
): BluetoothAdapter {
  let scanTimer: ReturnType<typeof setInterval> | undefined;

  return {
    watchPowerState: (onChange) => {
      onChange(store.getState().isBluetoothOn);
      return watchField(store, 'isBluetoothOn', onChange);
    },
    startScan: async (scanMode, onAdvertisement) => {
      await requirePermission(store, 'bluetooth');

      clearInterval(scanTimer);
      scanTimer = setInterval(() => {
        listAdvertisements(store).forEach((advertisement) => onAdvertisement(advertisement));
      }, ADVERTISEMENT_INTERVALS_MS[scanMode]);
      records.setState({ scanMode });
    },
    stopScan: () => {
      clearInterval(scanTimer);
      return recordCall(records, () => ({ scanMode: null }));
    },
    playAlert: async (peripheralId) => {
      const peripheral = listPeripheralsInRange(store).find(
        (candidate) => candidate.peripheralId === peripheralId,
      );
      if (peripheral === undefined) {
        throw new Error(`The connection to peripheral ${peripheralId} failed.`);
      }
      if (!peripheral.hasImmediateAlert) {
        return 'unsupported';
      }

      await recordCall(records, ({ alertedPeripheralIds }) => ({
        alertedPeripheralIds: [...alertedPeripheralIds, peripheralId],
      }));
      return 'played';
    },
    listConnectedPeripherals: async () => {
      await requirePermission(store, 'bluetooth');

      return listPeripheralsInRange(store)
        .filter(({ kind }) => kind === 'earbuds')
        .map(({ peripheralId, name }) => ({ peripheralId, name }));
    },
  };
}
