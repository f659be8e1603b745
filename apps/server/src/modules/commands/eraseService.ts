import { COMMAND_TTL_MS, getAgeMs } from '@nearhand/core';

import type { TransactionContext } from '../../context';
import type { Session } from '../auth/sessionRepository';
import { restoreSessions, restrictSessions } from '../auth/sessionRestrictionService';
import { updateDevice, type DeviceRow } from '../devices/deviceRepository';
import type { Target } from '../targets/targetRepository';
import { publishTargetChange } from '../targets/targetService';
import { findNewestCommand, type CommandRow } from './commandRepository';

export async function startErase(
  context: TransactionContext,
  device: Target,
  sender: Session,
): Promise<void> {
  await updateDevice(context.db, device.id, { eraseState: 'pending' });
  // Otherwise whoever holds the device could cancel the erase.
  if (sender.deviceId !== device.id) {
    await restrictSessions(context, device);
  }
  await publishTargetChange(context, device);
}

/** Follows a cancellation, or a failure on the device. */
export async function resetEraseState(context: TransactionContext, device: Target): Promise<void> {
  await restoreSessions(context, await updateDevice(context.db, device.id, { eraseState: 'none' }));
  await publishTargetChange(context, device);
}

/** The command may have expired, in which case the next fetch reissues it. */
export async function findPendingErase(
  { db }: TransactionContext,
  device: DeviceRow,
): Promise<CommandRow | undefined> {
  if (device.eraseState !== 'pending') {
    return undefined;
  }
  return findNewestCommand(db, { targetId: device.id, type: 'erase' });
}

/** False once a delivered erase has gone unacknowledged for COMMAND_TTL_MS. */
export async function isEraseInProgress(
  context: TransactionContext,
  device: DeviceRow,
): Promise<boolean> {
  const erase = await findPendingErase(context, device);
  if (erase?.state === 'delivered') {
    return getAgeMs(erase.updatedAt, context.clock.getNowMs()) < COMMAND_TTL_MS;
  }
  return erase !== undefined;
}
