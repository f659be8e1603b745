import { Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';

import { getDeviceControlModule } from '../../../../modules/device-control';
import { IMMEDIATE_ALERT_SERVICE_UUID, type Peripheral } from '../../bluetooth';

const DEVICE_INFORMATION_SERVICE_UUID = '180a';
const BATTERY_SERVICE_UUID = '180f';
const FAST_PAIR_SERVICE_UUID = 'fe2c';

// iOS lists a peripheral that the system connected only by a service that it offers.
const EARBUDS_SERVICE_UUIDS = [
  DEVICE_INFORMATION_SERVICE_UUID,
  BATTERY_SERVICE_UUID,
  FAST_PAIR_SERVICE_UUID,
  IMMEDIATE_ALERT_SERVICE_UUID,
];

interface NativePeripheral {
  id: string;
  name?: string | null;
}

export function convertToPeripheral({ id, name }: NativePeripheral): Peripheral {
  return { peripheralId: id.toUpperCase(), name: name ?? null };
}

/** On iOS the library indexes peripherals by their lower-case UUID. */
export function convertToNativeId(peripheralId: string): string {
  return Platform.OS === 'ios' ? peripheralId.toLowerCase() : peripheralId;
}

async function listNativePeripherals(): Promise<NativePeripheral[]> {
  if (Platform.OS === 'android') {
    // The library lists GATT connections only, and most earbuds use the audio profiles alone.
    const gattPeripherals = await BleManager.getConnectedPeripherals();
    return [...gattPeripherals, ...getDeviceControlModule().listBluetoothAudioDevices()];
  }

  // The first call only registers the peripherals that the library has not seen yet.
  await BleManager.getConnectedPeripherals(EARBUDS_SERVICE_UUIDS);
  return BleManager.getConnectedPeripherals(EARBUDS_SERVICE_UUIDS);
}

export async function listConnectedPeripherals(): Promise<Peripheral[]> {
  const peripherals = (await listNativePeripherals()).map(convertToPeripheral);
  const peripheralsById = new Map(
    peripherals.map((peripheral) => [peripheral.peripheralId, peripheral]),
  );
  return [...peripheralsById.values()];
}
