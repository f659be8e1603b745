import type { KeyRequest } from '@nearhand/core';
import type { Insertable, Selectable } from 'kysely';

import type { Db } from '../../db/database';
import type { KeyRequestsTable } from '../../db/tables';

export function listKeyRequests(db: Db, userId: string): Promise<KeyRequest[]> {
  return db
    .selectFrom('keyRequests')
    .innerJoin('devices', 'devices.id', 'keyRequests.deviceId')
    .selectAll('keyRequests')
    .select('devices.name as deviceName')
    .where('userId', '=', userId)
    .orderBy('keyRequests.createdAt')
    .execute();
}

export function insertKeyRequest(
  db: Db,
  request: Insertable<KeyRequestsTable>,
): Promise<Selectable<KeyRequestsTable>> {
  return db.insertInto('keyRequests').values(request).returningAll().executeTakeFirstOrThrow();
}

export async function updateRequestEnvelope(
  db: Db,
  id: string,
  keyEnvelope: string,
): Promise<void> {
  await db.updateTable('keyRequests').set({ keyEnvelope }).where('id', '=', id).execute();
}

export async function deleteKeyRequests(
  db: Db,
  filter: { id: string } | { deviceId: string } | { userId: string },
): Promise<void> {
  await db
    .deleteFrom('keyRequests')
    .where((eb) => eb.and(filter))
    .execute();
}
