import { MINUTE_MS, SECOND_MS } from '@nearhand/core';

import {
  buildCommand,
  buildDevice,
  buildLocation,
  buildPerson,
  CURRENT_DEVICE_ID,
} from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import { addItem, buildNetworkReport, locateItem } from '../../../../test/serviceItems';
import {
  advanceTime,
  buildFix,
  launchPhone,
  restartPhone,
  signInPhone,
  START_TIME,
} from '../../../../test/servicePhone';
import { loadCrypto } from '../../keys/loadCrypto';
import { queryKeys } from '../queryKeys';

jest.mock('../../keys/loadCrypto', () => ({
  loadCrypto: jest.fn(jest.requireActual('../../keys/loadCrypto').loadCrypto),
}));

function emitDeviceSeen(server, deviceId, observedAt) {
  const location = buildLocation({ observedAt });
  server.emitEvent({ type: 'deviceSeen', deviceId, lastSeenAt: observedAt, battery: 50, location });
}

function getPinTime({ account }) {
  return account.cache.getResource('devices')[0].location.observedAt;
}

describe('a cold start with no request answered', () => {
  async function restartWithoutResponses() {
    const phone = await signInPhone({ server: createMemoryServer({ people: [buildPerson()] }) });
    const item = await addItem(phone);
    item.reports = [await buildNetworkReport(item, buildFix({ lat: 10 }))];
    await locateItem(phone, item);
    loadCrypto.mockClear();

    const transport = {
      ...phone.server.transport,
      sendRequest: () => new Promise(() => undefined),
    };
    return launchPhone({ ...phone.killProcess(), transport });
  }

  it.each(['devices', 'people', 'items'])('has the cached %s', async (name) => {
    const { account, server } = await restartWithoutResponses();

    expect(account.cache.getResource(name)).toEqual(server.state[name]);
  });

  it("has an item's location without loading an encryption module", async () => {
    const { itemLocator } = (await restartWithoutResponses()).account;

    await itemLocator.decryptNewReports();

    const searches = Object.values(itemLocator.store.getState().searchByItemId);
    expect(searches).toMatchObject([{ location: { lat: 10 } }]);
    expect(loadCrypto).not.toHaveBeenCalled();
  });
});

describe('the stored cache', () => {
  it('survives two launches whose refreshes fail', async () => {
    const phone = await signInPhone();
    phone.controls.setState({ network: 'airplaneMode' });

    const restartedPhone = await restartPhone(await restartPhone(phone));

    expect(getPinTime(restartedPhone)).toBe(START_TIME);
  });

  it('holds the latest event when the app leaves the foreground', async () => {
    const phone = await signInPhone();
    emitDeviceSeen(phone.server, CURRENT_DEVICE_ID, '2026-03-02T12:01:00.000Z');

    phone.controls.setState({ isInForeground: false, network: 'airplaneMode' });
    await advanceTime();

    expect(getPinTime(await restartPhone(phone))).toBe('2026-03-02T12:01:00.000Z');
  });

  it('is written once for the events of 500 devices', async () => {
    const devices = Array.from({ length: 500 }, () => buildDevice());
    const { adapters, server } = await signInPhone({ server: createMemoryServer({ devices }) });
    const setItem = jest.spyOn(adapters.storage, 'setItem');

    devices.forEach(({ id }) => emitDeviceSeen(server, id, '2026-03-02T12:01:00.000Z'));
    await advanceTime(10 * SECOND_MS);

    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

describe('an event', () => {
  it('of 12:00 leaves the pin at 12:05', async () => {
    const phone = await signInPhone();

    emitDeviceSeen(phone.server, CURRENT_DEVICE_ID, '2026-03-02T12:05:00.000Z');
    emitDeviceSeen(phone.server, CURRENT_DEVICE_ID, '2026-03-02T12:00:30.000Z');

    expect(getPinTime(phone)).toBe('2026-03-02T12:05:00.000Z');
  });

  it('is not undone by a response that was in flight', async () => {
    const phone = await signInPhone();
    const resumeRoute = phone.server.suspendRoute('listDevices');
    void phone.account.cache.refreshResources(['devices']);
    await advanceTime();

    emitDeviceSeen(phone.server, CURRENT_DEVICE_ID, '2026-03-02T12:05:00.000Z');
    resumeRoute();
    await advanceTime();

    expect(getPinTime(phone)).toBe('2026-03-02T12:05:00.000Z');
  });

  it('replaces only the device that moved', async () => {
    const server = createMemoryServer({ devices: [buildDevice(), buildDevice()] });
    const { account } = await signInPhone({ server });
    const [movedDevice, otherDevice] = account.cache.getResource('devices');

    emitDeviceSeen(server, movedDevice.id, '2026-03-02T12:05:00.000Z');

    expect(account.cache.getResource('devices')[1]).toBe(otherDevice);
  });

  it('never moves a command back to an earlier state', async () => {
    const { account, server } = await signInPhone();
    const command = buildCommand({ state: 'done' });
    const queryKey = queryKeys.getCommandsKey(command.targetId);
    account.cache.queryClient.setQueryData(queryKey, [command]);

    server.emitEvent({ type: 'commandUpdated', command: { ...command, state: 'delivered' } });

    expect(account.cache.queryClient.getQueryData(queryKey)).toEqual([command]);
  });
});

it('drops a person who stopped sharing within a minute while the socket is down', async () => {
  const server = createMemoryServer({ people: [buildPerson()] });
  const { account } = await signInPhone({ server, state: { network: 'socketOutage' } });

  server.state.people = [];
  await advanceTime(MINUTE_MS);

  expect(account.cache.getResource('people')).toEqual([]);
});

it.each([
  ['airplaneMode', 'offline'],
  ['serverUnreachable', 'unreachable'],
  ['undetectedOutage', 'unreachable'],
  ['socketOutage', 'online'],
])('describes the network condition %s as %s', async (network, status) => {
  const { controls, services } = await signInPhone();

  controls.setState({ network });
  await advanceTime();

  expect(services.connection.store.getState()).toEqual({ status });
});
