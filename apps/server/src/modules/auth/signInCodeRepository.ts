import { sql, type Insertable, type Selectable } from 'kysely';

import type { Db } from '../../db/database';
import type { SignInCodesTable } from '../../db/tables';

export type NewSignInCode = Insertable<SignInCodesTable>;

/** Serializes the transactions that concern an address, which may have no row to lock. */
export async function lockEmail(db: Db, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(db);
}

/** Returns the codes newest first. */
export function listCodes(
  db: Db,
  email: string,
  createdAfter: string,
): Promise<Selectable<SignInCodesTable>[]> {
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', createdAfter)
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

export async function insertCode(db: Db, code: NewSignInCode): Promise<void> {
  await db.insertInto('signInCodes').values(code).execute();
}

export async function enableCode(db: Db, id: string): Promise<void> {
  await db.updateTable('signInCodes').set({ isUsable: true }).where('id', '=', id).execute();
}

/** Returns false when the code has had `maxAttempts` attempts. */
export async function claimAttempt(db: Db, id: string, maxAttempts: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('id', '=', id)
    .where('attemptCount', '<', maxAttempts)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Returns the ids of the codes that were usable. */
export async function disableCodes(db: Db, email: string): Promise<string[]> {
  const codes = await db
    .updateTable('signInCodes')
    .set({ isUsable: false })
    .where('email', '=', email)
    .where('isUsable', '=', true)
    .returning('id')
    .execute();
  return codes.map((code) => code.id);
}

export async function deleteCode(db: Db, id: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('id', '=', id).execute();
}
