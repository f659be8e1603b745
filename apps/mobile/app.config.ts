import type { ExpoConfig } from 'expo/config';

const PRIMARY_COLOR = '#3A6BF3';
const NAVY_COLOR = '#172033';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const USAGE_DESCRIPTIONS = {
  location: 'Nearhand uses your location to show where you are and how far away things are.',
  backgroundLocation:
    'Nearhand uses your location while the app is closed, so you can find this device and the people you choose can see where you are.',
  bluetooth: 'Nearhand uses Bluetooth to find tags and earbuds near you and to ring them.',
  localNetwork: 'Nearhand connects to your Nearhand server when it is on this network.',
  camera: 'Nearhand uses the camera to scan the code on a tag.',
  faceId: "Nearhand uses Face ID to check that it's you before sensitive actions, such as erasing.",
};

const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-notifications links Firebase Cloud Messaging, which the app does not use.
  'com.google.android.c2dm.permission.RECEIVE',
  // It also links a launcher badge library. The app sets no badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Treats an empty value, as in `.env.example`, as unset. */
function readVariable(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

const applicationId = readVariable('APPLICATION_ID') ?? 'app.nearhand';

const config: ExpoConfig = {
  name: 'Nearhand',
  slug: 'nearhand',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  extra: {
    apiUrl: readVariable('EXPO_PUBLIC_API_URL'),
    sentryDsn: readVariable('EXPO_PUBLIC_SENTRY_DSN'),
  },

  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: {
      UIBackgroundModes: ['location', 'bluetooth-central', 'audio'],
      NSLocalNetworkUsageDescription: USAGE_DESCRIPTIONS.localNetwork,
      // react-native-permissions requires this key beside NSBluetoothAlwaysUsageDescription.
      NSBluetoothPeripheralUsageDescription: USAGE_DESCRIPTIONS.bluetooth,
    },
  },

  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // expo-task-manager persists its jobs across reboots but does not declare this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },

  plugins: [
    // Native files are modified in reverse order, so the local plugins see the result of the rest.
    './plugins/withBeaconScanning.ts',
    './plugins/withoutUnusedIosCapabilities.ts',
    './plugins/withIosSourceMap.ts',
    [
      'expo-audio',
      // Android plays through modules/device-control and needs no media playback service.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: USAGE_DESCRIPTIONS.faceId }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.location,
        locationAlwaysAndWhenInUsePermission: USAGE_DESCRIPTIONS.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: USAGE_DESCRIPTIONS.faceId }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: NAVY_COLOR },
    ],
    ['react-native-ble-manager', { bluetoothAlwaysPermission: USAGE_DESCRIPTIONS.bluetooth }],
    [
      'react-native-maps',
      // Google Maps crashes the app when the key is absent. With an invalid one it draws no tiles.
      { androidGoogleMapsApiKey: readVariable('GOOGLE_MAPS_ANDROID_API_KEY') ?? 'unset' },
    ],
    ['react-native-permissions', { iosPermissions: ['Bluetooth'] }],
  ],
};

export default config;
