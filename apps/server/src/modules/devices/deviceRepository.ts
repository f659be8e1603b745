import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Db } from '../../db/database';
import type { DevicesTable } from '../../db/tables';

export type DeviceRow = Selectable<DevicesTable>;
export type DeviceReference = Pick<DeviceRow, 'id' | 'ownerId'>;

export function listOwnedDevices(db: Db, ownerId: string): Promise<DeviceRow[]> {
  return db.selectFrom('devices').selectAll().where('ownerId', '=', ownerId).execute();
}

/** Returns the user's devices that have an unrestricted session, oldest first. */
export function listSignedInDevices(db: Db, userId: string): Promise<DeviceRow[]> {
  const deviceIds = db
    .selectFrom('sessions')
    .select('deviceId')
    .where((eb) => eb.and({ userId, scope: 'account' }));

  return db
    .selectFrom('devices')
    .selectAll()
    .where('id', 'in', deviceIds)
    .orderBy('createdAt')
    .execute();
}

/** Locks in id order, as a batch of uploads does, so that the two cannot deadlock. */
export async function lockOwnedDevices(db: Db, ownerId: string): Promise<void> {
  await db
    .selectFrom('devices')
    .select('id')
    .where('ownerId', '=', ownerId)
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
): Promise<DeviceRow> {
  return db
    .updateTable('devices')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteDevice(db: Db, id: string): Promise<void> {
  await db.deleteFrom('devices').where('id', '=', id).execute();
}
