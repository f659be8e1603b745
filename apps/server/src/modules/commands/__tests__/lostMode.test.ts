import { DAY_MS, MINUTE_MS } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  addDevice,
  addFamilyMember,
  buildCommand,
  completeCommand,
  connectSocket,
  createOwnerAndTarget,
  createUser,
  endLostMode,
  fetchCommands,
  findDevice,
  LOST_MODE,
  postReport,
  sendCommand,
  setUpTestServer,
} from '../../../../test';

const server = setUpTestServer();

describe('set by the owner', () => {
  async function createLostDevice() {
    const owner = await createUser(server);
    const target = await addDevice(owner, { installationId: 'tablet' });
    return { owner, target, command: await sendCommand(owner, target.deviceId, 'lost') };
  }

  it('delivers the message to the device', async () => {
    const { target } = await createLostDevice();

    expect(await fetchCommands(target)).toMatchObject([{ type: 'lost', lostMode: LOST_MODE }]);
  });

  it('tells the owner what the device has locked', async () => {
    const { owner, target, command } = await createLostDevice();

    await completeCommand(target, command);

    expect(server.listPushTitles(owner.id)).toContain('Nearhand is locked on Tablet');
  });

  it('hides the time of the latest notification from the device', async () => {
    const { target } = await createLostDevice();

    expect((await target.post('/commands/fetch')).body.latestNotificationAt).toBeNull();
  });

  it('stops locations on a socket that was already open', async () => {
    const { owner, target } = await createOwnerAndTarget(server);
    const socket = await connectSocket(target);

    await sendCommand(owner, target.deviceId, 'lost');
    await postReport(owner);
    await sendCommand(owner, target.deviceId, 'sound');

    await expect
      .poll(() => socket.events)
      .toEqual([{ type: 'commandQueued' }, { type: 'commandQueued' }]);
  });

  it('stays on when the device acknowledges a failure', async () => {
    const { target, command } = await createLostDevice();

    await completeCommand(target, command, 'failed');

    expect((await target.get('/devices')).status).toBe(403);
  });

  it("restores the device's session when it ends", async () => {
    const { owner, target } = await createLostDevice();

    await endLostMode(owner, target.deviceId);

    expect(await findDevice(target)).toMatchObject({ lostMode: null });
  });

  it('can be ended by a new sign-in on the device', async () => {
    const { owner, target } = await createLostDevice();
    const newSession = await addDevice(owner, { installationId: 'tablet' });

    await endLostMode(newSession, target.deviceId);

    expect(await findDevice(newSession)).toMatchObject({ lostMode: null });
  });

  it('keeps the earlier session restricted after a new sign-in', async () => {
    const { owner, target } = await createLostDevice();

    await addDevice(owner, { installationId: 'tablet' });

    expect((await target.get('/devices')).status).toBe(403);
  });

  it('revokes the earlier session when it ends after a new sign-in', async () => {
    const { owner, target } = await createLostDevice();

    await endLostMode(await addDevice(owner, { installationId: 'tablet' }), target.deviceId);

    expect((await target.get('/devices')).status).toBe(401);
  });

  it("moves the owner's shared location to their other phone", async () => {
    const lostPhone = await createUser(server);
    const newPhone = await addDevice(lostPhone, { kind: 'phone' });

    await sendCommand(newPhone, lostPhone.deviceId, 'lost');

    expect((await newPhone.get('/me')).body.locationDeviceId).toBe(newPhone.deviceId);
  });

  it('is not undone by an older command that arrives later', async () => {
    const { owner, target } = await createLostDevice();

    const olderCommand = await sendCommand(owner, target.deviceId, 'lost', {
      lostMode: { enabled: false },
      delayMs: MINUTE_MS,
    });

    expect(olderCommand).toMatchObject({ state: 'failed', reason: 'superseded' });
    expect(await findDevice(owner, target.deviceId)).toMatchObject({ lostMode: LOST_MODE });
  });

  it('is not turned on again by a repeat of its command', async () => {
    const { owner, target, command } = await createLostDevice();
    await endLostMode(owner, target.deviceId);

    await sendCommand(owner, target.deviceId, 'lost', { id: command.id });

    expect(await findDevice(target)).toMatchObject({ lostMode: null });
  });

  it('is not redelivered after a newer command is acknowledged', async () => {
    const { owner, target } = await createLostDevice();

    await completeCommand(target, await endLostMode(owner, target.deviceId));

    expect(await fetchCommands(target)).toEqual([]);
  });

  it('is issued again to a device that comes online on day 8', async () => {
    const { target } = await createLostDevice();

    server.clock.advanceTime(8 * DAY_MS);

    expect(await fetchCommands(target)).toMatchObject([{ lostMode: LOST_MODE }]);
  });

  it('unlocks a device that comes online 8 days after it ended', async () => {
    const { owner, target, command } = await createLostDevice();
    await completeCommand(target, command);
    await endLostMode(owner, target.deviceId);

    server.clock.advanceTime(8 * DAY_MS);

    expect(await fetchCommands(target)).toMatchObject([{ lostMode: { enabled: false } }]);
  });

  it.each([true, false])("refuses a family member's enabled: %s with 403", async (enabled) => {
    const { owner, target } = await createLostDevice();
    const member = await addFamilyMember(owner);

    const response = await member.post(
      '/commands',
      buildCommand(target.deviceId, 'lost', { lostMode: { enabled } }),
    );

    expect(response.status).toBe(403);
  });
});

describe('set by a family member', () => {
  async function createLostDevice() {
    const owner = await createUser(server);
    await sendCommand(await addFamilyMember(owner), owner.deviceId, 'lost');
    return owner;
  }

  it('notifies the owner', async () => {
    const owner = await createLostDevice();

    expect(server.listPushTitles(owner.id)).toContain('Lost mode is on');
  });

  it("is replaced by the owner's, although that was requested earlier", async () => {
    const lostPhone = await createLostDevice();

    await sendCommand(await addDevice(lostPhone), lostPhone.deviceId, 'lost', {
      delayMs: MINUTE_MS,
    });

    expect((await lostPhone.get('/people')).status).toBe(403);
  });

  it("does not restrict the device's session", async () => {
    const owner = await createLostDevice();

    expect(await findDevice(owner)).toMatchObject({ lostMode: { isSetByOwner: false } });
  });
});
