import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';

import type { Db } from '../../db/database';
import type { ItemsTable } from '../../db/tables';

export type ItemRow = Selectable<ItemsTable>;

export function listOwnedItems(db: Db, ownerId: string): Promise<ItemRow[]> {
  return db.selectFrom('items').selectAll().where('ownerId', '=', ownerId).execute();
}

export function listItemsByBeaconId(db: Db, beaconIds: string[]): Promise<ItemRow[]> {
  return db
    .selectFrom('items')
    .selectAll()
    .where('beaconId', '=', sql<string>`any(${beaconIds})`)
    .execute();
}

/** Returns undefined when the `beaconId` is in use. */
export function insertItem(db: Db, item: Insertable<ItemsTable>): Promise<ItemRow | undefined> {
  return db
    .insertInto('items')
    .values(item)
    .onConflict((conflict) => conflict.column('beaconId').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updateItem(
  db: Db,
  id: string,
  changes: Updateable<ItemsTable>,
): Promise<void> {
  await db.updateTable('items').set(changes).where('id', '=', id).execute();
}

export async function deleteItem(db: Db, id: string): Promise<void> {
  await db.deleteFrom('items').where('id', '=', id).execute();
}
