import type { Item } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  countStatus,
  createOwnerAndItem,
  createOwnerAndTarget,
  createRandomBase64,
  createSharedItem,
  createUser,
  findItem,
  getBody,
  postNetworkReport,
  runConcurrently,
  setUpTestServer,
} from '../../../../test';

const server = setUpTestServer();

function buildKeyReset(...items: Item[]) {
  return {
    publicKey: createRandomBase64(),
    items: items.map(({ id }) => ({
      id,
      publicKey: createRandomBase64(),
      keyEnvelope: createRandomBase64(),
    })),
  };
}

async function createUnlockedShare() {
  const fixture = await createSharedItem(server);
  const envelope = {
    keyEnvelope: createRandomBase64(),
    itemPublicKey: fixture.item.publicKey,
    recipientPublicKey: createRandomBase64(),
  };
  await getBody(fixture.sharee.post('/account-key', { publicKey: envelope.recipientPublicKey }));
  await getBody(fixture.owner.put(`${fixture.sharePath}/envelope`, envelope));
  return { ...fixture, envelope };
}

describe('POST /account-key', () => {
  it('stores one of several concurrent first keys', async () => {
    const user = await createUser(server);

    const responses = await runConcurrently(4, () =>
      user.post('/account-key', { publicKey: createRandomBase64() }),
    );

    expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 3]);
  });

  it("asks the owner for an envelope when a sharee's key appears", async () => {
    const { owner, sharee } = await createSharedItem(server);
    const socket = await connectSocket(owner);
    const publicKey = createRandomBase64();

    await sharee.post('/account-key', { publicKey });

    await expect.poll(socket.listChangedResources).toContain('itemShares');
    expect((await owner.get('/item-shares')).body.shares).toMatchObject([
      { recipientPublicKey: publicKey, hasKeyEnvelope: false },
    ]);
  });
});

describe('POST /account-key/reset', () => {
  it("replaces each item's key together with its old reports", async () => {
    const { owner, item } = await createOwnerAndItem(server);
    await postNetworkReport(server, item);
    const keyReset = buildKeyReset(item);

    await owner.post('/account-key/reset', keyReset);

    expect(await findItem(owner, item)).toMatchObject({ ...keyReset.items[0], reports: [] });
  });

  it("notifies the user's other devices", async () => {
    const { owner } = await createOwnerAndTarget(server);

    await owner.post('/account-key/reset', buildKeyReset());

    expect(server.listPushTitles(owner.id).at(-1)).toBe('Your items have new keys');
  });

  it('is silent for an account with one device and no item', async () => {
    const user = await createUser(server);

    await getBody(user.post('/account-key/reset', buildKeyReset()));

    expect(server.listPushes(user.id)).toEqual([]);
  });

  it('refuses a request that omits an item with 409', async () => {
    const { owner } = await createOwnerAndItem(server);

    expect((await owner.post('/account-key/reset', buildKeyReset())).status).toBe(409);
  });

  it.each(['owner', 'sharee'] as const)("by the %s clears the sharee's envelope", async (role) => {
    const fixture = await createUnlockedShare();

    await getBody(fixture[role].post('/account-key/reset', buildKeyReset(fixture.item)));

    expect(await findItem(fixture.sharee, fixture.item)).toMatchObject({ keyEnvelope: null });
  });

  it.each(['owner', 'sharee'] as const)(
    'by the %s invalidates an envelope in flight',
    async (role) => {
      const fixture = await createUnlockedShare();
      await fixture[role].post('/account-key/reset', buildKeyReset(fixture.item));

      const response = await fixture.owner.put(`${fixture.sharePath}/envelope`, fixture.envelope);

      expect(response.status).toBe(409);
    },
  );

  it("by a sharee leaves the item's key unchanged", async () => {
    const { owner, item, sharee } = await createSharedItem(server);

    await sharee.post('/account-key/reset', buildKeyReset(item));

    expect(await findItem(owner, item)).toMatchObject({ publicKey: item.publicKey });
  });
});

describe('key requests', () => {
  async function createKeyRequest() {
    const { owner, target } = await createOwnerAndTarget(server);
    const request = await getBody(
      target.post('/key-requests', { publicKey: createRandomBase64() }),
    );
    return { owner, target, approvalPath: `/key-requests/${request.id}/approve` };
  }

  it('notifies the user', async () => {
    const { owner } = await createKeyRequest();

    expect(server.listPushes(owner.id).at(-1)?.link).toEqual({ type: 'keyRequests' });
  });

  it('passes the envelope of an approval to the requesting device', async () => {
    const { owner, target, approvalPath } = await createKeyRequest();
    const keyEnvelope = createRandomBase64();

    await owner.post(approvalPath, { keyEnvelope });

    expect((await target.get('/key-requests')).body.keyRequests).toMatchObject([{ keyEnvelope }]);
  });

  it('refuses an approval by the requesting device with 403', async () => {
    const { target, approvalPath } = await createKeyRequest();

    expect((await target.post(approvalPath, { keyEnvelope: createRandomBase64() })).status).toBe(
      403,
    );
  });

  it('refuses the approval of a replaced request with 404', async () => {
    const { owner, target, approvalPath } = await createKeyRequest();
    await target.post('/key-requests', { publicKey: createRandomBase64() });

    expect((await owner.post(approvalPath, { keyEnvelope: createRandomBase64() })).status).toBe(
      404,
    );
  });
});
