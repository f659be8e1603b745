import { serverEventSchema, type ServerEvent } from '@nearhand/core';
import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  postDirectReport,
  postReport,
  sendCommand,
  setUpTestServer,
} from '../../test';
import { createRoleFixture, ROLES, type Role } from '../../test/roles';

const OWNER_LAT = 12.34567;

const LOCATION_READERS: Record<string, Role[]> = {
  '/devices': ['owner', 'family', 'guest'],
  '/watch/devices': ['owner', 'family'],
  '/people': ['family', 'friend'],
  '/watch/people': ['family', 'friend'],
  '/me/export': ['owner'],
};

const EVENT_RECIPIENTS: Record<ServerEvent['type'], Role[]> = {
  deviceSeen: ['owner', 'family', 'guest'],
  personMoved: ['family', 'friend'],
  itemReported: ['owner', 'sharee'],
  commandUpdated: ['owner', 'guest'],
  // Only the target device gets this one.
  commandQueued: [],
  notificationCreated: ['owner'],
  resourcesChanged: ['owner', 'family', 'guest'],
};

const server = setUpTestServer();

it('has a row for every socket event', () => {
  const eventTypes = serverEventSchema.options.map((schema) => schema.shape.type.value);

  expect(Object.keys(EVENT_RECIPIENTS).sort()).toEqual(eventTypes.sort());
});

describe.each(ROLES)('role %s', (role) => {
  it("reads the owner's location only where permitted", async () => {
    const { owner, actor } = await createRoleFixture(server, role);
    await postReport(owner, { lat: OWNER_LAT });

    for (const [path, readers] of Object.entries(LOCATION_READERS)) {
      const responseText = JSON.stringify((await actor.get(path)).body);

      expect.soft(responseText.includes(String(OWNER_LAT)), path).toBe(readers.includes(role));
    }
  });

  it.each(['/items', '/watch/items'])(
    "finds the owner's item in %s only if permitted",
    async (path) => {
      const { item, actor } = await createRoleFixture(server, role);

      const responseText = JSON.stringify((await actor.get(path)).body);

      expect(responseText.includes(item.id)).toBe(role === 'owner' || role === 'sharee');
    },
  );
});

it.each(ROLES.filter((role) => role !== 'signedOut'))(
  'role %s gets only the permitted socket events',
  async (role) => {
    const { owner, item, actor } = await createRoleFixture(server, role);
    const socket = await connectSocket(actor);
    const expectedTypes = Object.entries(EVENT_RECIPIENTS).flatMap(([type, recipients]) =>
      recipients.includes(role) ? type : [],
    );

    await postReport(owner);
    await postDirectReport(owner, item);
    await sendCommand(owner, owner.deviceId, 'sound');
    await server.context.pushSender.send(owner.id, 'Title', 'Body');
    await owner.patch(`/devices/${owner.deviceId}`, { name: 'Work phone' });

    const events = await socket.flushEvents(server);
    expect(events.map((event) => event.type)).toEqual(expectedTypes);
  },
);

it('role signedOut is refused a socket', async () => {
  const { actor } = await createRoleFixture(server, 'signedOut');

  await expect(connectSocket(actor)).rejects.toThrow("You're signed out.");
});

it("role guest gets no event about an item's command", async () => {
  const { owner, item, actor } = await createRoleFixture(server, 'guest');
  const socket = await connectSocket(actor);

  await sendCommand(owner, item.id, 'lost');

  expect(await socket.flushEvents(server)).toEqual([]);
});
