import type { SavedLocation, SavedLocationInput } from '@nearhand/core';

import type { Db } from '../../db/database';

export function listSavedLocations(db: Db, userId: string): Promise<SavedLocation[]> {
  return db
    .selectFrom('savedLocations')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
}

export function insertSavedLocation(
  db: Db,
  userId: string,
  input: SavedLocationInput,
): Promise<SavedLocation> {
  return db
    .insertInto('savedLocations')
    .values({ ...input, userId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns false when the user has no such saved location. */
export async function updateSavedLocation(
  db: Db,
  userId: string,
  { id, ...input }: SavedLocation,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('savedLocations')
    .set(input)
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Returns false when the user has no such saved location. */
export async function deleteSavedLocation(db: Db, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('savedLocations')
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
