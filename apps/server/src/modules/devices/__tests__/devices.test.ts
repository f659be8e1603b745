import { HOUR_MS } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  addDevice,
  buildCommand,
  buildReport,
  connectSocket,
  createOwnerAndTarget,
  createUser,
  findDevice,
  getBody,
  listDevices,
  listTablesContaining,
  postReport,
  runConcurrently,
  sendCommand,
  setUpTestServer,
} from '../../../../test';

const EARBUDS = { name: 'Earbuds', peripheralId: 'AA:BB:CC:DD:EE:FF', canPlaySound: true };

const server = setUpTestServer();

describe('PATCH /devices/:id', () => {
  it.each(['🔑🎒', '👨‍👩‍👧‍👦'.repeat(40), "'); drop table devices; --"])(
    'accepts the name %s',
    async (name) => {
      const user = await createUser(server);

      await user.patch(`/devices/${user.deviceId}`, { name });

      expect(await findDevice(user)).toMatchObject({ name });
    },
  );

  it.each(['   ', 'x'.repeat(41), 'a\0b'])('rejects the name %j', async (name) => {
    const user = await createUser(server);

    const response = await user.patch(`/devices/${user.deviceId}`, { name });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/^name:/) },
    });
  });
});

describe('DELETE /devices/:id', () => {
  it("revokes the device's session", async () => {
    const { owner, target } = await createOwnerAndTarget(server);

    await owner.delete(`/devices/${target.deviceId}`);

    expect((await target.get('/me')).status).toBe(401);
  });

  it("closes the device's socket", async () => {
    const { owner, target } = await createOwnerAndTarget(server);
    const socket = await connectSocket(target);

    await owner.delete(`/devices/${target.deviceId}`);

    await expect.poll(socket.isConnected).toBe(false);
  });

  it('leaves no report of a device that is still reporting', async () => {
    const { owner, target } = await createOwnerAndTarget(server);
    await postReport(target);

    await Promise.all([
      owner.delete(`/devices/${target.deviceId}`),
      runConcurrently(30, () => target.post('/reports', { reports: [buildReport(server)] })),
    ]);

    expect(await listTablesContaining(server, target.deviceId)).not.toContain('device_reports');
  });

  it('moves location sharing to the remaining phone', async () => {
    const oldPhone = await createUser(server);
    const newPhone = await addDevice(oldPhone, { kind: 'phone' });

    await newPhone.delete(`/devices/${oldPhone.deviceId}`);

    expect((await newPhone.get('/me')).body.locationDeviceId).toBe(newPhone.deviceId);
  });
});

describe('PUT /session/capabilities', () => {
  it("replaces the capabilities of the caller's device", async () => {
    const user = await createUser(server);
    const capabilities = {
      platform: 'android',
      canPlaySound: true,
      lock: 'screen',
      erase: 'factoryReset',
    };

    await user.put('/session/capabilities', capabilities);

    expect(await findDevice(user)).toMatchObject({ capabilities });
  });
});

describe('earbuds', () => {
  async function createEarbuds() {
    const user = await createUser(server);
    return { user, earbuds: await getBody(user.post('/devices', EARBUDS)) };
  }

  it('are added once for one peripheralId', async () => {
    const { user } = await createEarbuds();

    await user.post('/devices', EARBUDS);

    expect(await listDevices(user)).toHaveLength(2);
  });

  it('get the location that the phone reports for them', async () => {
    const { user, earbuds } = await createEarbuds();

    await user.post(`/devices/${earbuds.id}/reports`, {
      reports: [buildReport(server, { lat: 11 })],
    });

    expect(await findDevice(user, earbuds.id)).toMatchObject({ location: { lat: 11 } });
  });

  it('were last seen at the time of the contact, not of the upload', async () => {
    const { user, earbuds } = await createEarbuds();
    const report = buildReport(server);
    server.clock.advanceTime(HOUR_MS);

    await user.post(`/devices/${earbuds.id}/reports`, { reports: [report] });

    expect(await findDevice(user, earbuds.id)).toMatchObject({
      online: false,
      lastSeenAt: report.observedAt,
    });
  });

  it('are the only devices that another device can report for', async () => {
    const { owner, target } = await createOwnerAndTarget(server);

    const response = await owner.post(`/devices/${target.deviceId}/reports`, { reports: [] });

    expect(response.status).toBe(403);
  });

  it.each(['lost', 'erase'])('refuse a %s command with 409', async (type) => {
    const { user, earbuds } = await createEarbuds();

    const response = await user.post('/commands', buildCommand(earbuds.id, type));

    expect(response).toMatchObject({ status: 409, body: { code: 'unsupported' } });
  });

  it('let the sender acknowledge their sound', async () => {
    const { user, earbuds } = await createEarbuds();
    const command = await sendCommand(user, earbuds.id, 'sound');

    const response = await user.post(`/commands/${command.id}/ack`, { state: 'done' });

    expect(response.body.state).toBe('done');
  });
});
