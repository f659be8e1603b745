import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '../platformAdapters';
import { appStateAdapter } from './appState';
import { batteryAdapter } from './battery';
import { createBluetoothAdapter } from './bluetooth/bluetoothAdapter';
import type { BuildConfig } from './buildConfig';
import { CodeScanner } from './CodeScanner';
import { createConnectivityAdapter } from './connectivity';
import { createCrashReporterAdapter } from './crashReporter';
import { createDeviceControlAdapter } from './deviceControl';
import { readDeviceInfo } from './deviceInfo';
import { hapticsAdapter } from './haptics';
import { linksAdapter } from './links';
import { localAuthenticationAdapter } from './localAuthentication';
import { createLocationAdapter } from './location';
import { NativeMapView } from './map/NativeMapView';
import { createNotificationsAdapter } from './notifications';
import { createPermissionsAdapter } from './permissions';
import { createScreenAdapter } from './screen';
import { secureStorageAdapter } from './secureStorage';
import { createSharingAdapter } from './sharing';
import { createSoundAdapter } from './sound';

/** Call it once. The app has no ranging or satellite library, so those adapters are absent. */
export function createNativeAdapters(config: BuildConfig): PlatformAdapters {
  const crashReporter = createCrashReporterAdapter(config);

  return {
    appState: appStateAdapter,
    battery: batteryAdapter,
    bluetooth: createBluetoothAdapter(crashReporter.reportError),
    connectivity: createConnectivityAdapter(config.apiUrl, appStateAdapter),
    crashReporter,
    deviceControl: createDeviceControlAdapter(),
    deviceInfo: readDeviceInfo(config.appVersion),
    haptics: hapticsAdapter,
    links: linksAdapter,
    localAuthentication: localAuthenticationAdapter,
    location: createLocationAdapter(appStateAdapter, crashReporter.reportError),
    notifications: createNotificationsAdapter(),
    permissions: createPermissionsAdapter(),
    screen: createScreenAdapter(),
    secureStorage: secureStorageAdapter,
    sharing: createSharingAdapter(),
    sound: createSoundAdapter(),
    storage: AsyncStorage,
    MapView: NativeMapView,
    CodeScanner,
  };
}
