import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins.js';

/**
 * The manifest of react-native-ble-manager flags BLUETOOTH_SCAN as `neverForLocation`, whatever its
 * plugin options say. Android then filters beacons from scan results, so the merge must drop it.
 */
const withBeaconScanning: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const scanPermission = manifestConfig.modResults.manifest['uses-permission']?.find(
      (permission) => permission.$['android:name'] === 'android.permission.BLUETOOTH_SCAN',
    );
    if (scanPermission === undefined) {
      throw new Error('List withBeaconScanning before react-native-ble-manager in `plugins`.');
    }

    Object.assign(scanPermission.$, { 'tools:remove': 'android:usesPermissionFlags' });
    return manifestConfig;
  });

export default withBeaconScanning;
