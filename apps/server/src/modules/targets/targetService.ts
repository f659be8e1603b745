import { canPerformAction, type TargetAction } from '@nearhand/core';

import type { AppContext } from '../../context';
import { createForbiddenError, createNotFoundError } from '../../http/httpError';
import { publishChanges } from '../../realtime/eventBus';
import { listFamilyUserIds } from '../family/familyRepository';
import { listItemShares } from '../itemShares/itemShareRepository';
import {
  findDeviceTarget,
  findItemTarget,
  type DeviceTarget,
  type ItemTarget,
  type Target,
  type TargetReference,
} from './targetRepository';

export const TARGET_RESOURCES = { device: 'devices', item: 'items' } as const;

// The one access check for devices and items: 404 when not visible, 403 when not permitted.
// In a transaction, each require function also locks the target until the commit.

function checkAccess<T extends Target>(
  target: T | undefined,
  action: TargetAction,
  resourceName: string,
): T {
  if (target === undefined) {
    throw createNotFoundError(resourceName);
  }
  if (!canPerformAction(target.role, action)) {
    throw createForbiddenError(`Only the owner of this ${target.type} can do that.`);
  }
  return target;
}

export async function requireDevice(
  { db }: AppContext,
  userId: string,
  deviceId: string,
  action: TargetAction,
): Promise<DeviceTarget> {
  return checkAccess(await findDeviceTarget(db, userId, deviceId), action, 'device');
}

export async function requireItem(
  { db }: AppContext,
  userId: string,
  itemId: string,
  action: TargetAction,
): Promise<ItemTarget> {
  return checkAccess(await findItemTarget(db, userId, itemId), action, 'item');
}

export async function requireTarget(
  { db }: AppContext,
  userId: string,
  targetId: string,
  action: TargetAction,
): Promise<Target> {
  const target =
    (await findDeviceTarget(db, userId, targetId)) ?? (await findItemTarget(db, userId, targetId));
  return checkAccess(target, action, 'device or item');
}

/** Returns the owner, and the owner's family for a device or the sharees for an item. */
export async function listTargetViewerIds(
  { db }: AppContext,
  target: TargetReference,
): Promise<string[]> {
  if (target.type === 'device') {
    return listFamilyUserIds(db, target.ownerId);
  }

  const shares = await listItemShares(db, target.id);
  return [target.ownerId, ...shares.flatMap((share) => share.recipientId ?? [])];
}

export async function publishTargetChange(
  context: AppContext,
  target: TargetReference,
): Promise<void> {
  const viewerIds = await listTargetViewerIds(context, target);
  publishChanges(context, viewerIds, [TARGET_RESOURCES[target.type]]);
}
