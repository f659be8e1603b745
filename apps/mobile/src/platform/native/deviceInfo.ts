import * as Device from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { getDeviceControlModule } from '../../../modules/device-control';
import type { DeviceInfo } from '../device';

function getDeviceKind(): DeviceInfo['kind'] {
  if (Platform.OS === 'android' && Platform.constants.uiMode === 'watch') {
    return 'watch';
  }
  return Device.deviceType === Device.DeviceType.TABLET ? 'tablet' : 'phone';
}

export function readDeviceInfo(appVersion: string): DeviceInfo {
  // Without an entitlement iOS names every phone "iPhone", so the model is more specific.
  const assignedName = Platform.OS === 'android' ? Device.deviceName : null;

  return {
    kind: getDeviceKind(),
    name: assignedName ?? Device.modelName ?? 'My device',
    regionCode: getLocales()[0].regionCode,
    isScreenRound: Platform.OS === 'android' && getDeviceControlModule().isScreenRound(),
    appVersion,
  };
}
