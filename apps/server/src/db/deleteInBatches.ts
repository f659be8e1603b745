import { sql, type Expression } from 'kysely';

import type { Db } from './database';
import type { Tables } from './tables';

export const DELETE_BATCH_SIZE = 5000;

/** Deletes the rows that match `condition` in statements that each hold their locks briefly. */
export async function deleteInBatches(
  db: Db,
  tableName: keyof Tables,
  condition: Expression<unknown>,
): Promise<void> {
  const table = sql.table(tableName);
  // "skip locked" lets several processes delete from one table without waiting for each other.
  const statement = sql`
    delete from ${table} where ctid = any(array(
      select ctid from ${table} where ${condition}
      limit ${DELETE_BATCH_SIZE} for update skip locked
    ))`;

  let deletedRowCount: number;
  do {
    deletedRowCount = Number((await statement.execute(db)).numAffectedRows);
  } while (deletedRowCount === DELETE_BATCH_SIZE);
}
