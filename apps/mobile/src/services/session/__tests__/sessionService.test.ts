import { randomUUID } from 'node:crypto';

import { ApiError } from '@nearhand/client';
import { MINUTE_MS } from '@nearhand/core';

import { createFakeTag } from '../../../../../../dev/fakes/fakePeripherals';
import { buildGeofence, CURRENT_USER_ID } from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  buildFix,
  createPhone,
  EMAIL,
  launchPhone,
  listStoredKeys,
  movePhone,
  queueCommand,
  SIGN_IN_CODE,
  signInPhone,
} from '../../../../test/servicePhone';
import { sendCommand } from '../../outbox/sendCommand';
import { getStorageKey } from '../../storage/storageKeys';

const INSTALLATION_ID_KEY = getStorageKey('installationId');

function getSessionState(phone) {
  return phone.services.session.store.getState();
}

function listInstallationIds(server) {
  return server.listRequests('verifyCode').map(({ body }) => body.device.installationId);
}

describe('sign-in', () => {
  it('registers one device for three sign-ins on one phone', async () => {
    const phone = await launchPhone();

    for (let count = 0; count < 3; count += 1) {
      await phone.services.session.signIn(EMAIL, SIGN_IN_CODE);
      await phone.services.session.signOut(phone.account);
    }

    expect(new Set(listInstallationIds(phone.server)).size).toBe(1);
  });

  it('keeps the token out of the storage that is backed up', async () => {
    const phone = await signInPhone();

    const { token } = phone.server.requests.at(-1);

    expect(JSON.stringify(phone.takeSnapshot().storage)).not.toContain(token);
  });

  it('discards data that an earlier sign-out failed to remove', async () => {
    const phone = await signInPhone();
    await phone.account.preferences.saveState({ isOnboardingComplete: true });
    const removeItem = jest.spyOn(phone.adapters.storage, 'removeItem');
    removeItem.mockRejectedValue(new Error('The disk is busy.'));
    await phone.services.session.signOut(phone.account);
    removeItem.mockRestore();

    await phone.services.session.signIn(EMAIL, SIGN_IN_CODE);

    expect(phone.account.preferences.getState().isOnboardingComplete).toBe(false);
  });
});

describe('a phone restored from the backup of a phone with a queued erase', () => {
  async function restoreBackup() {
    const { server, snapshot } = (await signInPhone()).killProcess();
    await queueCommand(server, { type: 'erase' });
    return launchPhone({ server, snapshot: { storage: snapshot.storage } });
  }

  it('never fetches the erase', async () => {
    const phone = await restoreBackup();

    await advanceTime(5 * MINUTE_MS);

    expect(phone.server.state.commands[0].state).toBe('queued');
  });

  it('signs in as a new device', async () => {
    const phone = await restoreBackup();

    await phone.services.session.signIn(EMAIL, SIGN_IN_CODE);

    expect(new Set(listInstallationIds(phone.server)).size).toBe(2);
  });

  it('removes the restored data', async () => {
    expect(listStoredKeys(await restoreBackup())).toEqual([]);
  });
});

describe('sign-out', () => {
  it('leaves only the installation id in storage', async () => {
    const phone = await signInPhone({ state: { peripherals: [createFakeTag('TAG-999')] } });
    await queueCommand(phone.server);
    await advanceTime(MINUTE_MS);

    await phone.services.session.signOut(phone.account);
    await advanceTime(MINUTE_MS);

    expect(listStoredKeys(phone)).toEqual([INSTALLATION_ID_KEY]);
  });

  it('stops all use of the hardware', async () => {
    const geofences = [buildGeofence({ subjectId: CURRENT_USER_ID })];
    const phone = await signInPhone({ server: createMemoryServer({ geofences }) });
    await queueCommand(phone.server);

    await phone.services.session.signOut(phone.account);

    expect(phone.controls.getRecords()).toMatchObject({
      trackingMode: null,
      scanMode: null,
      geofenceRegions: [],
      isSoundPlaying: false,
      notifications: [],
    });
  });

  it('stops a background registration that outlived it', async () => {
    const phone = await signInPhone({ state: { isInForeground: false } });
    await phone.services.session.signOut(phone.account);
    await phone.adapters.location.startBackgroundUpdates('normal');

    await phone.controls.emitFix(buildFix());

    expect(phone.controls.getRecords().trackingMode).toBeNull();
  });

  it('ignores a command whose fetch was in flight', async () => {
    const phone = await signInPhone();
    const resumeRoute = phone.server.suspendRoute('fetchCommands');
    await queueCommand(phone.server);
    await phone.services.session.signOut(phone.account);

    resumeRoute();
    await advanceTime();

    expect(phone.controls.getRecords().soundCount).toBe(0);
  });

  it('first sends a command that is waiting for its retry', async () => {
    const phone = await signInPhone();
    phone.server.failRoute('createCommand', { status: 503, requestCount: 1 });
    await sendCommand(phone.account.outbox, { targetId: randomUUID(), type: 'erase' });
    await advanceTime();

    await phone.services.session.signOut(phone.account);

    expect(phone.server.state.commands).toHaveLength(1);
  });

  it('keeps the session when the server cannot revoke it', async () => {
    const phone = await signInPhone();
    phone.controls.setState({ network: 'airplaneMode' });

    await expect(phone.services.session.signOut(phone.account)).rejects.toThrow(ApiError);

    expect(getSessionState(phone).status).toBe('signedIn');
  });
});

describe('a failure', () => {
  it('signs out on a 401', async () => {
    const phone = await signInPhone();
    phone.server.failRoute('fetchCommands', { status: 401 });

    await advanceTime(2 * MINUTE_MS);

    expect(getSessionState(phone)).toEqual({ status: 'signedOut', reason: 'revoked' });
  });

  it.each([null, 403, 429, 500, 503])('keeps the session on status %s', async (status) => {
    const phone = await signInPhone();
    phone.server.failRoute('fetchCommands', { status });

    await advanceTime(2 * MINUTE_MS);

    expect(getSessionState(phone).status).toBe('signedIn');
  });

  it('keeps the session when writes fail', async () => {
    const phone = await signInPhone();
    jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('The disk is full.'));

    await movePhone(phone, 200, MINUTE_MS);

    expect(getSessionState(phone).status).toBe('signedIn');
  });

  it.each(['storage', 'secureStorage'])(
    'restores the session once %s is readable again',
    async (adapterName) => {
      const phone = createPhone(
        (await signInPhone({ state: { isInForeground: false } })).killProcess(),
      );
      const getItem = jest.spyOn(phone.adapters[adapterName], 'getItem');
      getItem.mockRejectedValue(new Error('The phone has not been unlocked.'));
      await phone.services.start();
      expect(getSessionState(phone).status).toBe('storageUnavailable');

      getItem.mockRestore();
      phone.controls.setState({ isInForeground: true });
      await advanceTime();

      expect(getSessionState(phone).status).toBe('signedIn');
    },
  );
});
