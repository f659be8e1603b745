import type { Unsubscribe } from './subscription';

export const EDDYSTONE_SERVICE_UUID = 'feaa';
export const IMMEDIATE_ALERT_SERVICE_UUID = '1802';

export interface Peripheral {
  /** Upper case. A MAC address on Android; on iOS a UUID that only this phone knows. */
  peripheralId: string;
  name: string | null;
}

export interface Advertisement extends Peripheral {
  rssiDbm: number;
  /** Lower case. Standard services are in their four-digit form, here and in `serviceData`. */
  serviceUuids: string[];
  serviceData: Record<string, Uint8Array>;
}

/**
 * - `lowPower`: filtered to the two services above, so that it continues in the background.
 * - `lowLatency`: every advertisement of every peripheral, for a screen that is in the foreground.
 */
export type ScanMode = 'lowPower' | 'lowLatency';

/** Every function requires the `bluetooth` permission. */
export interface BluetoothAdapter {
  /** Calls `onChange` with the current state, then on every change. */
  watchPowerState: (onChange: (isPoweredOn: boolean) => void) => Unsubscribe;
  /** Replaces the running scan, and scans until `stopScan`. Call it at most 5 times in 30 s. */
  startScan: (
    mode: ScanMode,
    onAdvertisement: (advertisement: Advertisement) => void,
  ) => Promise<void>;
  stopScan: () => Promise<void>;
  /** Rings through the Immediate Alert service. Rejects when the connection fails. */
  playAlert: (peripheralId: string) => Promise<'played' | 'unsupported'>;
  /** Lists connected peripherals such as earbuds, which may not advertise while connected. */
  listConnectedPeripherals: () => Promise<Peripheral[]>;
}
