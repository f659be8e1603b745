import { ApiError } from '@nearhand/client';
import { MINUTE_MS } from '@nearhand/core';
import { generateKeyPair, generateRecoveryKey, openItemKey } from '@nearhand/core/crypto';

import {
  buildDevice,
  buildItem,
  buildItemShare,
} from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import { addItem, buildNetworkReport, locateItem } from '../../../../test/serviceItems';
import { advanceTime, buildFix, restartPhone, signInPhone } from '../../../../test/servicePhone';
import { DisplayableError } from '../../../lib/errors';
import { resetAccountKey, unlockWithRecoveryKey } from '../accountKeyActions';
import { approveKeyRequest, requestAccountKey } from '../keyRequests';

async function signInOwner() {
  const server = createMemoryServer();
  server.state.devices.push(buildDevice());
  const phone = await signInPhone({ server });
  const item = await addItem(phone);
  item.reports = [await buildNetworkReport(item, buildFix({ lat: 10 }))];
  return { phone, server, item };
}

async function announceChanges(server, ...resources) {
  server.emitEvent({ type: 'resourcesChanged', resources });
  await advanceTime();
}

/** The server handles the next request of the route, but its reply never arrives. */
function loseNextReply({ handlers }, routeName) {
  const handler = handlers[routeName];
  handlers[routeName] = (...args) => {
    handlers[routeName] = handler;
    handler(...args);
    throw new ApiError(null, 'timeout', 'The reply was lost.');
  };
}

describe('the first device', () => {
  it('sends the server no secret', async () => {
    const { phone, server, item } = await signInOwner();
    const { recoveryKey, accountKey } = phone.account.keyStore.requireSecret();
    const itemKey = await phone.account.keyStore.getItemKey(item);

    const requestsJson = JSON.stringify(server.requests);

    for (const secret of [recoveryKey, accountKey.privateKey, itemKey.privateKey]) {
      expect(requestsJson).not.toContain(secret);
    }
  });

  it('keeps its key when the reply to the upload is lost', async () => {
    const server = createMemoryServer();
    loseNextReply(server, 'createAccountKey');

    const { account } = await restartPhone(await signInPhone({ server }));

    const { publicKey } = server.listRequests('createAccountKey')[0].body;
    expect(account.keyStore.requireSecret().accountKey.publicKey).toBe(publicKey);
  });

  it('retries a failed upload', async () => {
    const server = createMemoryServer();
    server.failRoute('createAccountKey', { status: 503 });
    const { account } = await signInPhone({ server });

    server.restoreRoute('createAccountKey');
    await advanceTime(MINUTE_MS);

    expect(account.keyStore.getStatus()).toBe('unlocked');
  });

  it('is locked when another device uploads its key first', async () => {
    const server = createMemoryServer({ devices: [buildDevice()] });
    server.handlers.createAccountKey = async (state) => {
      state.accountPublicKey = (await generateKeyPair()).publicKey;
      throw new ApiError(409, 'account_key_exists', 'Another device has set up your keys.');
    };

    const { account } = await signInPhone({ server });
    await advanceTime(MINUTE_MS);

    expect(account.keyStore.getStatus()).toBe('locked');
  });
});

describe('a new device', () => {
  it('has no item location until it is unlocked', async () => {
    const { server, item } = await signInOwner();

    expect(await locateItem(await signInPhone({ server }), item)).toBeNull();
  });

  it('locates an item with only the recovery key', async () => {
    const { phone, server, item } = await signInOwner();
    const { recoveryKey } = phone.account.keyStore.requireSecret();
    phone.killProcess();
    const newPhone = await signInPhone({ server });

    await unlockWithRecoveryKey(newPhone.account, recoveryKey);

    expect(await locateItem(newPhone, item)).toMatchObject({ lat: 10 });
  });

  it("rejects another account's recovery key", async () => {
    const { account } = await signInPhone({ server: (await signInOwner()).server });

    await expect(unlockWithRecoveryKey(account, generateRecoveryKey())).rejects.toThrow(
      DisplayableError,
    );
  });

  it('locates an item after an approval', async () => {
    const { phone, server, item } = await signInOwner();
    const newPhone = await signInPhone({ server });
    await requestAccountKey(newPhone.account);

    await approveKeyRequest(phone.account, server.state.keyRequests[0]);
    await announceChanges(server, 'keyRequests');

    expect(await locateItem(newPhone, item)).toMatchObject({ lat: 10 });
  });

  it.each([
    ['replaces a key that protects nothing', {}, 'unlocked'],
    ['keeps a key that protects an item', { items: [buildItem()] }, 'locked'],
    ['keeps a key that another device may hold', { devices: [buildDevice()] }, 'locked'],
  ])('%s', async (_title, seed, expectedStatus) => {
    const accountPublicKey = (await generateKeyPair()).publicKey;

    const { account } = await signInPhone({
      server: createMemoryServer({ ...seed, accountPublicKey }),
    });

    expect(account.keyStore.getStatus()).toBe(expectedStatus);
  });
});

