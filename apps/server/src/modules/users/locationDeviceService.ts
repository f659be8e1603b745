import type { TransactionContext } from '../../context';
import { listSignedInDevices } from '../devices/deviceRepository';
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
  const devices = await listSignedInDevices(db, userId);
  if (devices.some(({ id }) => id === locationDeviceId)) {
    return;
  }

  const phone = devices.find(({ kind }) => kind === 'phone');
  if (phone) {
    const user = await updateUser(db, userId, { locationDeviceId: phone.id });
    await resetGeofences(db, user);
    await publishUserChange(context, userId);
  }
}
