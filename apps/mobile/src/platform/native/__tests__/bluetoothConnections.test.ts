import { mockBleManager } from './bleManagerMock';
import { mockAndroid } from './platformMocks';
import { createBluetoothAdapter } from '../bluetooth/bluetoothAdapter';

describe('playAlert', () => {
  function mockAlertLevel(service: string, property: string) {
    const { manager } = mockBleManager();
    manager.retrieveServices.mockResolvedValue({
      characteristics: [{ service, characteristic: '2a06', properties: { [property]: property } }],
    });
    return manager;
  }

  async function playAlert() {
    const pendingResult = createBluetoothAdapter(jest.fn()).playAlert('AA-BB');
    const [result] = await Promise.all([pendingResult, jest.runAllTimersAsync()]);
    return result;
  }

  it.each([
    ['WriteWithoutResponse', 'writeWithoutResponse'],
    ['Write', 'write'],
  ] as const)('writes the high alert level to a %s characteristic', async (property, method) => {
    const manager = mockAlertLevel('1802', property);

    await playAlert();

    expect(manager[method]).toHaveBeenCalledWith('aa-bb', '1802', '2a06', [2]);
  });

  it('reports unsupported for a tag with only the Link Loss service', async () => {
    mockAlertLevel('1803', 'Write');

    expect(await playAlert()).toBe('unsupported');
  });

  it('reports played when the tag disconnects first', async () => {
    mockAlertLevel('1802', 'Write').disconnect.mockRejectedValue('Peripheral not found');

    expect(await playAlert()).toBe('played');
  });

  it('cancels a connection attempt that times out', async () => {
    const { manager } = mockBleManager();
    manager.connect.mockReturnValue(new Promise(() => {}));

    await expect(playAlert()).rejects.toThrow('timed out');

    expect(manager.disconnect).toHaveBeenCalledWith('aa-bb');
  });
});

describe('listConnectedPeripherals', () => {
  const EARBUDS = { id: 'aa:bb', name: 'Buds' };

  it('lists earbuds with two Android audio profiles once', async () => {
    mockBleManager().manager.getConnectedPeripherals.mockResolvedValue([]);
    mockAndroid().listBluetoothAudioDevices.mockReturnValue([EARBUDS, EARBUDS]);

    const peripherals = await createBluetoothAdapter(jest.fn()).listConnectedPeripherals();

    expect(peripherals).toEqual([{ peripheralId: 'AA:BB', name: 'Buds' }]);
  });

  it('lists earbuds that the library omits from its first reply on iOS', async () => {
    const { manager } = mockBleManager();
    manager.getConnectedPeripherals.mockResolvedValueOnce([]).mockResolvedValue([EARBUDS]);

    const peripherals = await createBluetoothAdapter(jest.fn()).listConnectedPeripherals();

    expect(peripherals).toHaveLength(1);
  });
});