describe('resetAccountKey', () => {
  it('makes later reports readable on a locked device', async () => {
    const { server, item } = await signInOwner();
    const newPhone = await signInPhone({ server });

    await resetAccountKey(newPhone.account, [item.id]);

    item.reports = [await buildNetworkReport(item, buildFix({ lat: 20 }))];
    expect(await locateItem(newPhone, item)).toMatchObject({ lat: 20 });
  });

  it("locks the user's other devices", async () => {
    const { phone, server, item } = await signInOwner();

    await resetAccountKey((await signInPhone({ server })).account, [item.id]);
    await announceChanges(server, 'accountKey');

    expect(phone.account.keyStore.getStatus()).toBe('locked');
  });

  it('keeps the working key when the server refuses', async () => {
    const { phone, server } = await signInOwner();
    server.failRoute('resetAccountKey', { status: 409, code: 'items_changed' });

    await expect(resetAccountKey(phone.account, [])).rejects.toThrow(ApiError);

    expect(phone.account.keyStore.getStatus()).toBe('unlocked');
  });

  it('keeps the new key when its reply is lost and the retry fails', async () => {
    const { server, item } = await signInOwner();
    const { account } = await signInPhone({ server });
    loseNextReply(server, 'resetAccountKey');
    await expect(resetAccountKey(account, [item.id])).rejects.toThrow(ApiError);
    server.failRoute('resetAccountKey', { status: null });
    await expect(resetAccountKey(account, [item.id])).rejects.toThrow(ApiError);

    await announceChanges(server, 'accountKey');

    expect(account.keyStore.getStatus()).toBe('unlocked');
  });
});

describe('a share envelope', () => {
  async function buildShareWithKey(item) {
    const shareeKey = await generateKeyPair();
    const share = {
      ...buildItemShare(item.id, 'noor@example.com'),
      recipientPublicKey: shareeKey.publicKey,
    };
    return { share, shareeKey };
  }

  it("opens with the sharee's account key", async () => {
    const { phone, server, item } = await signInOwner();
    const { share, shareeKey } = await buildShareWithKey(item);
    server.state.itemShares = [share];

    await announceChanges(server, 'itemShares');

    const { keyEnvelope } = server.listRequests('setShareEnvelope')[0].body;
    const itemKey = await openItemKey(keyEnvelope, item.publicKey, shareeKey);
    expect(itemKey).toEqual(await phone.account.keyStore.getItemKey(item));
  });

  it('waits for an address that has no account', async () => {
    const { server, item } = await signInOwner();
    server.state.itemShares = [buildItemShare(item.id, 'noor@example.com')];

    await announceChanges(server, 'itemShares');

    expect(server.listRequests('setShareEnvelope')).toEqual([]);
  });

  it('is supplied after the server refuses an earlier one', async () => {
    const { server, item } = await signInOwner();
    server.state.itemShares = [
      (await buildShareWithKey(item)).share,
      (await buildShareWithKey(item)).share,
    ];
    server.failRoute('setShareEnvelope', { status: 409, requestCount: 1 });

    await announceChanges(server, 'itemShares');

    expect(server.state.itemShares[1].hasKeyEnvelope).toBe(true);
  });
});
