import { MAX_NAME_LENGTH, type User, type UserChanges } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import { createNotFoundError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { restoreBlockedEmail } from '../blocks/blockRepository';
import { resetGeofences } from '../geofences/geofenceRepository';
import { claimInvitations } from '../invitations/invitationRepository';
import { requireDevice } from '../targets/targetService';
import { listRelatedUserIds } from './relatedUserRepository';
import { findUserByEmail, getUser, insertUser, updateUser, type UserRow } from './userRepository';

export async function findOrCreateUser(
  { db, clock }: TransactionContext,
  email: string,
): Promise<UserRow> {
  const existingUser = await findUserByEmail(db, email);
  if (existingUser) {
    return existingUser;
  }

  const displayName = email.slice(0, email.lastIndexOf('@')).slice(0, MAX_NAME_LENGTH);
  const user = await insertUser(db, { email, displayName, createdAt: getTimestamp(clock) });
  await claimInvitations(db, user);
  await restoreBlockedEmail(db, email);
  return user;
}

export function getProfile({ db }: AppContext, userId: string): Promise<User> {
  return getUser(db, userId);
}

/** Makes everyone whose app shows the user reload the lists in which the user can appear. */
export async function publishUserChange(context: AppContext, userId: string): Promise<void> {
  publishChanges(context, [userId], ['user', 'devices', 'items', 'family', 'geofences']);
  publishChanges(context, await listRelatedUserIds(context.db, userId), [
    'people',
    'locationShares',
    'geofences',
    'family',
    'devices',
    'items',
    'itemShares',
    'notifications',
  ]);
}

export async function updateProfile(
  context: TransactionContext,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  const { db } = context;
  if (changes.locationDeviceId !== undefined) {
    const device = await requireDevice(context, userId, changes.locationDeviceId, 'view');
    if (device.role !== 'owner') {
      throw createNotFoundError('device');
    }
  }

  const previousUser = await getUser(db, userId);
  if (Object.keys(changes).length === 0) {
    return previousUser;
  }

  const user = await updateUser(db, userId, {
    ...changes,
    ...(changes.displayName !== undefined && { isProfileComplete: true }),
  });
  if (
    user.isSharingLocation !== previousUser.isSharingLocation ||
    user.locationDeviceId !== previousUser.locationDeviceId
  ) {
    await resetGeofences(db, user);
  }

  await publishUserChange(context, userId);
  return user;
}
