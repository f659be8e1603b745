import { GUEST_SESSION_TTL_MS } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  addDevice,
  CIRCLE,
  connectSocket,
  createAnonymousClient,
  createGuest,
  createOwnerAndTarget,
  createUser,
  fetchCommands,
  findDevice,
  listDevices,
  listTablesContaining,
  requestCode,
  sendCommand,
  setUpTestServer,
} from '../../../../test';

const server = setUpTestServer();

describe('sign-in', () => {
  it('names a new user after the address until they choose a name', async () => {
    const user = await createUser(server, { email: 'ada.lovelace@example.com' });

    expect((await user.get('/me')).body).toMatchObject({
      displayName: 'ada.lovelace',
      isProfileComplete: false,
    });
  });

  it('registers one device for three sign-ins on one phone', async () => {
    const user = await createUser(server, { installationId: 'phone-a' });
    await addDevice(user, { installationId: 'phone-a' });
    await addDevice(user, { installationId: 'phone-a' });

    expect(await listDevices(user)).toHaveLength(1);
  });

  it('keeps the chosen name of a device that signs in again', async () => {
    const user = await createUser(server, { installationId: 'phone-a' });
    await user.patch(`/devices/${user.deviceId}`, { name: 'Work phone' });

    await addDevice(user, { installationId: 'phone-a' });

    expect(await findDevice(user)).toMatchObject({ name: 'Work phone' });
  });

  it('registers separate devices for two accounts on one phone', async () => {
    const firstUser = await createUser(server, { installationId: 'shared-phone' });
    const secondUser = await createUser(server, { installationId: 'shared-phone' });

    expect(secondUser.deviceId).not.toBe(firstUser.deviceId);
  });

  it("never delivers a phone's queued erase to a phone restored from its backup", async () => {
    const originalPhone = await createUser(server, { name: "Ada's phone" });
    await sendCommand(originalPhone, originalPhone.deviceId, 'erase');

    const restoredPhone = await addDevice(originalPhone, { kind: 'phone', name: "Ada's phone" });

    expect(await fetchCommands(restoredPhone)).toEqual([]);
  });

  it('stores only a hash of the token', async () => {
    const user = await createUser(server);

    expect(await listTablesContaining(server, user.token)).toEqual([]);
  });

  it('sends no notification for the first device', async () => {
    const user = await createUser(server);

    expect(server.listPushes(user.id)).toEqual([]);
  });

  it.each([
    ['device', addDevice],
    ['guest', createGuest],
  ])('notifies the other devices of a %s sign-in', async (_kind, signIn) => {
    const user = await createUser(server);

    await signIn(user);

    expect(server.listPushTitles(user.id)).toEqual(['New sign-in']);
  });
});

describe('sign-out', () => {
  it('revokes every session of the device', async () => {
    const firstSession = await createUser(server, { installationId: 'phone-a' });
    const secondSession = await addDevice(firstSession, { installationId: 'phone-a' });

    await secondSession.post('/auth/sign-out');

    expect((await firstSession.get('/me')).status).toBe(401);
  });

  it('leaves the device in the list as signed out', async () => {
    const { owner, target } = await createOwnerAndTarget(server);

    await target.post('/auth/sign-out');

    expect(await findDevice(owner, target.deviceId)).toMatchObject({ isSignedIn: false });
  });

  it("closes the device's socket", async () => {
    const user = await createUser(server);
    const socket = await connectSocket(user);

    await user.post('/auth/sign-out');

    await expect.poll(socket.isConnected).toBe(false);
  });
});

describe('guest session', () => {
  it('registers no device', async () => {
    const guest = await createGuest(await createUser(server));

    expect(await listDevices(guest)).toHaveLength(1);
  });

  it('is not told the home place', async () => {
    const { email, patch } = await createUser(server);
    await patch('/me', { homePlace: CIRCLE });
    const code = await requestCode(server, email);

    const { body } = await createAnonymousClient(server).post('/auth/verify', { email, code });

    expect(body.user.homePlace).toBeNull();
  });

  it('ends after 15 minutes', async () => {
    const guest = await createGuest(await createUser(server));

    server.clock.advanceTime(GUEST_SESSION_TTL_MS);

    expect((await guest.get('/devices')).status).toBe(401);
  });

  it('loses its socket at expiry', async () => {
    const guest = await createGuest(await createUser(server));
    server.clock.advanceTime(GUEST_SESSION_TTL_MS - 100);

    const socket = await connectSocket(guest);

    await expect.poll(socket.isConnected).toBe(false);
  });

  it('leaves other sessions signed in when it signs out', async () => {
    const user = await createUser(server);
    const guest = await createGuest(user);

    await guest.post('/auth/sign-out');

    expect((await guest.get('/devices')).status).toBe(401);
    expect((await user.get('/devices')).status).toBe(200);
  });
});
