import { MINUTE_MS } from '@nearhand/core';

import { getTimestamp } from '../src/clock';
import { sendCommand } from './devices';
import { getBody } from './httpClient';
import { createItem, shareItem } from './items';
import { addFamilyMember, offerLocation, setSharing, shareLocation } from './people';
import type { TestServer } from './testServer';
import { addDevice, createGuest, createUser, type TestUser } from './users';

export const ROLES = [
  'owner',
  'family',
  'sharee',
  'friend',
  'pending',
  'stopped',
  'expired',
  'paused',
  'stranger',
  'guest',
  'lostDevice',
  'signedOut',
] as const;
export type Role = (typeof ROLES)[number];

async function createOwnerSession(owner: TestUser, role: 'owner' | 'lostDevice' | 'signedOut') {
  const session = await addDevice(owner);
  if (role === 'lostDevice') {
    await sendCommand(owner, session.deviceId, 'lost');
  }
  if (role === 'signedOut') {
    await getBody(session.post('/auth/sign-out'));
  }
  return session;
}

async function createFriend(server: TestServer, owner: TestUser, role: Role) {
  const friend = await createUser(server);
  const until = role === 'expired' ? getTimestamp(server.clock, MINUTE_MS) : undefined;
  await shareLocation(owner, friend, until);

  if (role === 'expired') {
    server.clock.advanceTime(MINUTE_MS);
  }
  if (role === 'stopped') {
    await getBody(owner.delete(`/people/${friend.id}`));
  }
  if (role === 'paused') {
    await setSharing(owner, false);
  }
  return friend;
}

function createActor(server: TestServer, owner: TestUser, role: Role) {
  switch (role) {
    case 'owner':
    case 'lostDevice':
    case 'signedOut':
      return createOwnerSession(owner, role);
    case 'guest':
      return createGuest(owner);
    case 'family':
      return addFamilyMember(owner);
    case 'friend':
    case 'stopped':
    case 'expired':
    case 'paused':
      return createFriend(server, owner, role);
    case 'sharee':
    case 'pending':
    case 'stranger':
      return createUser(server);
  }
}

/** Returns a new owner with a phone and an item, and a session that has `role` toward them. */
export async function createRoleFixture(server: TestServer, role: Role) {
  const owner = await createUser(server);
  const item = await createItem(owner);
  const actor = await createActor(server, owner, role);

  if (role === 'sharee') {
    await shareItem(owner, item, actor.email);
  }
  if (role === 'pending') {
    await offerLocation(owner, actor.email);
  }
  return { owner, item, actor };
}
