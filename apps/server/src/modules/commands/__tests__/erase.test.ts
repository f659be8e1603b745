import { DAY_MS } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  addDevice,
  buildCommand,
  completeCommand,
  createUser,
  fetchCommands,
  findDevice,
  sendCommand,
  setUpTestServer,
} from '../../../../test';

const server = setUpTestServer();

async function createQueuedErase(erase: 'appData' | 'factoryReset' = 'appData') {
  const owner = await createUser(server);
  const target = await addDevice(owner, {
    installationId: 'tablet',
    capabilities: { platform: 'android', canPlaySound: true, lock: 'app', erase },
  });
  return { owner, target, command: await sendCommand(owner, target.deviceId, 'erase') };
}

it('stays pending while the device is offline', async () => {
  const { owner, target, command } = await createQueuedErase();

  expect(command.state).toBe('queued');
  expect(await findDevice(owner, target.deviceId)).toMatchObject({ eraseState: 'pending' });
});

it.each([
  ['done', 'done'],
  ['failed', 'none'],
])('a %s erase sets eraseState to %s', async (result, eraseState) => {
  const { owner, target, command } = await createQueuedErase();

  await completeCommand(target, command, result);

  expect(await findDevice(owner, target.deviceId)).toMatchObject({ eraseState });
});

it("revokes the device's sessions when it is done", async () => {
  const { target, command } = await createQueuedErase();

  await completeCommand(target, command);

  expect((await target.post('/commands/fetch')).status).toBe(401);
});

it.each([
  ['factoryReset', 'done', 'Tablet was erased'],
  ['appData', 'done', 'Nearhand was erased from Tablet'],
  ['appData', 'failed', "Tablet couldn't be erased"],
] as const)('tells the owner of a %s erase that is %s', async (capability, result, title) => {
  const { owner, target, command } = await createQueuedErase(capability);

  await completeCommand(target, command, result);

  expect(server.listPushTitles(owner.id).at(-1)).toBe(title);
});

it('refuses a second pending erase with 409', async () => {
  const { owner, target } = await createQueuedErase();

  expect((await owner.post('/commands', buildCommand(target.deviceId, 'erase'))).status).toBe(409);
});

it('refuses to remove the device with 409', async () => {
  const { owner, target } = await createQueuedErase();

  expect((await owner.delete(`/devices/${target.deviceId}`)).status).toBe(409);
});

it.each([0, 8])('can be cancelled after %i days without delivery', async (dayCount) => {
  const { owner, target, command } = await createQueuedErase();
  server.clock.advanceTime(dayCount * DAY_MS);

  const { body } = await owner.delete(`/commands/${command.id}`);

  expect(body).toMatchObject({ state: 'failed', reason: 'cancelled' });
  expect(await findDevice(target)).toMatchObject({ eraseState: 'none' });
  expect(await fetchCommands(target)).toEqual([]);
});

it('cannot be cancelled by whoever holds the device', async () => {
  const { target, command } = await createQueuedErase();

  expect((await target.delete(`/commands/${command.id}`)).status).toBe(403);
});

it('leaves a lost device restricted when it is cancelled', async () => {
  const { owner, target, command } = await createQueuedErase();
  await sendCommand(owner, target.deviceId, 'lost');

  await owner.delete(`/commands/${command.id}`);

  expect((await target.get('/devices')).status).toBe(403);
});

it('allows removal 7 days after a delivery that was never acknowledged', async () => {
  const { owner, target } = await createQueuedErase();
  await fetchCommands(target);
  server.clock.advanceTime(7 * DAY_MS);

  expect((await owner.delete(`/devices/${target.deviceId}`)).status).toBe(200);
});

it('cannot be cancelled after delivery', async () => {
  const { owner, target, command } = await createQueuedErase();
  await fetchCommands(target);

  expect((await owner.delete(`/commands/${command.id}`)).status).toBe(409);
});

it('is either cancelled or delivered when the two race', async () => {
  for (let round = 0; round < 20; round++) {
    const { owner, target, command } = await createQueuedErase();

    const [commands, cancellation] = await Promise.all([
      fetchCommands(target),
      owner.delete(`/commands/${command.id}`),
    ]);

    expect(cancellation.status).toBe(commands.length === 0 ? 200 : 409);
  }
});

it('is issued again to a device that comes online on day 8', async () => {
  const { target } = await createQueuedErase();

  server.clock.advanceTime(8 * DAY_MS);

  expect(await fetchCommands(target)).toMatchObject([{ type: 'erase', state: 'delivered' }]);
});

it('lets the erased installation start over by signing in', async () => {
  const { owner, target, command } = await createQueuedErase();
  await sendCommand(owner, target.deviceId, 'lost');
  await completeCommand(target, command);

  const newSession = await addDevice(owner, { installationId: 'tablet' });

  expect(await findDevice(newSession)).toMatchObject({ eraseState: 'none', lostMode: null });
  expect(await fetchCommands(newSession)).toEqual([]);
});
