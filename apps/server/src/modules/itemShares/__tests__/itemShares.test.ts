import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  countStatus,
  createEmail,
  createOwnerAndItem,
  createSharedItem,
  createUser,
  listItems,
  postNetworkReport,
  runConcurrently,
  sendCommand,
  setUpTestServer,
  shareItem,
} from '../../../../test';

const server = setUpTestServer();

it('rejects a sixth share with the limit message', async () => {
  const { owner, item } = await createOwnerAndItem(server);
  await runConcurrently(5, () => shareItem(owner, item, createEmail()));

  const response = await owner.post(`/items/${item.id}/shares`, { email: createEmail() });

  expect(response).toMatchObject({
    status: 409,
    body: { message: 'Items can be shared with up to 5 people.' },
  });
});

it('leaves exactly five shares after twenty concurrent requests', async () => {
  const { owner, item } = await createOwnerAndItem(server);
  const path = `/items/${item.id}/shares`;

  const responses = await runConcurrently(20, () => owner.post(path, { email: createEmail() }));

  expect(countStatus(responses, 409)).toBe(15);
  expect((await owner.get(path)).body.shares).toHaveLength(5);
});

it('notifies the sharee once for a repeated share', async () => {
  const { owner, item, sharee } = await createSharedItem(server);

  await shareItem(owner, item, sharee.email.toUpperCase());

  expect(server.listPushTitles(sharee.id)).toEqual(['New shared item']);
});

it('gives a waiting share to the address when it signs up', async () => {
  const { owner, item } = await createOwnerAndItem(server);
  const share = await shareItem(owner, item, createEmail());

  const sharee = await createUser(server, { email: share.email });

  expect(await listItems(sharee)).toMatchObject([
    { id: item.id, shareId: share.id, keyEnvelope: null },
  ]);
});

it('lets a sharee leave', async () => {
  const { sharee, sharePath } = await createSharedItem(server);

  await sharee.delete(sharePath);

  expect(await listItems(sharee)).toEqual([]);
});

describe('a removed sharee', () => {
  it('no longer lists the item', async () => {
    const { owner, sharee, sharePath } = await createSharedItem(server);

    await owner.delete(sharePath);

    expect(await listItems(sharee)).toEqual([]);
  });

  it('cannot read their own earlier command', async () => {
    const { owner, item, sharee, sharePath } = await createSharedItem(server);
    const command = await sendCommand(sharee, item.id, 'sound');

    await owner.delete(sharePath);

    expect((await sharee.get(`/commands/${command.id}`)).status).toBe(404);
  });

  it('gets no report on an open socket', async () => {
    const { owner, item, sharee, sharePath } = await createSharedItem(server);
    const socket = await connectSocket(sharee);

    await owner.delete(sharePath);
    await postNetworkReport(server, item);

    expect(await socket.flushEvents(server)).toEqual([
      { type: 'resourcesChanged', resources: ['items'] },
    ]);
  });
});
