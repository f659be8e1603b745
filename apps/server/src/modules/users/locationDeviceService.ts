import type { TransactionContext } from '../../context';
import { listSignedInDeviceIds } from '../auth/sessionRepository';
import { listOwnedDevices } from '../devices/deviceRepository';
import { resetGeofences } from '../geofences/geofenceRepository';
import { getUser, updateUser } from './userRepository';
import { publishUserChange } from './userService';

/** Chooses the oldest signed-in phone, unless the user's location device is signed in. */
export async function assignLocationDevice(
  context: TransactionContext,
  userId: string,
): Promise<void> {
  const { db } = context;
  const { locationDeviceId } = await getUser(db, userId);
  const signedInDeviceIds = await listSignedInDeviceIds(db, userId);
  if (locationDeviceId !== null && signedInDeviceIds.includes(locationDeviceId)) {
    return;
  }

  const devices = await listOwnedDevices(db, userId);
  const phone = devices.find(({ id, kind }) => kind === 'phone' && signedInDeviceIds.includes(id));
  if (phone) {
    const user = await updateUser(db, userId, { locationDeviceId: phone.id });
    await resetGeofences(db, user);
    await publishUserChange(context, userId);
  }
}
