import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import * as deviceControl from '../../../../modules/device-control';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Tests run as iOS unless they call this. Returns the mock of the Kotlin module. */
export function mockAndroid({ apiLevel = 36, uiMode = 'normal' } = {}) {
  const nativeModule = {
    getAdminState: jest.fn(),
    requestAdmin: jest.fn(),
    removeAdmin: jest.fn(),
    clearDeviceOwner: jest.fn(),
    lockNow: jest.fn(),
    wipeDevice: jest.fn(),
    getAlarmVolume: jest.fn(),
    getMaxAlarmVolume: jest.fn(),
    setAlarmVolume: jest.fn(),
    startAlarm: jest.fn(),
    stopAlarm: jest.fn(),
    listBluetoothAudioDevices: jest.fn(),
    isScreenRound: jest.fn(),
  };

  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ uiMode });
  jest.spyOn(deviceControl, 'getDeviceControlModule').mockReturnValue(nativeModule);
  return nativeModule;
}

export function createAppStateMock(isInitiallyInForeground: boolean) {
  const store = createStore(() => isInitiallyInForeground);

  return {
    isInForeground: store.getState,
    watchForegroundState: store.subscribe,
    setIsInForeground: store.setState,
  };
}
