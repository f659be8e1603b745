import { MAX_SAVED_LOCATIONS } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  addDevice,
  addFamilyMember,
  CIRCLE,
  connectSocket,
  countStatus,
  createGeofence,
  createGuest,
  createItem,
  createRandomBase64,
  createUser,
  getBody,
  inviteToFamily,
  listPeople,
  listTablesContaining,
  offerLocation,
  postNetworkReport,
  postReport,
  runConcurrently,
  sendCommand,
  setUpTestServer,
  shareItem,
} from '../../../../test';

const PLACE = { ...CIRCLE, name: 'Work' };
const RELATIVE_LAT = 12.345678;

const server = setUpTestServer();

/** Returns a user who appears in every table, in each role that a table has. */
async function createActiveUser() {
  const [relative, stranger] = await Promise.all([createUser(server), createUser(server)]);
  const user = await addFamilyMember(relative);

  for (const [first, second] of [
    [user, relative],
    [relative, user],
  ] as const) {
    const item = await createItem(first);
    await shareItem(first, item, second.email);
    await postNetworkReport(server, item);
    await createGeofence(first, second);
  }
  await postReport(user);
  await postReport(relative, { lat: RELATIVE_LAT });
  await sendCommand(user, relative.deviceId, 'lost', {
    lostMode: { enabled: true, contact: user.email },
  });
  await sendCommand(relative, user.deviceId, 'sound');
  await getBody(user.post('/saved-locations', PLACE));
  await getBody((await addDevice(user)).post('/key-requests', { publicKey: createRandomBase64() }));
  await createGuest(user);
  await server.context.pushSender.send(relative.id, 'Title', 'Body', {
    type: 'person',
    id: user.id,
  });

  await getBody(user.post('/blocks', { email: stranger.email }));
  await getBody(stranger.post('/blocks', { email: user.email }));
  await offerLocation(stranger, user.email);
  await inviteToFamily(stranger, user.email);
  return { user, relative };
}

describe('PATCH /me', () => {
  it('completes the profile when a name is set', async () => {
    const { body } = await (await createUser(server)).patch('/me', { displayName: '  Ada ' });

    expect(body).toMatchObject({ displayName: 'Ada', isProfileComplete: true });
  });

  it('clears only the fields that are set to null', async () => {
    const user = await createUser(server);
    await user.patch('/me', { homePlace: CIRCLE, contactPhone: '+1 415 555 0142' });

    const { body } = await user.patch('/me', { contactPhone: null });

    expect(body).toMatchObject({ homePlace: CIRCLE, contactPhone: null });
  });
});

describe('saved locations', () => {
  it('lists a replaced location', async () => {
    const user = await createUser(server);
    const { id } = await getBody(user.post('/saved-locations', PLACE));

    await user.put(`/saved-locations/${id}`, { ...PLACE, name: 'Studio' });

    expect((await user.get('/saved-locations')).body.savedLocations).toEqual([
      { ...PLACE, id, name: 'Studio' },
    ]);
  });

  it('refuses one more than the limit with 409', async () => {
    const user = await createUser(server);

    const responses = await runConcurrently(MAX_SAVED_LOCATIONS + 1, () =>
      user.post('/saved-locations', PLACE),
    );

    expect(countStatus(responses, 409)).toBe(1);
  });
});

describe('GET /me/export', () => {
  it('has data in every section for an active user', async () => {
    const { user } = await createActiveUser();

    const data = await getBody(user.get('/me/export'));

    expect(data).toMatchObject({ user: { email: user.email }, deviceReports: [{ lat: 10 }] });
    expect(Object.keys(data).filter((section) => data[section].length === 0)).toEqual([]);
  });

  it("holds no other user's location", async () => {
    const { user } = await createActiveUser();

    expect(JSON.stringify(await getBody(user.get('/me/export')))).not.toContain(
      String(RELATIVE_LAT),
    );
  });

  it('does not reveal the account behind an invited address', async () => {
    const [user, invitee] = await Promise.all([createUser(server), createUser(server)]);
    await offerLocation(user, invitee.email);
    await inviteToFamily(user, invitee.email);

    expect(JSON.stringify(await getBody(user.get('/me/export')))).not.toContain(invitee.id);
  });
});

describe('DELETE /me', () => {
  it.each(['id', 'email'] as const)("leaves the user's %s in no table", async (field) => {
    const { user } = await createActiveUser();

    await getBody(user.delete('/me'));

    expect(await listTablesContaining(server, user[field])).toEqual([]);
  });

  it('revokes every session', async () => {
    const user = await createUser(server);
    const sessions = [user, await addDevice(user), await createGuest(user)];

    await user.delete('/me');

    expect(
      countStatus(await Promise.all(sessions.map((session) => session.get('/devices'))), 401),
    ).toBe(3);
  });

  it("removes the user from other people's open apps", async () => {
    const { user, relative } = await createActiveUser();
    const socket = await connectSocket(relative);

    await user.delete('/me');

    await expect
      .poll(socket.listChangedResources)
      .toEqual(expect.arrayContaining(['people', 'devices', 'items', 'family']));
    expect(await listPeople(relative)).toEqual([]);
  });
});
