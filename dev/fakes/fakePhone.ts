import type { Transport } from '@nearhand/client';
import { SECOND_MS } from '@nearhand/core';

import type { DeviceInfo } from '../../apps/mobile/src/platform/device';
import type { ServiceAdapters } from '../../apps/mobile/src/platform/platformAdapters';
import type { KeyValueStorage } from '../../apps/mobile/src/platform/storage';
import { createFakeBluetooth } from './fakeBluetooth';
import {
  createFakeDeviceControl,
  createFakeLocalAuthentication,
  createFakeScreen,
  createFakeSound,
} from './fakeDevice';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeConnectivity, createFakeNetworkTransport } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import {
  createRecordStore,
  type FakePhoneRecords,
  type FakePhoneRecordStore,
} from './fakePhoneRecords';
import {
  applyChanges,
  createFakePhoneStore,
  type FakePhoneChanges,
  type FakePhoneState,
  type FakePhoneStore,
} from './fakePhoneState';
import { createFakeStorage } from './fakeStorage';
import {
  createFakeAppState,
  createFakeCrashReporter,
  createFakeLinks,
  createFakeSharing,
} from './fakeSystem';
import { createRangingSimulator } from './rangingSimulator';
import { createSatelliteSimulator } from './satelliteSimulator';

const DEFAULT_FIX_INTERVAL_MS = 30 * SECOND_MS;

const DEFAULT_DEVICE_INFO: DeviceInfo = {
  kind: 'phone',
  name: 'Phone',
  regionCode: 'US',
  isScreenRound: false,
  appVersion: '1.0.0',
};

/** The hardware and its initial state. Plain JSON. */
export interface FakePhoneProfile {
  deviceInfo?: Partial<DeviceInfo>;
  hasRanging?: boolean;
  hasSatellite?: boolean;
  /** The interval between fixes of a stationary phone. Null: a fix only when the phone moves. */
  fixIntervalMs?: number | null;
  state?: FakePhoneChanges;
}

export interface FakePhoneOptions extends FakePhoneProfile {
  transport: Transport;
  /** Pass both of another phone's to model a restart, or only `storage` to model a backup. */
  storage?: KeyValueStorage;
  secureStorage?: KeyValueStorage;
}

export interface FakePhoneControls
  extends
    Pick<FakeLocation, 'emitFix' | 'setBackgroundTaskHandlers'>,
    Pick<FakeNotifications, 'tapNotification'> {
  getState: () => FakePhoneState;
  setState: (changes: FakePhoneChanges) => void;
  /** Applies `changes` while the app is in the background, as a visit to the Settings app does. */
  changeSystemSettings: (changes: FakePhoneChanges) => void;
  watchState: FakePhoneStore['subscribe'];
  getRecords: () => FakePhoneRecords;
  watchRecords: FakePhoneRecordStore['subscribe'];
  /** Stops the fixes and the Bluetooth scan, which otherwise outlive the app's services. */
  stopHardware: () => void;
}

export interface FakePhone {
  adapters: ServiceAdapters;
  /** `options.transport` behind the phone's `network` condition. Give this one to the app. */
  transport: Transport;
  controls: FakePhoneControls;
}

export function createFakePhone(options: FakePhoneOptions): FakePhone {
  const { transport, fixIntervalMs = DEFAULT_FIX_INTERVAL_MS } = options;
  const store = createFakePhoneStore();
  applyChanges(store, options.state ?? {});

  const records = createRecordStore();
  const location = createFakeLocation(store, records, fixIntervalMs);
  const notifications = createFakeNotifications(store, records);

  const adapters: ServiceAdapters = {
    appState: createFakeAppState(store),
    battery: { getLevelPercent: () => Promise.resolve(store.getState().batteryPercent) },
    bluetooth: createFakeBluetooth(store, records),
    connectivity: createFakeConnectivity(store),
    crashReporter: createFakeCrashReporter(records),
    deviceControl: createFakeDeviceControl(store, records),
    deviceInfo: { ...DEFAULT_DEVICE_INFO, ...options.deviceInfo },
    haptics: {
      playImpact: (strength) =>
        records.setState(({ haptics }) => ({ haptics: [...haptics, strength] })),
    },
    links: createFakeLinks(records),
    localAuthentication: createFakeLocalAuthentication(store, records),
    location: location.adapter,
    notifications: notifications.adapter,
    permissions: createFakePermissions(store, records),
    screen: createFakeScreen(records),
    secureStorage: options.secureStorage ?? createFakeStorage(),
    sharing: createFakeSharing(records),
    sound: createFakeSound(store, records),
    storage: options.storage ?? createFakeStorage(),
    ranging: options.hasRanging ? createRangingSimulator(store) : undefined,
    satellite: options.hasSatellite ? createSatelliteSimulator(store, transport) : undefined,
  };

  const controls: FakePhoneControls = {
    getState: store.getState,
    setState: (changes) => applyChanges(store, changes),
    changeSystemSettings: (changes) => {
      const { isInForeground } = store.getState();
      applyChanges(store, { isInForeground: false });
      applyChanges(store, { isInForeground, ...changes });
    },
    watchState: store.subscribe,
    getRecords: records.getState,
    watchRecords: records.subscribe,
    emitFix: location.emitFix,
    setBackgroundTaskHandlers: location.setBackgroundTaskHandlers,
    tapNotification: notifications.tapNotification,
    stopHardware: () => {
      location.stop();
      void adapters.bluetooth.stopScan();
    },
  };

  return { adapters, transport: createFakeNetworkTransport(store, transport), controls };
}
