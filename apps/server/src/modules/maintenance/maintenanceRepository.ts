import { sql } from 'kysely';

import type { Db } from '../../db/database';
import { deleteInBatches } from '../../db/deleteInBatches';

const ID_PAGE_SIZE = 200;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export async function* iterateIdPages(db: Db, table: 'devices' | 'items'): AsyncIterable<string[]> {
  let lastId: string | undefined = NIL_UUID;

  while (lastId !== undefined) {
    const rows: { id: string }[] = await db
      .selectFrom(table)
      .select('id')
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(ID_PAGE_SIZE)
      .execute();
    yield rows.map((row) => row.id);
    lastId = rows[ID_PAGE_SIZE - 1]?.id;
  }
}

export function deleteRowsCreatedBefore(
  db: Db,
  table: 'signInCodes' | 'sentInvitations' | 'keyRequests' | 'notifications',
  cutoff: string,
): Promise<void> {
  return deleteInBatches(db, table, sql`created_at < ${cutoff}`);
}

export function deleteExpiredSessions(db: Db, now: string): Promise<void> {
  return deleteInBatches(db, 'sessions', sql`expires_at <= ${now}`);
}

/** Lost-mode and erase commands are kept, so that a very late repeat of one has no effect. */
export function deleteSoundCommands(db: Db, cutoff: string): Promise<void> {
  return deleteInBatches(db, 'commands', sql`type = 'sound' and created_at < ${cutoff}`);
}
