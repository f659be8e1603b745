import { getBeaconId } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  buildItem,
  createItem,
  createUser,
  findItem,
  listItems,
  LOST_MODE,
  sendCommand,
  setUpTestServer,
} from '../../../../test';

const server = setUpTestServer();

it('lists an added item', async () => {
  const owner = await createUser(server);

  await createItem(owner, { serial: 'TAG-001', name: 'Keys' });

  expect(await listItems(owner)).toMatchObject([
    { name: 'Keys', serial: 'TAG-001', beaconId: getBeaconId('TAG-001'), reports: [] },
  ]);
});

it.each([
  ['in lower case', (serial: string) => ` ${serial.toLowerCase()} `],
  ['as its beaconId', getBeaconId],
])("refuses another owner's serial %s with 409", async (_description, respellSerial) => {
  const item = await createItem(await createUser(server));
  const stranger = await createUser(server);

  const response = await stranger.post('/items', buildItem({ serial: respellSerial(item.serial) }));

  expect(response).toMatchObject({ status: 409, body: { code: 'serial_in_use' } });
});

it('frees the serial of a removed item', async () => {
  const [owner, nextOwner] = await Promise.all([createUser(server), createUser(server)]);
  const { id, serial } = await createItem(owner);

  await owner.delete(`/items/${id}`);

  expect((await nextOwner.post('/items', buildItem({ serial }))).status).toBe(200);
});

it('keeps the emoji when only the name changes', async () => {
  const owner = await createUser(server);
  const item = await createItem(owner, { emoji: '🎒' });

  await owner.patch(`/items/${item.id}`, { name: 'Backpack' });

  expect(await findItem(owner, item)).toMatchObject({ name: 'Backpack', emoji: '🎒' });
});

it('completes a lost-mode command at once', async () => {
  const owner = await createUser(server);
  const item = await createItem(owner);

  const command = await sendCommand(owner, item.id, 'lost');

  expect(command.state).toBe('done');
  expect(await findItem(owner, item)).toMatchObject({ lostMode: LOST_MODE });
});
