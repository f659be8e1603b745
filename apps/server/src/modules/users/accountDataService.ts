import { locationShareSchema } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import { publishChanges, publishSessionChange } from '../../realtime/eventBus';
import { clearBlockedEmail } from '../blocks/blockRepository';
import { listBlocks } from '../blocks/blockService';
import { listOwnedDevices, lockOwnedDevices } from '../devices/deviceRepository';
import { getFamily, removeFamilyMember } from '../family/familyService';
import { listGeofences } from '../geofences/geofenceService';
import { listOwnedItems } from '../items/itemRepository';
import { listOutgoingItemShares } from '../itemShares/itemShareService';
import { listKeyRequests } from '../keys/keyRequestService';
import { listLocationShares } from '../people/locationShareService';
import { listSavedLocations } from '../savedLocations/savedLocationService';
import { deleteUserRows, listUserRecords } from './accountDataRepository';
import { getUser } from './userRepository';
import { publishUserChange } from './userService';

/** Holds no location of another user. */
export async function exportAccountData(
  context: AppContext,
  userId: string,
): Promise<Record<string, unknown>> {
  return {
    exportedAt: getTimestamp(context.clock),
    user: await getUser(context.db, userId),
    devices: await listOwnedDevices(context.db, userId),
    items: await listOwnedItems(context.db, userId),
    itemShares: await listOutgoingItemShares(context, userId),
    keyRequests: await listKeyRequests(context, userId),
    // The schema removes recipientId, which shows whether an invited address has an account.
    locationShares: locationShareSchema.array().parse(await listLocationShares(context, userId)),
    geofences: await listGeofences(context, userId),
    family: await getFamily(context, userId),
    savedLocations: await listSavedLocations(context, userId),
    blocks: await listBlocks(context, userId),
    ...(await listUserRecords(context.db, userId)),
  };
}

export async function deleteAccount(context: TransactionContext, userId: string): Promise<void> {
  const { db } = context;
  const user = await getUser(db, userId);
  await lockOwnedDevices(db, userId);

  publishSessionChange(context, userId);
  await publishUserChange(context, userId);
  publishChanges(context, await clearBlockedEmail(db, user.email), ['blocks']);

  if (user.familyId !== null) {
    await removeFamilyMember(context, userId, userId);
  }
  await deleteUserRows(db, user);
}
