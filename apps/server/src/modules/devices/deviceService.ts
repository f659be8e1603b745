import {
  DEFAULT_DEVICE_CAPABILITIES,
  type Device,
  type DeviceCapabilities,
  type DeviceRegistration,
  type EarbudsInput,
} from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import { createConflictError, createNotFoundError } from '../../http/httpError';
import { publishChanges, publishSessionChange } from '../../realtime/eventBus';
import { deleteSessions, type Session } from '../auth/sessionRepository';
import { requireDeviceId } from '../auth/sessionService';
import { isEraseInProgress } from '../commands/eraseService';
import { deleteKeyRequests } from '../keys/keyRequestRepository';
import { publishTargetChange, requireDevice } from '../targets/targetService';
import { assignLocationDevice } from '../users/locationDeviceService';
import { publishUserChange } from '../users/userService';
import {
  deleteDevice,
  updateDevice,
  upsertEarbuds,
  upsertInstallation,
  type DeviceReference,
  type DeviceRow,
} from './deviceRepository';

function publishDeviceChange(context: AppContext, { id, ownerId }: DeviceReference): Promise<void> {
  return publishTargetChange(context, { type: 'device', id, ownerId });
}

export function listDevices(context: AppContext, userId: string): Promise<Device[]> {
  return context.batched.listVisibleDevices(userId);
}

async function getOwnedDevice(context: AppContext, reference: DeviceReference): Promise<Device> {
  const devices = await listDevices(context, reference.ownerId);
  const device = devices.find(({ id }) => id === reference.id);
  if (device === undefined) {
    throw createNotFoundError('device');
  }
  return device;
}

/** A known installation keeps its row and its name. An erased one starts over. */
export async function registerDevice(
  context: TransactionContext,
  ownerId: string,
  registration: DeviceRegistration,
): Promise<DeviceRow> {
  const device = await upsertInstallation(context.db, {
    ...registration,
    ownerId,
    capabilities: registration.capabilities ?? DEFAULT_DEVICE_CAPABILITIES,
    createdAt: getTimestamp(context.clock),
  });
  if (device.eraseState === 'done') {
    await updateDevice(context.db, device.id, {
      eraseState: 'none',
      lostMode: null,
      isLostModeDelivered: true,
    });
  }

  await publishDeviceChange(context, device);
  return device;
}

export async function createEarbuds(
  context: AppContext,
  session: Session,
  { name, peripheralId, canPlaySound }: EarbudsInput,
): Promise<Device> {
  const earbuds = await upsertEarbuds(context.db, {
    ownerId: session.userId,
    hostDeviceId: requireDeviceId(session),
    peripheralId,
    kind: 'earbuds',
    name,
    capabilities: { platform: 'other', canPlaySound, lock: 'none', erase: 'none' },
    createdAt: getTimestamp(context.clock),
  });

  await publishDeviceChange(context, earbuds);
  return getOwnedDevice(context, earbuds);
}

export async function renameDevice(
  context: AppContext,
  userId: string,
  deviceId: string,
  name: string,
): Promise<Device> {
  const device = await requireDevice(context, userId, deviceId, 'rename');
  await updateDevice(context.db, deviceId, { name });

  await publishDeviceChange(context, device);
  return getOwnedDevice(context, device);
}

export async function updateCapabilities(
  context: AppContext,
  session: Session,
  capabilities: DeviceCapabilities,
): Promise<void> {
  const id = requireDeviceId(session);
  await updateDevice(context.db, id, { capabilities });
  await publishDeviceChange(context, { id, ownerId: session.userId });
}

/** Revokes the device's sessions and closes its sockets. The device stays in the list. */
export async function signOutDevice(
  context: TransactionContext,
  device: DeviceReference,
): Promise<void> {
  await deleteSessions(context.db, { deviceId: device.id });
  await deleteKeyRequests(context.db, { deviceId: device.id });
  publishSessionChange(context, device.ownerId);
  publishChanges(context, [device.ownerId], ['keyRequests']);

  await assignLocationDevice(context, device.ownerId);
  await publishDeviceChange(context, device);
}

export async function removeDevice(
  context: TransactionContext,
  userId: string,
  deviceId: string,
): Promise<void> {
  const device = await requireDevice(context, userId, deviceId, 'remove');
  if (await isEraseInProgress(context, device)) {
    const message = "This device can't be removed while it's waiting to be erased.";
    throw createConflictError('erase_pending', message);
  }

  await signOutDevice(context, device);
  await deleteDevice(context.db, deviceId);
  // The user's location may have come from this device.
  await publishUserChange(context, userId);
}
