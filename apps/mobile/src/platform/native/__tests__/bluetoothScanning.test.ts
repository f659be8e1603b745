import { MINUTE_MS } from '@nearhand/core';

import { mockBleManager } from './bleManagerMock';
import { createBluetoothAdapter } from '../bluetooth/bluetoothAdapter';

const DISCOVERY = {
  id: 'aa-bb',
  rssi: -60,
  advertising: { serviceUUIDs: ['feaa'], serviceData: { feaa: { bytes: [0, 238, 1] } } },
};

function createAdapter(initialState?: string) {
  return { ...mockBleManager(initialState), adapter: createBluetoothAdapter(jest.fn()) };
}

afterEach(() => jest.clearAllTimers());

it('does not start the manager, which would prompt, to stop an idle scanner', async () => {
  const { adapter, manager } = createAdapter();

  await adapter.stopScan();

  expect(manager.start).not.toHaveBeenCalled();
});

it('starts the manager once', async () => {
  const { adapter, manager } = createAdapter();

  adapter.watchPowerState(jest.fn());
  await adapter.startScan('lowPower', jest.fn());

  expect(manager.start).toHaveBeenCalledTimes(1);
});

it('reports each known power state once', () => {
  const { adapter, emitState } = createAdapter('unknown');
  const onChange = jest.fn();
  adapter.watchPowerState(onChange);

  ['unknown', 'on', 'on', 'turning_off', 'off'].forEach(emitState);

  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

it.each([
  ['lowPower', { serviceUUIDs: ['feaa', '1802'], scanMode: 0 }],
  ['lowLatency', { allowDuplicates: true, scanMode: 2 }],
] as const)('scans in the mode %s with %j', async (mode, expectedOptions) => {
  const { adapter, manager } = createAdapter();

  await adapter.startScan(mode, jest.fn());

  expect(manager.scan).toHaveBeenCalledWith(expectedOptions);
});

it('delays the scan until Core Bluetooth has powered on', async () => {
  const { adapter, manager, emitState } = createAdapter('unknown');
  const pendingScan = adapter.startScan('lowPower', jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  emitState('on');
  await pendingScan;

  expect(manager.scan).toHaveBeenCalledTimes(1);
});

it('does not scan while Bluetooth is off', async () => {
  const { adapter, manager } = createAdapter('off');

  await adapter.startScan('lowPower', jest.fn());

  expect(manager.scan).not.toHaveBeenCalled();
});

it('restarts the scan within a minute', async () => {
  const { adapter, manager } = createAdapter();
  await adapter.startScan('lowPower', jest.fn());

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(manager.scan).toHaveBeenCalledTimes(2);
});

it('never scans when stopped during the start', async () => {
  const { adapter, manager } = createAdapter();

  await Promise.all([adapter.startScan('lowPower', jest.fn()), adapter.stopScan()]);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(manager.scan).not.toHaveBeenCalled();
});

it('converts a discovery to an advertisement', async () => {
  const { adapter, emitDiscovery } = createAdapter();
  const onAdvertisement = jest.fn();
  await adapter.startScan('lowPower', onAdvertisement);

  emitDiscovery(DISCOVERY);

  expect(onAdvertisement).toHaveBeenCalledWith({
    peripheralId: 'AA-BB',
    name: null,
    rssiDbm: -60,
    serviceUuids: ['feaa'],
    serviceData: { feaa: Uint8Array.of(0, 238, 1) },
  });
});

it('drops a discovery whose RSSI is unavailable', async () => {
  const { adapter, emitDiscovery } = createAdapter();
  const onAdvertisement = jest.fn();
  await adapter.startScan('lowPower', onAdvertisement);

  emitDiscovery({ ...DISCOVERY, rssi: 127 });

  expect(onAdvertisement).not.toHaveBeenCalled();
});

it('stops calling the listener of a replaced scan', async () => {
  const { adapter, emitDiscovery } = createAdapter();
  const replacedListener = jest.fn();
  await adapter.startScan('lowPower', replacedListener);
  await adapter.startScan('lowLatency', jest.fn());

  emitDiscovery(DISCOVERY);

  expect(replacedListener).not.toHaveBeenCalled();
});
