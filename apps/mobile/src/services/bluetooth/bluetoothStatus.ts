import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../platform/subscription';
import type { AccountContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';

export type BluetoothStatus = 'notPermitted' | 'off' | 'on';
export type BluetoothStatusStore = ReadonlyStore<{ status: BluetoothStatus }>;

/** Touches the adapter only with the permission, since on iOS its first use shows the prompt. */
export function trackBluetoothStatus({
  adapters,
  permissions,
  scope,
}: AccountContext): BluetoothStatusStore {
  const store = createStore<{ status: BluetoothStatus }>(() => ({ status: 'notPermitted' }));
  let stopWatchingPower: Unsubscribe | null = null;

  function syncWithPermission(): void {
    if (permissions.store.getState().bluetooth === 'granted') {
      stopWatchingPower ??= adapters.bluetooth.watchPowerState((isPoweredOn) =>
        store.setState({ status: isPoweredOn ? 'on' : 'off' }),
      );
    } else {
      stopWatchingPower?.();
      stopWatchingPower = null;
      store.setState({ status: 'notPermitted' });
    }
  }

  scope.addCleanup(permissions.store.subscribe(syncWithPermission));
  scope.addCleanup(() => stopWatchingPower?.());
  syncWithPermission();

  return store;
}
