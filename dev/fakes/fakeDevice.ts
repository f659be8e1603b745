import type { DeviceCapabilities } from '@nearhand/core';

import type {
  DeviceControlAdapter,
  LocalAuthenticationAdapter,
  ScreenAdapter,
  SoundAdapter,
} from '../../apps/mobile/src/platform/device';
import { recordCall, type FakePhoneRecordStore } from './fakePhoneRecords';
import type { FakePhoneStore } from './fakePhoneState';

export function createFakeDeviceControl(
  store: FakePhoneStore,
  records: FakePhoneRecordStore,
): DeviceControlAdapter {
  function changeCapabilities(changes: Partial<DeviceCapabilities>): Promise<void> {
    store.setState(({ capabilities }) => ({ capabilities: { ...capabilities, ...changes } }));
    return Promise.resolve();
  }

  async function requestDeviceAdmin(): Promise<void> {
    if (store.getState().promptAnswer === 'granted') {
      await changeCapabilities({ lock: 'screen', erase: 'factoryReset' });
    }
  }

  const isAndroid = store.getState().capabilities.platform === 'android';
  return {
    getCapabilities: () => Promise.resolve(store.getState().capabilities),
    requestDeviceAdmin: isAndroid ? requestDeviceAdmin : null,
    removeDeviceAdmin: () => changeCapabilities({ lock: 'app', erase: 'appData' }),
    lockScreen: () => recordCall(records, ({ lockCount }) => ({ lockCount: lockCount + 1 })),
    resetToFactorySettings: () =>
      recordCall(records, ({ factoryResetCount }) => ({
        factoryResetCount: factoryResetCount + 1,
      })),
  };
}

export function createFakeSound(
  store: FakePhoneStore,
  records: FakePhoneRecordStore,
): SoundAdapter {
  return {
    startSound: async () => {
      if (store.getState().isMuted) {
        return 'muted';
      }

      await recordCall(records, ({ soundCount }) => ({
        isSoundPlaying: true,
        soundCount: soundCount + 1,
      }));
      return 'playing';
    },
    stopSound: () => recordCall(records, () => ({ isSoundPlaying: false })),
  };
}

export function createFakeLocalAuthentication(
  store: FakePhoneStore,
  records: FakePhoneRecordStore,
): LocalAuthenticationAdapter {
  return {
    authenticateUser: async (promptMessage) => {
      await recordCall(records, ({ authenticationPrompts }) => ({
        authenticationPrompts: [...authenticationPrompts, promptMessage],
      }));
      return store.getState().authenticationResult;
    },
  };
}

export function createFakeScreen(records: FakePhoneRecordStore): ScreenAdapter {
  return {
    keepAwake: () => {
      records.setState(({ keepAwakeCount }) => ({ keepAwakeCount: keepAwakeCount + 1 }));
      return () =>
        records.setState(({ keepAwakeCount }) => ({ keepAwakeCount: keepAwakeCount - 1 }));
    },
    hideSplashScreen: () => records.setState({ isSplashScreenVisible: false }),
  };
}
