import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';

import type { PermissionName, PermissionsAdapter, PermissionStatus } from '../permissions';

const ANDROID_12_API_LEVEL = 31;

interface PermissionHandler {
  getStatus: () => Promise<PermissionStatus>;
  showPrompt: () => Promise<unknown>;
}

function selectStatus(isGranted: boolean, canPrompt: boolean): PermissionStatus {
  if (isGranted) {
    return 'granted';
  }
  return canPrompt ? 'undetermined' : 'denied';
}

function createExpoHandler(
  getResponse: () => Promise<PermissionResponse>,
  showPrompt: () => Promise<PermissionResponse>,
): PermissionHandler {
  return {
    getStatus: async () => {
      // Android reports notifications as denied before the first prompt, so `canAskAgain` decides.
      const { status, canAskAgain } = await getResponse();
      return selectStatus(status === ExpoPermissionStatus.GRANTED, canAskAgain);
    },
    showPrompt,
  };
}

function listBluetoothPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }

  // Android delivers beacons only with precise location, which it grants only beside coarse.
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_SCAN, BLUETOOTH_CONNECT } =
    PERMISSIONS.ANDROID;
  const locationPermissions = [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ...locationPermissions]
    : locationPermissions;
}

function createBluetoothHandler(): PermissionHandler {
  const permissions = listBluetoothPermissions();
  // Android reveals that a permission is blocked only in the result of a request.
  let wasRequestBlocked = false;

  return {
    getStatus: async () => {
      const results = Object.values(await checkMultiple(permissions));
      const isGranted = results.every((result) => result === RESULTS.GRANTED);
      // This library's DENIED means that the prompt can still be shown.
      return selectStatus(isGranted, results.includes(RESULTS.DENIED) && !wasRequestBlocked);
    },
    showPrompt: async () => {
      const results = Object.values(await requestMultiple(permissions));
      wasRequestBlocked = results.includes(RESULTS.BLOCKED);
    },
  };
}

export function createPermissionsAdapter(): PermissionsAdapter {
  const handlers: Record<PermissionName, PermissionHandler> = {
    location: createExpoHandler(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    ),
    backgroundLocation: createExpoHandler(
      Location.getBackgroundPermissionsAsync,
      Location.requestBackgroundPermissionsAsync,
    ),
    notifications: createExpoHandler(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),
    camera: createExpoHandler(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    bluetooth: createBluetoothHandler(),
  };

  return {
    getStatus: (name) => handlers[name].getStatus(),
    requestPermission: async (name) => {
      await handlers[name].showPrompt();
      return handlers[name].getStatus();
    },
    isLocationPrecise: async () => {
      const { ios, android } = await Location.getForegroundPermissionsAsync();
      return ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
    },
    openSettings: () => Linking.openSettings(),
  };
}
