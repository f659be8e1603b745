import { SECOND_MS } from '@nearhand/core';
import pTimeout from 'p-timeout';
import BleManager from 'react-native-ble-manager';

import { IMMEDIATE_ALERT_SERVICE_UUID } from '../../bluetooth';
import { waitForDelay } from '../delay';
import { convertToNativeId } from './peripherals';

const ALERT_LEVEL_CHARACTERISTIC_UUID = '2a06';
const HIGH_ALERT_LEVEL = 2;
const ALERT_START_TIMEOUT_MS = 15 * SECOND_MS;
const ALERT_DURATION_MS = 5 * SECOND_MS;

/** Resolves with false when the peripheral has no Alert Level characteristic. */
async function startAlert(nativeId: string): Promise<boolean> {
  await BleManager.connect(nativeId);

  // The Link Loss service has a characteristic with the same UUID.
  const { characteristics = [] } = await BleManager.retrieveServices(nativeId);
  const alertLevel = characteristics.find(
    ({ service, characteristic }) =>
      service === IMMEDIATE_ALERT_SERVICE_UUID &&
      characteristic === ALERT_LEVEL_CHARACTERISTIC_UUID,
  );
  if (alertLevel === undefined) {
    return false;
  }

  // The standard specifies a write without response, but some key finders accept only the other.
  const { service, characteristic, properties } = alertLevel;
  if (properties.WriteWithoutResponse === undefined) {
    await BleManager.write(nativeId, service, characteristic, [HIGH_ALERT_LEVEL]);
  } else {
    await BleManager.writeWithoutResponse(nativeId, service, characteristic, [HIGH_ALERT_LEVEL]);
  }
  return true;
}

/** Resolves when the alert has ended. */
export async function playImmediateAlert(peripheralId: string): Promise<'played' | 'unsupported'> {
  const nativeId = convertToNativeId(peripheralId);

  try {
    // A connection attempt never times out on iOS.
    const didStart = await pTimeout(startAlert(nativeId), { milliseconds: ALERT_START_TIMEOUT_MS });
    if (!didStart) {
      return 'unsupported';
    }

    await waitForDelay(ALERT_DURATION_MS);
    return 'played';
  } finally {
    // Disconnecting ends the alert, cancels a pending attempt and lets the tag advertise again.
    // It rejects when the tag has already left, which does not change the result.
    await Promise.allSettled([BleManager.disconnect(nativeId)]);
  }
}
