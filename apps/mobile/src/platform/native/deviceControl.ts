import type { DeviceCapabilities } from '@nearhand/core';
import { Linking, Platform } from 'react-native';

import { getDeviceControlModule, type AdminState } from '../../../modules/device-control';
import type { DeviceControlAdapter } from '../device';
import { waitForDelay } from './delay';

const ANDROID_14_API_LEVEL = 34;
const SET_PASSCODE_ACTION = 'android.app.action.SET_NEW_PASSWORD';
const ADMIN_EXPLANATION = 'Lets you protect this phone from another device if it goes missing.';
const REMOVAL_POLL_INTERVAL_MS = 100;
const MAX_REMOVAL_POLL_COUNT = 30;

function getAndroidCapabilities(adminState: AdminState, apiLevel: number): DeviceCapabilities {
  const { isAdmin, isDeviceOwner, isSystemUser, hasPasscode } = adminState;
  // From Android 14 only a device owner may reset. Before it, other users wipe only themselves.
  const canReset = apiLevel >= ANDROID_14_API_LEVEL ? isDeviceOwner : isAdmin && isSystemUser;

  return {
    platform: 'android',
    canPlaySound: true,
    // Without a passcode, `lockNow` only turns the screen off.
    lock: isAdmin && hasPasscode ? 'screen' : 'app',
    erase: canReset ? 'factoryReset' : 'appData',
  };
}

function createAndroidAdapter(apiLevel: number): DeviceControlAdapter {
  const nativeModule = getDeviceControlModule();

  async function requestDeviceAdmin(): Promise<void> {
    await nativeModule.requestAdmin(ADMIN_EXPLANATION);

    const { isAdmin, hasPasscode } = nativeModule.getAdminState();
    if (isAdmin && !hasPasscode) {
      await Linking.sendIntent(SET_PASSCODE_ACTION);
    }
  }

  async function removeDeviceAdmin(): Promise<void> {
    if (nativeModule.getAdminState().isDeviceOwner) {
      nativeModule.clearDeviceOwner();
    } else {
      nativeModule.removeAdmin();
    }

    for (let pollCount = 0; nativeModule.getAdminState().isAdmin; pollCount += 1) {
      if (pollCount === MAX_REMOVAL_POLL_COUNT) {
        throw new Error(`isAdmin is still true after ${pollCount} polls.`);
      }
      await waitForDelay(REMOVAL_POLL_INTERVAL_MS);
    }
  }

  return {
    getCapabilities: () =>
      Promise.resolve(getAndroidCapabilities(nativeModule.getAdminState(), apiLevel)),
    requestDeviceAdmin,
    removeDeviceAdmin,
    lockScreen: () => nativeModule.lockNow(),
    resetToFactorySettings: () => nativeModule.wipeDevice(),
  };
}

function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new Error('iOS does not let an app lock or erase the device.'));
}

const iosAdapter: DeviceControlAdapter = {
  getCapabilities: () =>
    Promise.resolve({ platform: 'ios', canPlaySound: true, lock: 'app', erase: 'appData' }),
  requestDeviceAdmin: null,
  removeDeviceAdmin: rejectAsUnsupported,
  lockScreen: rejectAsUnsupported,
  resetToFactorySettings: rejectAsUnsupported,
};

export function createDeviceControlAdapter(): DeviceControlAdapter {
  return Platform.OS === 'android' ? createAndroidAdapter(Platform.Version) : iosAdapter;
}
