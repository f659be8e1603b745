import type { TransactionContext } from '../../context';
import { publishSessionChange } from '../../realtime/eventBus';
import {
  listSignedInDevices,
  type DeviceReference,
  type DeviceRow,
} from '../devices/deviceRepository';
import { assignLocationDevice } from '../users/locationDeviceService';
import { deleteSessions, setDeviceSessionScope } from './sessionRepository';

/** A thief may hold the device, so its existing sessions can only report, poll and acknowledge. */
export async function restrictSessions(
  context: TransactionContext,
  device: DeviceReference,
): Promise<void> {
  await setDeviceSessionScope(context.db, device.id, 'lostDevice');
  publishSessionChange(context, device.ownerId);
  await assignLocationDevice(context, device.ownerId);
}

/** Does nothing while the owner's lost mode or a pending erase remains. */
export async function restoreSessions(
  context: TransactionContext,
  device: DeviceRow,
): Promise<void> {
  const { db } = context;
  if (device.lostMode?.isSetByOwner || device.eraseState === 'pending') {
    return;
  }

  // After a new sign-in only a thief can have a use for the earlier tokens.
  const signedInDevices = await listSignedInDevices(db, device.ownerId);
  if (signedInDevices.some(({ id }) => id === device.id)) {
    await deleteSessions(db, { deviceId: device.id, scope: 'lostDevice' });
  } else {
    await setDeviceSessionScope(db, device.id, 'account');
  }
  publishSessionChange(context, device.ownerId);
}
