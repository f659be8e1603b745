import type { Coordinates, DeviceCapabilities } from '@nearhand/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthenticationResult } from '../../apps/mobile/src/platform/device';
import type { PermissionName, PermissionStatus } from '../../apps/mobile/src/platform/permissions';
import type { SatelliteLink } from '../../apps/mobile/src/platform/satellite';
import type { Unsubscribe } from '../../apps/mobile/src/platform/subscription';
import type { FakePeripheral } from './fakePeripherals';

/**
 * - `serverUnreachable`: the phone has a network, and its probe of the server fails.
 * - `undetectedOutage`: all traffic fails while the operating system reports nothing.
 * - `socketOutage`: requests work, and the event stream does not.
 */
export type NetworkCondition =
  'online' | 'airplaneMode' | 'serverUnreachable' | 'undetectedOutage' | 'socketOutage';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** The phone's settings and surroundings. Plain JSON, so that it can cross into a browser page. */
export interface FakePhoneState {
  /** Null while the phone has no fix. */
  position: Coordinates | null;
  accuracyM: number;
  isLocationPrecise: boolean;
  headingDeg: number | null;
  batteryPercent: number | null;
  permissions: PermissionStatuses;
  /** The user's answer to every permission prompt and to the device admin prompt. */
  promptAnswer: 'granted' | 'denied';
  isInForeground: boolean;
  network: NetworkCondition;
  isBluetoothOn: boolean;
  peripherals: FakePeripheral[];
  /** The positions of phones that answer ranging, by `userId`. */
  personPositions: Record<string, Coordinates>;
  canReadDirection: boolean;
  satelliteLink: SatelliteLink;
  isMuted: boolean;
  authenticationResult: AuthenticationResult;
  capabilities: DeviceCapabilities;
  /** The text of the code in front of the camera. */
  codeInView: string | null;
}

export type FakePhoneStore = StoreApi<FakePhoneState>;

/** Permissions that `permissions` omits keep their status. */
export type FakePhoneChanges = Partial<Omit<FakePhoneState, 'permissions'>> & {
  permissions?: Partial<PermissionStatuses>;
};

/** Haight Street at Cole Street, inside the preview's map. */
export const DEFAULT_POSITION: Coordinates = { lat: 37.7696, lng: -122.45023 };

export function createPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return {
    location: status,
    backgroundLocation: status,
    notifications: status,
    bluetooth: status,
    camera: status,
  };
}

export function createFakePhoneStore(): FakePhoneStore {
  return createStore<FakePhoneState>(() => ({
    position: DEFAULT_POSITION,
    accuracyM: 10,
    isLocationPrecise: true,
    headingDeg: 0,
    batteryPercent: 82,
    permissions: createPermissionStatuses('granted'),
    promptAnswer: 'granted',
    isInForeground: true,
    network: 'online',
    isBluetoothOn: true,
    peripherals: [],
    personPositions: {},
    canReadDirection: true,
    satelliteLink: { status: 'searching' },
    isMuted: false,
    authenticationResult: 'success',
    capabilities: { platform: 'android', canPlaySound: true, lock: 'app', erase: 'appData' },
    codeInView: null,
  }));
}

export function applyChanges(store: FakePhoneStore, changes: FakePhoneChanges): void {
  store.setState((state) => ({
    ...changes,
    permissions: { ...state.permissions, ...changes.permissions },
  }));
}

/** Calls `onChange` whenever the value of `key` changes. */
export function watchField<Key extends keyof FakePhoneState>(
  store: FakePhoneStore,
  key: Key,
  onChange: (value: FakePhoneState[Key]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      onChange(state[key]);
    }
  });
}

export function hasPermission(store: FakePhoneStore, name: PermissionName): boolean {
  return store.getState().permissions[name] === 'granted';
}

/** Rejects, as the operating system does, unless the permission `name` is granted. */
export function requirePermission(store: FakePhoneStore, name: PermissionName): Promise<void> {
  return hasPermission(store, name)
    ? Promise.resolve()
    : Promise.reject(new Error(`The permission "${name}" is not granted.`));
}
