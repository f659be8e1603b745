import { MINUTE_MS, SECOND_MS } from '@nearhand/core';

import {
  advanceTime,
  launchPhone,
  listStoredKeys,
  LOST_MODE,
  movePhone,
  queueCommand,
  restartPhone,
  signInPhone,
} from '../../../../test/servicePhone';
import { getStorageKey } from '../../storage/storageKeys';

const FACTORY_RESET_CAPABILITIES = {
  platform: 'android',
  canPlaySound: true,
  lock: 'screen',
  erase: 'factoryReset',
};

describe('a sound', () => {
  it('is done once it plays', async () => {
    const phone = await signInPhone();

    const command = await queueCommand(phone.server);

    expect(phone.controls.getRecords().isSoundPlaying).toBe(true);
    expect(command.state).toBe('done');
  });

  it('fails with a reason on a muted phone', async () => {
    const phone = await signInPhone({ state: { isMuted: true } });

    const command = await queueCommand(phone.server);

    expect(command).toMatchObject({ state: 'failed', reason: 'muted' });
  });

  it('does not play at 03:00 when it was queued at 18:00', async () => {
    jest.setSystemTime(Date.parse('2026-03-03T03:00:00Z'));
    const phone = await signInPhone();

    await queueCommand(phone.server, { createdAt: '2026-03-02T18:00:00Z' });

    expect(phone.controls.getRecords().soundCount).toBe(0);
  });

  it('stops after 2 minutes', async () => {
    const phone = await signInPhone();
    await queueCommand(phone.server);

    await advanceTime(2 * MINUTE_MS);

    expect(phone.controls.getRecords().isSoundPlaying).toBe(false);
  });
});

describe('delivery', () => {
  it('takes at most 30 s with the socket down', async () => {
    const phone = await signInPhone({ state: { network: 'socketOutage' } });
    const command = await queueCommand(phone.server);

    await advanceTime(30 * SECOND_MS);

    expect(command.state).toBe('done');
  });

  it('does not run a command again after a restart', async () => {
    const phone = await signInPhone();
    phone.server.failRoute('acknowledgeCommand', { status: null, requestCount: 1 });
    const command = await queueCommand(phone.server);

    const restartedPhone = await restartPhone(phone);

    expect(command.state).toBe('done');
    expect(restartedPhone.controls.getRecords().soundCount).toBe(0);
  });

  it.each([404, 500])('continues after an acknowledgement gets %i', async (status) => {
    const phone = await signInPhone();
    phone.server.failRoute('acknowledgeCommand', { status });
    await queueCommand(phone.server);

    await queueCommand(phone.server, { type: 'lost', lostMode: LOST_MODE });

    expect(phone.account.deviceState.getState().lostMode).not.toBeNull();
  });

  it('acknowledges a result that cannot be stored', async () => {
    const phone = await signInPhone();
    jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('The disk is full.'));

    const command = await queueCommand(phone.server);

    expect(command.state).toBe('done');
  });
});

describe('an erase', () => {
  function signInResettablePhone() {
    return signInPhone({ state: { capabilities: FACTORY_RESET_CAPABILITIES } });
  }

  it('leaves only the installation id in storage', async () => {
    const phone = await signInPhone();

    await queueCommand(phone.server, { type: 'erase' });
    await advanceTime(MINUTE_MS);

    expect(listStoredKeys(phone)).toEqual([getStorageKey('installationId')]);
  });

  it('removes the data before it acknowledges', async () => {
    const phone = await signInPhone();
    phone.server.suspendRoute('acknowledgeCommand');

    await queueCommand(phone.server, { type: 'erase' });
    await movePhone(phone, 200, MINUTE_MS);

    const expectedNames = ['commandResults', 'credentials', 'deviceState', 'installationId'];
    expect(listStoredKeys(phone).sort()).toEqual(expectedNames.map(getStorageKey));
  });

  it('starts no factory reset before the server has the acknowledgement', async () => {
    const phone = await signInResettablePhone();
    phone.server.failRoute('acknowledgeCommand', { status: null });

    await queueCommand(phone.server, { type: 'erase' });
    await advanceTime(MINUTE_MS);

    expect(phone.controls.getRecords().factoryResetCount).toBe(0);
  });

  it('drops the token before the factory reset', async () => {
    const phone = await signInResettablePhone();
    const resetDevice = jest.spyOn(phone.adapters.deviceControl, 'resetToFactorySettings');
    resetDevice.mockReturnValue(new Promise(() => undefined));

    await queueCommand(phone.server, { type: 'erase' });

    expect(resetDevice).toHaveBeenCalledTimes(1);
    expect(listStoredKeys(phone)).not.toContain(getStorageKey('credentials'));
  });

  it('starts no factory reset without the capability', async () => {
    const phone = await signInPhone();

    await queueCommand(phone.server, { type: 'erase' });

    expect(phone.controls.getRecords().factoryResetCount).toBe(0);
  });

  it('completes on the 401 that follows a lost acknowledgement reply', async () => {
    const phone = await signInResettablePhone();
    phone.server.failRoute('acknowledgeCommand', { status: null });
    await queueCommand(phone.server, { type: 'erase' });
    phone.server.failRoute('fetchCommands', { status: 401 });

    const restartedPhone = await restartPhone(phone);

    expect(restartedPhone.controls.getRecords().factoryResetCount).toBe(1);
  });

  it('completes after the process is killed at any storage operation', async () => {
    const phone = await signInResettablePhone();
    const snapshots = [];
    for (const storage of [phone.adapters.storage, phone.adapters.secureStorage]) {
      for (const operationName of ['setItem', 'removeItem']) {
        const runOperation = storage[operationName];
        storage[operationName] = (...args) => {
          snapshots.push(phone.takeSnapshot());
          return runOperation(...args);
        };
      }
    }
    phone.adapters.deviceControl.resetToFactorySettings = () => new Promise(() => undefined);
    const command = await queueCommand(phone.server, { type: 'erase' });
    expect(snapshots.length).toBeGreaterThan(10);

    for (const snapshot of snapshots) {
      command.state = 'delivered';
      const restartedPhone = await launchPhone({ ...phone.killProcess(), snapshot });

      expect(restartedPhone.controls.getRecords().factoryResetCount).toBe(1);
      expect(listStoredKeys(restartedPhone)).toEqual([getStorageKey('installationId')]);
    }
  });
});

describe('capabilities', () => {
  it('are declared again after a change in system settings', async () => {
    const phone = await signInPhone();

    phone.controls.changeSystemSettings({ capabilities: FACTORY_RESET_CAPABILITIES });
    await advanceTime();

    const { body } = phone.server.listRequests('updateCapabilities').at(-1);
    expect(body).toEqual(FACTORY_RESET_CAPABILITIES);
  });

  it('are retried once a minute while the server fails', async () => {
    const phone = await signInPhone();
    phone.server.failRoute('updateCapabilities', { status: 500 });

    await advanceTime(5 * MINUTE_MS);

    expect(phone.server.listRequests('updateCapabilities')).toHaveLength(5);
  });
});
