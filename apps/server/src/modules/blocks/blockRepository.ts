import type { Block } from '@nearhand/core';
import type { NotNull } from 'kysely';

import type { Db } from '../../db/database';
import { hashText } from '../../hashText';

export function listBlocks(db: Db, userId: string): Promise<Block[]> {
  return db
    .selectFrom('blocks')
    .select(['id', 'email'])
    .where('userId', '=', userId)
    .where('email', 'is not', null)
    .orderBy('email')
    .$narrowType<{ email: NotNull }>()
    .execute();
}

export async function upsertBlock(db: Db, userId: string, email: string): Promise<Block> {
  const { id } = await db
    .insertInto('blocks')
    .values({ userId, email, emailHash: hashText(email) })
    .onConflict((conflict) => conflict.columns(['userId', 'emailHash']).doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, email };
}

/** Returns false when the user has no such block. */
export async function deleteBlock(db: Db, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Keeps only the hash of a deleted account's address. Returns the ids of the blocking users. */
export async function clearBlockedEmail(db: Db, email: string): Promise<string[]> {
  const blocks = await db
    .updateTable('blocks')
    .set({ email: null })
    .where('emailHash', '=', hashText(email))
    .returning('userId')
    .execute();
  return blocks.map((block) => block.userId);
}

/** Lists the blocks of an address again when it signs up after deleting its account. */
export async function restoreBlockedEmail(db: Db, email: string): Promise<void> {
  await db.updateTable('blocks').set({ email }).where('emailHash', '=', hashText(email)).execute();
}
