import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Db } from '../../db/database';
import type { DevicesTable } from '../../db/tables';

export type DeviceRow = Selectable<DevicesTable>;
export type DeviceReference = Pick<DeviceRow, 'id' | 'ownerId'>;

/** Returns the devices oldest first. */
export function listOwnedDevices(db: Db, ownerId: string): Promise<DeviceRow[]> {
  return db
    .selectFrom('devices')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .execute();
}

/** Locks in id order, as a batch of uploads does, so that the two cannot deadlock. */
export async function lockOwnedDevices(db: Db, ownerIds: string[]): Promise<void> {
  await db
    .selectFrom('devices')
    .select('id')
    .where('ownerId', 'in', ownerIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function upsertInstallation(db: Db, device: Insertable<DevicesTable>): Promise<DeviceRow> {
  const { kind, capabilities } = device;

  return db
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'installationId']).doUpdateSet({ kind, capabilities }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function upsertEarbuds(db: Db, earbuds: Insertable<DevicesTable>): Promise<DeviceRow> {
  return db
    .insertInto('devices')
    .values(earbuds)
    .onConflict((conflict) => conflict.columns(['ownerId', 'peripheralId']).doUpdateSet(earbuds))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateDevice(
  db: Db,
  id: string,
  changes: Updateable<DevicesTable>,
): Promise<void> {
  await db.updateTable('devices').set(changes).where('id', '=', id).execute();
}

export async function deleteDevice(db: Db, id: string): Promise<void> {
  await db.deleteFrom('devices').where('id', '=', id).execute();
}
