import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, offsetCoordinates, SECOND_MS } from '@nearhand/core';

import { createFakeEarbuds, createFakeTag } from '../../../../../../dev/fakes/fakePeripherals';
import { DEFAULT_POSITION } from '../../../../../../dev/fakes/fakePhoneState';
import {
  buildDevice,
  buildItem,
  CURRENT_DEVICE_ID,
} from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  listNotificationTitles,
  movePhone,
  signInPhone,
} from '../../../../test/servicePhone';

const ALERT_TITLE = 'Keys left behind';

async function signInWithKeys(seed = {}) {
  const server = createMemoryServer({ items: [buildItem()], ...seed });
  const phone = await signInPhone({ server, state: { peripherals: [createFakeTag('TAG-001')] } });
  await advanceTime(10 * SECOND_MS);
  return phone;
}

async function walkAway(phone, distanceM = 400, durationMs = 4 * MINUTE_MS) {
  phone.controls.setState({ peripherals: [] });
  await movePhone(phone, distanceM, durationMs);
  return listNotificationTitles(phone);
}

it.each([
  [400, 4, [ALERT_TITLE]],
  [1000, 10, [ALERT_TITLE]],
  [400, 2, []],
  [150, 4, []],
])(
  'after %i m in %i minutes without contact shows %j',
  async (distanceM, minuteCount, expectedTitles) => {
    const phone = await signInWithKeys();

    expect(await walkAway(phone, distanceM, minuteCount * MINUTE_MS)).toEqual(expectedTitles);
  },
);

it('alerts for earbuds', async () => {
  const pairing = { hostDeviceId: CURRENT_DEVICE_ID, peripheralId: 'AA:BB:CC:DD:EE:01' };
  const server = createMemoryServer({ devices: [buildDevice({ name: 'Earbuds', pairing })] });
  const phone = await signInPhone({
    server,
    state: { peripherals: [createFakeEarbuds(pairing.peripheralId)] },
  });
  await advanceTime(10 * SECOND_MS);

  expect(await walkAway(phone)).toEqual(['Earbuds left behind']);
});

describe('raises no alert', () => {
  it('for an item that is left at a saved location', async () => {
    const savedLocations = [{ ...DEFAULT_POSITION, radiusM: 100, id: randomUUID(), name: 'Work' }];

    expect(await walkAway(await signInWithKeys({ savedLocations }))).toEqual([]);
  });

  it('while Bluetooth is off', async () => {
    const phone = await signInWithKeys();

    phone.controls.setState({ isBluetoothOn: false });

    expect(await walkAway(phone)).toEqual([]);
  });

  it('while it is turned off', async () => {
    const phone = await signInWithKeys();

    await phone.account.preferences.saveState({ areSeparationAlertsEnabled: false });

    expect(await walkAway(phone)).toEqual([]);
  });

  it('for an item that was removed', async () => {
    const phone = await signInWithKeys();

    phone.server.state.items = [];
    phone.server.emitEvent({ type: 'resourcesChanged', resources: ['items'] });

    expect(await walkAway(phone)).toEqual([]);
  });

  it('for an item that is carried through a tunnel without a fix', async () => {
    const phone = await signInWithKeys();
    phone.controls.setState({ position: null });
    await advanceTime(5 * MINUTE_MS);

    phone.controls.setState({ position: offsetCoordinates(DEFAULT_POSITION, 3000, 0) });
    phone.account.scope.runPeriodicTasks();
    await advanceTime();

    expect(listNotificationTitles(phone)).toEqual([]);
  });

  it('for the time during which the app was suspended', async () => {
    const phone = await signInWithKeys();

    jest.setSystemTime(Date.now() + HOUR_MS);

    expect(await walkAway(phone, 3000, 20 * SECOND_MS)).toEqual([]);
  });
});
