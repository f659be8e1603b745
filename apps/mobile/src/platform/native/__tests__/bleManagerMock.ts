import { EventEmitter } from 'node:events';

import BleManager from 'react-native-ble-manager';

jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  default: {},
  BleState: { Unknown: 'unknown', On: 'on' },
  BleScanMode: { LowPower: 0, LowLatency: 2 },
}));

/** Resets the library's mock. Import this file before the adapter. */
export function mockBleManager(initialState = 'on') {
  jest.useFakeTimers();
  const events = new EventEmitter();
  let state = initialState;

  function addListener(eventName: string, listener: () => void) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }

  function emitState(nextState: string) {
    state = nextState;
    events.emit('state', { state });
  }

  const manager = Object.assign(BleManager, {
    start: jest.fn(),
    scan: jest.fn(),
    stopScan: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    retrieveServices: jest.fn(),
    write: jest.fn(),
    writeWithoutResponse: jest.fn(),
    getConnectedPeripherals: jest.fn(),
    onDidUpdateState: (listener) => addListener('state', listener),
    onDiscoverPeripheral: (listener) => addListener('discovery', listener),
    checkState: async () => {
      await Promise.resolve();
      emitState(state);
      return state;
    },
  });

  return { manager, emitState, emitDiscovery: (event) => events.emit('discovery', event) };
}
