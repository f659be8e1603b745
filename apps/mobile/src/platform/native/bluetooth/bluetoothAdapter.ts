import type { BluetoothAdapter } from '../../bluetooth';
import { createManagerStarter, watchManagerPower } from './bleManager';
import { playImmediateAlert } from './immediateAlert';
import { listConnectedPeripherals } from './peripherals';
import { createScanner } from './scanner';

export function createBluetoothAdapter(reportError: (error: unknown) => void): BluetoothAdapter {
  const startManager = createManagerStarter();

  return {
    ...createScanner(startManager, reportError),

    watchPowerState: (onChange) => {
      startManager().catch(reportError);
      return watchManagerPower(onChange);
    },

    playAlert: async (peripheralId) => {
      await startManager();
      return playImmediateAlert(peripheralId);
    },

    listConnectedPeripherals: async () => {
      await startManager();
      return listConnectedPeripherals();
    },
  };
}
