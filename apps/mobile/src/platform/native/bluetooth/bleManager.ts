import BleManager, { BleState } from 'react-native-ble-manager';

import type { Unsubscribe } from '../../subscription';

/** Resolves when the manager accepts commands. On iOS the first call shows the permission prompt. */
export type StartManager = () => Promise<void>;

/** Calls `onChange` once the power state is known, then on every change. */
export function watchManagerPower(onChange: (isPoweredOn: boolean) => void): Unsubscribe {
  let wasPoweredOn: boolean | null = null;

  const subscription = BleManager.onDidUpdateState(({ state }) => {
    const isPoweredOn = state === BleState.On;
    if (state !== BleState.Unknown && isPoweredOn !== wasPoweredOn) {
      wasPoweredOn = isPoweredOn;
      onChange(isPoweredOn);
    }
  });
  // Every `checkState` call emits the current state to every listener.
  void BleManager.checkState();

  return () => subscription.remove();
}

async function startManager(): Promise<void> {
  await BleManager.start({ showAlert: false });

  // Core Bluetooth ignores commands until it has reported its first state.
  await new Promise<void>((resolve) => {
    const unsubscribe = watchManagerPower(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** A second `BleManager.start` would replace the native manager and orphan its scan. */
export function createManagerStarter(): StartManager {
  let pendingStart: Promise<void> | null = null;
  return () => (pendingStart ??= startManager());
}
