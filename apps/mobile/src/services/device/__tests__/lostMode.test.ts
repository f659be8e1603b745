import { MINUTE_MS, SECOND_MS } from '@nearhand/core';

import { createFakeTag } from '../../../../../../dev/fakes/fakePeripherals';
import { DEFAULT_POSITION } from '../../../../../../dev/fakes/fakePhoneState';
import {
  buildItem,
  buildLocation,
  buildNotification,
  buildPerson,
} from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  launchPhone,
  listNotificationTitles,
  listUploadedReports,
  LOST_MODE,
  queueCommand,
  restartPhone,
  SIGN_IN_CODE,
  signInPhone,
} from '../../../../test/servicePhone';

const FRIEND_LAT = 48.123456;
const LOCK_CAPABILITIES = {
  platform: 'android',
  canPlaySound: true,
  lock: 'screen',
  erase: 'appData',
};

function signInWithFriend(state = {}) {
  const people = [buildPerson({ location: buildLocation({ lat: FRIEND_LAT }) })];
  return signInPhone({ server: createMemoryServer({ people }), state });
}

function enableLostMode({ server }) {
  return queueCommand(server, { type: 'lost', lostMode: LOST_MODE });
}

function disableLostMode({ server }, overrides = {}) {
  return queueCommand(server, {
    type: 'lost',
    lostMode: { ...LOST_MODE, enabled: false },
    ...overrides,
  });
}

function getLostMode(phone) {
  return phone.account.deviceState.getState().lostMode;
}

it('replaces every notification with the message', async () => {
  const phone = await signInPhone();
  phone.server.emitEvent({ type: 'notificationCreated', notification: buildNotification() });

  await enableLostMode(phone);

  expect(phone.controls.getRecords().notifications).toMatchObject([
    { channel: 'lostMode', body: 'Please call\n+1 415 555 0100' },
  ]);
});

it('locks the screen where it has the capability', async () => {
  const phone = await signInPhone({ state: { capabilities: LOCK_CAPABILITIES } });

  await enableLostMode(phone);

  expect(phone.controls.getRecords().lockCount).toBe(1);
});

it('locks the screen when its state cannot be stored', async () => {
  const phone = await signInPhone({ state: { capabilities: LOCK_CAPABILITIES } });
  jest.spyOn(phone.adapters.secureStorage, 'setItem').mockRejectedValue(new Error('No access.'));

  await enableLostMode(phone);

  expect(phone.controls.getRecords().lockCount).toBe(1);
});

it('survives a restart without a connection', async () => {
  const phone = await signInPhone();
  await enableLostMode(phone);
  phone.controls.setState({ network: 'airplaneMode' });

  const restartedPhone = await restartPhone(phone);

  expect(getLostMode(restartedPhone).message).toBe('Please call');
  expect(listNotificationTitles(restartedPhone)).toEqual(['This phone is lost']);
});

it('reports a stationary phone every 20 s', async () => {
  const phone = await signInPhone({ fixIntervalMs: 10 * SECOND_MS });
  await enableLostMode(phone);
  phone.server.requests.length = 0;

  await advanceTime(MINUTE_MS);

  expect(listUploadedReports(phone.server)).toHaveLength(3);
});

it('is not undone by an older command', async () => {
  const phone = await signInPhone();
  await enableLostMode(phone);

  const command = await disableLostMode(phone, { createdAt: '2026-03-02T11:00:00Z' });

  expect(command).toMatchObject({ state: 'failed', reason: 'superseded' });
  expect(getLostMode(phone)).not.toBeNull();
});

describe('the data on a lost phone', () => {
  it('holds no pin of another target', async () => {
    const phone = await signInWithFriend();
    expect(JSON.stringify(phone.takeSnapshot())).toContain(String(FRIEND_LAT));

    await enableLostMode(phone);

    expect(JSON.stringify(phone.takeSnapshot())).not.toContain(String(FRIEND_LAT));
  });

  it('holds no location at which the phone heard a tag', async () => {
    const phone = await signInPhone({
      server: createMemoryServer({ items: [buildItem()] }),
      state: { peripherals: [createFakeTag('TAG-001'), createFakeTag('TAG-999')] },
    });
    await advanceTime(10 * SECOND_MS);
    expect(JSON.stringify(phone.takeSnapshot())).toContain(String(DEFAULT_POSITION.lat));

    await enableLostMode(phone);

    expect(JSON.stringify(phone.takeSnapshot())).not.toContain(String(DEFAULT_POSITION.lat));
  });

  it('does not return with the refreshes that were in flight', async () => {
    const phone = await signInWithFriend();
    const resumeRoute = phone.server.suspendRoute('listPeople');
    phone.server.emitEvent({ type: 'resourcesChanged', resources: ['people'] });
    phone.server.emitEvent({ type: 'resourcesChanged', resources: ['people'] });
    await enableLostMode(phone);

    resumeRoute();
    await advanceTime(MINUTE_MS);

    expect(phone.account.cache.getResource('people')).toBeUndefined();
  });

  it('is removed at the next launch when the process was killed before the removal', async () => {
    const phone = await signInWithFriend();
    const { storage } = phone.takeSnapshot();
    await enableLostMode(phone);
    const options = phone.killProcess();

    const restartedPhone = await launchPhone({
      ...options,
      snapshot: { ...options.snapshot, storage },
    });

    expect(JSON.stringify(restartedPhone.takeSnapshot())).not.toContain(String(FRIEND_LAT));
  });

  it('is fetched again when lost mode ends', async () => {
    const phone = await signInWithFriend();
    await enableLostMode(phone);

    await disableLostMode(phone);

    expect(phone.account.cache.getResource('people')).toHaveLength(1);
  });
});

describe('ending lost mode on the phone', () => {
  it('keeps the account key', async () => {
    const phone = await signInPhone();
    const { secret } = phone.account.keyStore.store.getState();
    await enableLostMode(phone);

    await phone.services.session.endLostMode(phone.account, SIGN_IN_CODE);
    await advanceTime(2 * MINUTE_MS);

    expect(phone.account.keyStore.requireSecret()).toEqual(secret);
  });

  it('needs no second code when the command fails once', async () => {
    const phone = await signInPhone();
    await enableLostMode(phone);
    phone.server.failRoute('createCommand', { status: 503, requestCount: 1 });

    await phone.services.session.endLostMode(phone.account, SIGN_IN_CODE);
    await advanceTime(2 * MINUTE_MS);

    expect(getLostMode(phone)).toBeNull();
  });

  it('changes nothing for a wrong code', async () => {
    const phone = await signInPhone();
    await enableLostMode(phone);
    phone.server.failRoute('verifyCode', { status: 401, code: 'code_incorrect' });

    await expect(phone.services.session.endLostMode(phone.account, '000000')).rejects.toThrow();

    expect(getLostMode(phone)).not.toBeNull();
  });
});
