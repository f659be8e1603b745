import type { TargetRole } from '@nearhand/core';
import { sql } from 'kysely';

import type { Db } from '../../db/database';
import type { DeviceRow } from '../devices/deviceRepository';
import { selectFamilyUserIds } from '../family/familyRepository';
import type { ItemRow } from '../items/itemRepository';

export interface DeviceTarget extends DeviceRow {
  type: 'device';
  role: TargetRole;
}

export interface ItemTarget extends ItemRow {
  type: 'item';
  role: TargetRole;
}

/** A device or an item, with the role in which one user sees it. */
export type Target = DeviceTarget | ItemTarget;
export type TargetReference = Pick<Target, 'type' | 'id' | 'ownerId'>;

export function getTargetColumns(target: TargetReference): { deviceId?: string; itemId?: string } {
  return target.type === 'device' ? { deviceId: target.id } : { itemId: target.id };
}

/** Inside a transaction, also locks the device. */
export async function findDeviceTarget(
  db: Db,
  userId: string,
  deviceId: string,
): Promise<DeviceTarget | undefined> {
  const device = await db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .where(sql<boolean>`owner_id in ${selectFamilyUserIds(userId)}`)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();

  const role = device?.ownerId === userId ? 'owner' : 'familyMember';
  return device && { ...device, type: 'device', role };
}

/** Inside a transaction, also locks the item. */
export async function findItemTarget(
  db: Db,
  userId: string,
  itemId: string,
): Promise<ItemTarget | undefined> {
  const sharedItemIds = db
    .selectFrom('itemShares')
    .select('itemId')
    .where('recipientId', '=', userId);
  const item = await db
    .selectFrom('items')
    .selectAll()
    .where('id', '=', itemId)
    .where((eb) => eb.or([eb('ownerId', '=', userId), eb('id', 'in', sharedItemIds)]))
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();

  const role = item?.ownerId === userId ? 'owner' : 'sharee';
  return item && { ...item, type: 'item', role };
}
