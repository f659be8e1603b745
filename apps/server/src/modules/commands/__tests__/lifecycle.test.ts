import { COMMAND_TTL_MS, getAgeMs, HOUR_MS } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  buildCommand,
  completeCommand,
  connectSocket,
  createOwnerAndTarget,
  createUser,
  fetchCommands,
  getBody,
  getCommand,
  runConcurrently,
  sendCommand,
  setUpTestServer,
} from '../../../../test';

const server = setUpTestServer();

async function createQueuedSound() {
  const { owner, target } = await createOwnerAndTarget(server);
  return { owner, target, command: await sendCommand(owner, target.deviceId, 'sound') };
}

it('tells the sender of each state of a command', async () => {
  const { owner, target } = await createOwnerAndTarget(server);
  const socket = await connectSocket(owner);

  await completeCommand(target, await sendCommand(owner, target.deviceId, 'sound'));

  await expect
    .poll(() => socket.listEvents('commandUpdated'))
    .toMatchObject(['queued', 'delivered', 'done'].map((state) => ({ command: { state } })));
});

it("signals the target's socket when a command is queued", async () => {
  const { owner, target } = await createOwnerAndTarget(server);
  const socket = await connectSocket(target);

  await sendCommand(owner, target.deviceId, 'sound');

  await expect.poll(() => socket.listEvents('commandQueued')).toHaveLength(1);
});

it('stores one command for concurrent repeats of an id', async () => {
  const { owner, target } = await createOwnerAndTarget(server);
  const command = buildCommand(target.deviceId, 'erase');

  await runConcurrently(5, () => getBody(owner.post('/commands', command)));

  expect(await fetchCommands(target)).toHaveLength(1);
});

it("refuses the id of another user's command with 409", async () => {
  const { command } = await createQueuedSound();
  const stranger = await createUser(server);

  const response = await stranger.post(
    '/commands',
    buildCommand(stranger.deviceId, 'sound', { id: command.id }),
  );

  expect(response.status).toBe(409);
});

it('delivers the oldest command first', async () => {
  const { owner, target, command } = await createQueuedSound();
  const laterCommand = await sendCommand(owner, target.deviceId, 'erase');

  expect(await fetchCommands(target)).toMatchObject([{ id: command.id }, { id: laterCommand.id }]);
});

it('redelivers a command that is not acknowledged', async () => {
  const { target, command } = await createQueuedSound();
  await fetchCommands(target);

  expect(await fetchCommands(target)).toMatchObject([{ id: command.id, state: 'delivered' }]);
});

it('does not redeliver an acknowledged command', async () => {
  const { target, command } = await createQueuedSound();
  await completeCommand(target, command);

  expect(await fetchCommands(target)).toEqual([]);
});

it('shows the sender the reason of a failure', async () => {
  const { owner, target, command } = await createQueuedSound();
  await fetchCommands(target);

  await target.post(`/commands/${command.id}/ack`, { state: 'failed', reason: 'muted' });

  expect(await getCommand(owner, command)).toMatchObject({ state: 'failed', reason: 'muted' });
});

it('keeps the first result of a command', async () => {
  const { target, command } = await createQueuedSound();
  await completeCommand(target, command, 'done');

  expect(await completeCommand(target, command, 'failed')).toMatchObject({ state: 'done' });
});

it('refuses an acknowledgement before delivery with 409', async () => {
  const { target, command } = await createQueuedSound();

  expect((await target.post(`/commands/${command.id}/ack`, { state: 'done' })).status).toBe(409);
});

it.each([
  [COMMAND_TTL_MS - 1, { state: 'queued' }],
  [COMMAND_TTL_MS, { state: 'failed', reason: 'expired' }],
])('after %i ms without delivery a command is %j', async (elapsedMs, expected) => {
  const { owner, command } = await createQueuedSound();

  server.clock.advanceTime(elapsedMs);

  expect(await getCommand(owner, command)).toMatchObject(expected);
});

it("reports a sound's age on the server's clock, outbox time included", async () => {
  const { owner, target } = await createOwnerAndTarget(server);
  await sendCommand(owner, target.deviceId, 'sound', { delayMs: HOUR_MS });
  server.clock.advanceTime(8 * HOUR_MS);

  const { commands, serverTime } = await getBody(target.post('/commands/fetch'));

  expect(getAgeMs(commands[0].createdAt, Date.parse(serverTime))).toBe(9 * HOUR_MS);
});

it('lists a pending erase behind any number of newer sounds', async () => {
  const { owner, target } = await createOwnerAndTarget(server);
  const erase = await sendCommand(owner, target.deviceId, 'erase');
  await runConcurrently(25, () => sendCommand(owner, target.deviceId, 'sound'));

  const { commands } = await getBody(owner.get(`/commands?targetId=${target.deviceId}`));

  expect(commands.at(-1)).toEqual(erase);
});
