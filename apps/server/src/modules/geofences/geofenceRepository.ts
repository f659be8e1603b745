import type { Geofence } from '@nearhand/core';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { Db } from '../../db/database';
import type { GeofencesTable } from '../../db/tables';
import type { UserRow } from '../users/userRepository';

export type GeofenceRow = Selectable<GeofencesTable>;

/** Returns the geofences in which the user is the watcher or the subject. */
export async function listUserGeofences(db: Db, userId: string, now: string): Promise<Geofence[]> {
  const { rows } = await sql<Geofence>`
    select geofences.id, watcher_id, watchers.display_name as watcher_name, subject_id, name,
      lat, lng, radius_m, trigger, last_state
    from geofences
    join list_unexpired_shares(${now}) shares on shares.id = share_id
    join users watchers on watchers.id = watcher_id
    where watcher_id = ${userId} or subject_id = ${userId}
    order by geofences.created_at, geofences.id
  `.execute(db);
  return rows;
}

export function lockSubjectGeofences(db: Db, subjectId: string): Promise<GeofenceRow[]> {
  return db
    .selectFrom('geofences')
    .selectAll()
    .where('subjectId', '=', subjectId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function insertGeofence(db: Db, geofence: Insertable<GeofencesTable>): Promise<GeofenceRow> {
  return db.insertInto('geofences').values(geofence).returningAll().executeTakeFirstOrThrow();
}

export async function updateGeofence(
  db: Db,
  id: string,
  changes: Updateable<GeofencesTable>,
): Promise<void> {
  await db.updateTable('geofences').set(changes).where('id', '=', id).execute();
}

/** Returns the subject's geofences to `unknown`, from which no transition fires. */
export async function resetGeofences(db: Db, subject: UserRow): Promise<void> {
  const evaluatedUntil = db
    .selectFrom('devices')
    .select('locatedAt')
    .where('id', '=', subject.locationDeviceId);

  await db
    .updateTable('geofences')
    .set({ lastState: 'unknown', evaluatedUntil })
    .where('subjectId', '=', subject.id)
    .execute();
}

/** Returns undefined unless the user is the watcher or the subject. */
export function deleteGeofence(
  db: Db,
  userId: string,
  id: string,
): Promise<GeofenceRow | undefined> {
  return db
    .deleteFrom('geofences')
    .where('id', '=', id)
    .where((eb) => eb.or({ watcherId: userId, subjectId: userId }))
    .returningAll()
    .executeTakeFirst();
}
