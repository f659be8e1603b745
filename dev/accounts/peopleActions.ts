import { routes } from '@nearhand/core';

import type { DeviceSession } from './deviceSession';

export async function shareLocation(
  sender: DeviceSession,
  recipient: DeviceSession,
): Promise<void> {
  const { id } = await sender.api.request(routes.createLocationShare, {
    body: { email: recipient.email },
  });
  await recipient.api.request(routes.acceptLocationShare, { params: { id } });
}

/** Shares locations in both directions. */
export async function addFriend(user: DeviceSession, friend: DeviceSession): Promise<void> {
  await shareLocation(user, friend);
  await shareLocation(friend, user);
}

export async function addFamilyMember(
  organiser: DeviceSession,
  member: DeviceSession,
): Promise<void> {
  const { id } = await organiser.api.request(routes.createFamilyInvitation, {
    body: { email: member.email },
  });
  await member.api.request(routes.acceptFamilyInvitation, { params: { id } });
}
