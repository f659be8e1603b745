import type { ComponentType } from 'react';

import type { BluetoothAdapter } from './bluetooth';
import type { CodeScannerProps } from './camera';
import type {
  BatteryAdapter,
  DeviceControlAdapter,
  DeviceInfo,
  HapticsAdapter,
  LocalAuthenticationAdapter,
  ScreenAdapter,
  SoundAdapter,
} from './device';
import type { LocationAdapter } from './location';
import type { MapViewProps } from './map';
import type { NotificationsAdapter } from './notifications';
import type { PermissionsAdapter } from './permissions';
import type { RangingAdapter } from './ranging';
import type { SatelliteAdapter } from './satellite';
import type { KeyValueStorage } from './storage';
import type {
  AppStateAdapter,
  ConnectivityAdapter,
  CrashReporterAdapter,
  LinksAdapter,
  SharingAdapter,
} from './system';

/** The adapters that work without a user interface, as in a background launch. */
export interface ServiceAdapters {
  appState: AppStateAdapter;
  battery: BatteryAdapter;
  bluetooth: BluetoothAdapter;
  connectivity: ConnectivityAdapter;
  crashReporter: CrashReporterAdapter;
  deviceControl: DeviceControlAdapter;
  deviceInfo: DeviceInfo;
  haptics: HapticsAdapter;
  links: LinksAdapter;
  localAuthentication: LocalAuthenticationAdapter;
  location: LocationAdapter;
  notifications: NotificationsAdapter;
  permissions: PermissionsAdapter;
  screen: ScreenAdapter;
  /** Encrypted, readable after the first unlock, and never restored to another device. */
  secureStorage: KeyValueStorage;
  sharing: SharingAdapter;
  sound: SoundAdapter;
  /** Not encrypted, and part of the phone's backups. */
  storage: KeyValueStorage;
  /** Absent on a phone without the hardware. The app then hides the feature. */
  ranging?: RangingAdapter;
  satellite?: SatelliteAdapter;
}

export interface PlatformAdapters extends ServiceAdapters {
  MapView: ComponentType<MapViewProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
}
