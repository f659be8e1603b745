import { getBeaconId, getDistanceM, type Coordinates } from '@nearhand/core';

export interface FakePeripheral {
  kind: 'tag' | 'accessory' | 'earbuds';
  peripheralId: string;
  name: string | null;
  /** The Eddystone-UID that a tag advertises. */
  beaconId: string | null;
  /** Null: it travels with the phone. */
  position: Coordinates | null;
  hasImmediateAlert: boolean;
}

type PeripheralOptions = Partial<Pick<FakePeripheral, 'name' | 'position' | 'hasImmediateAlert'>>;

export const BLUETOOTH_RANGE_M = 40;
export const RSSI_AT_ONE_METRE_DBM = -59;
const CARRIED_DISTANCE_M = 0.5;
const MIN_DISTANCE_M = 0.1;
const PATH_LOSS_EXPONENT = 2.2;

export function createFakeTag(serial: string, options: PeripheralOptions = {}): FakePeripheral {
  const beaconId = getBeaconId(serial);
  const macAddress = beaconId
    .slice(-12)
    .toUpperCase()
    .replace(/(..)(?!$)/g, '$1:');

  return { ...createFakeAccessory(macAddress, { name: null, ...options }), kind: 'tag', beaconId };
}

export function createFakeAccessory(
  peripheralId: string,
  options: PeripheralOptions = {},
): FakePeripheral {
  return {
    kind: 'accessory',
    peripheralId,
    name: 'Key finder',
    beaconId: null,
    position: null,
    hasImmediateAlert: true,
    ...options,
  };
}

/** Earbuds are connected while they are in range, and do not advertise. */
export function createFakeEarbuds(
  peripheralId: string,
  options: PeripheralOptions = {},
): FakePeripheral {
  const earbudsOptions = { name: 'Earbuds', hasImmediateAlert: false, ...options };
  return { ...createFakeAccessory(peripheralId, earbudsOptions), kind: 'earbuds' };
}

export function getPeripheralDistanceM(
  peripheral: FakePeripheral,
  phonePosition: Coordinates | null,
): number {
  if (peripheral.position === null) {
    return CARRIED_DISTANCE_M;
  }
  return phonePosition === null ? Infinity : getDistanceM(phonePosition, peripheral.position);
}

/** The log-distance path loss model, without noise. */
export function getRssiDbm(distanceM: number): number {
  const pathLossDb = 10 * PATH_LOSS_EXPONENT * Math.log10(Math.max(distanceM, MIN_DISTANCE_M));
  return Math.round(RSSI_AT_ONE_METRE_DBM - pathLossDb);
}
