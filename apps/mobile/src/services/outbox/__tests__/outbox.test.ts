import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@nearhand/core';

import { buildPerson } from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  listNotificationTitles,
  listUploadedReports,
  LOST_MODE,
  movePhone,
  restartPhone,
  signInPhone,
} from '../../../../test/servicePhone';
import { sendCommand } from '../sendCommand';

const TARGET_ID = randomUUID();
const SOUND = { targetId: TARGET_ID, type: 'sound' };
const LOCK = { targetId: TARGET_ID, type: 'lost', lostMode: LOST_MODE };
const INVALID_COMMAND = { targetId: 'not-a-uuid', type: 'sound' };

async function signInAndDisconnect(network = 'airplaneMode', options = {}) {
  const phone = await signInPhone({ fixIntervalMs: null, ...options });
  phone.controls.setState({ network });
  await advanceTime();
  phone.server.requests.length = 0;
  return phone;
}

async function reconnectPhone(phone) {
  phone.controls.setState({ network: 'online' });
  await advanceTime();
}

async function sendCommands({ account }, drafts) {
  for (const draft of drafts) {
    await sendCommand(account.outbox, draft);
  }
  await advanceTime();
}

function listCommandTypes(server) {
  return server.state.commands.map(({ type }) => type);
}

describe('a request that gets 400', () => {
  it('does not hold back the others', async () => {
    const phone = await signInAndDisconnect();
    await sendCommands(phone, [SOUND, INVALID_COMMAND, LOCK]);

    await reconnectPhone(phone);

    expect(listCommandTypes(phone.server)).toEqual(['sound', 'lost']);
  });

  it('is reported once', async () => {
    const phone = await signInPhone();
    const onRefusal = jest.fn();
    phone.account.outbox.watchRefusals(onRefusal);

    await sendCommands(phone, [INVALID_COMMAND]);
    await advanceTime(MINUTE_MS);

    expect(onRefusal.mock.calls).toMatchObject([[{ status: 400 }]]);
  });

  it('raises a notification in the background', async () => {
    const phone = await signInPhone({ state: { isInForeground: false } });

    await sendCommands(phone, [INVALID_COMMAND]);

    expect(listNotificationTitles(phone)).toEqual(["Your request didn't go through"]);
  });

  it('does not invalidate the stored queue', async () => {
    const phone = await signInAndDisconnect();
    await sendCommands(phone, [SOUND, INVALID_COMMAND, LOCK]);

    await reconnectPhone(await restartPhone(phone));

    expect(listCommandTypes(phone.server)).toEqual(['sound', 'lost']);
  });
});

describe('a command', () => {
  it.each([null, 408, 429, 500, 503])('is retried after status %s', async (status) => {
    const phone = await signInPhone();
    phone.server.failRoute('createCommand', { status, requestCount: 2 });

    await sendCommands(phone, [LOCK]);
    await advanceTime(MINUTE_MS);

    expect(listCommandTypes(phone.server)).toEqual(['lost']);
  });

  it('waits for Retry-After', async () => {
    const phone = await signInPhone();
    phone.server.failRoute('createCommand', { status: 429, retryAfterMs: MINUTE_MS });

    await sendCommands(phone, [LOCK]);
    await advanceTime(55 * SECOND_MS);

    expect(phone.server.listRequests('createCommand')).toHaveLength(1);
  });

  it('is delivered once by the timer after 60 s of Wi-Fi without internet', async () => {
    const phone = await signInAndDisconnect('undetectedOutage');
    await sendCommands(phone, [LOCK]);
    await advanceTime(MINUTE_MS);

    phone.controls.setState({ network: 'socketOutage' });
    await advanceTime(2 * MINUTE_MS);

    expect(phone.server.listRequests('createCommand')).toHaveLength(1);
  });

  it('is retried after the clock is set back', async () => {
    const phone = await signInPhone();
    phone.server.failRoute('createCommand', { status: 503, requestCount: 1 });
    await sendCommands(phone, [LOCK]);

    jest.setSystemTime(Date.now() - DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(listCommandTypes(phone.server)).toEqual(['lost']);
  });

  it('is still queued after the app is killed between sending and the reply', async () => {
    const phone = await signInPhone();
    phone.server.suspendRoute('createCommand');
    await sendCommands(phone, [LOCK]);

    const { account } = await restartPhone(phone);

    expect(account.outbox.store.getState().requests).toMatchObject([{ command: LOCK }]);
  });

  it('carries the time that it spent in the outbox', async () => {
    const phone = await signInAndDisconnect();
    await sendCommands(phone, [SOUND]);
    await advanceTime(3 * MINUTE_MS);

    await reconnectPhone(phone);

    expect(phone.server.listRequests('createCommand')[0].body.delayMs).toBe(3 * MINUTE_MS);
  });

  it('is never sent after it is cancelled offline', async () => {
    const phone = await signInAndDisconnect();
    const commandId = await sendCommand(phone.account.outbox, {
      targetId: TARGET_ID,
      type: 'erase',
    });
    await phone.account.outbox.enqueueRequest({ type: 'cancelCommand', commandId });
    await advanceTime();

    await reconnectPhone(phone);

    expect(phone.server.state.commands).toEqual([]);
    expect(phone.account.outbox.store.getState().requests).toEqual([]);
  });
});

describe('Stop sharing while offline with five fixes queued', () => {
  async function stopSharingOffline() {
    const people = [buildPerson({ userId: TARGET_ID })];
    const phone = await signInAndDisconnect('airplaneMode', {
      server: createMemoryServer({ people }),
    });
    await movePhone(phone, 500, 50 * SECOND_MS);
    await phone.account.outbox.enqueueRequest({ type: 'stopSharing', userId: TARGET_ID });
    await advanceTime();
    return phone;
  }

  it('stays pending', async () => {
    const { account } = await stopSharingOffline();

    expect(account.outbox.store.getState().requests).toMatchObject([{ type: 'stopSharing' }]);
  });

  it('is sent before the fixes', async () => {
    const phone = await stopSharingOffline();

    await reconnectPhone(phone);

    const routeNames = phone.server.requests
      .map(({ routeName }) => routeName)
      .filter((routeName) => ['stopSharing', 'createReports'].includes(routeName));
    expect(routeNames).toEqual(['stopSharing', 'createReports']);
    expect(listUploadedReports(phone.server)).toHaveLength(5);
  });
});
