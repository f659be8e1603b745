import type { OutgoingItemShare } from '@nearhand/core';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { Db } from '../../db/database';
import type { ItemSharesTable } from '../../db/tables';

type ItemShareRow = Selectable<ItemSharesTable>;

export function listItemShares(db: Db, itemId: string): Promise<ItemShareRow[]> {
  return db
    .selectFrom('itemShares')
    .selectAll()
    .where('itemId', '=', itemId)
    .orderBy('createdAt')
    .execute();
}

export async function findItemShare(
  db: Db,
  itemId: string,
  shareId: string,
): Promise<ItemShareRow | undefined> {
  const shares = await listItemShares(db, itemId);
  return shares.find((share) => share.id === shareId);
}

export function listSharesByOwner(db: Db, ownerId: string): Promise<OutgoingItemShare[]> {
  return db
    .selectFrom('itemShares as shares')
    .innerJoin('items', 'items.id', 'shares.itemId')
    .leftJoin('users as recipients', 'recipients.id', 'shares.recipientId')
    .select(['shares.id', 'shares.itemId', 'shares.email', 'shares.createdAt'])
    .select('recipients.accountPublicKey as recipientPublicKey')
    .select(sql<boolean>`shares.key_envelope is not null`.as('hasKeyEnvelope'))
    .where('items.ownerId', '=', ownerId)
    .orderBy('shares.createdAt')
    .execute();
}

export function upsertItemShare(db: Db, share: Insertable<ItemSharesTable>): Promise<ItemShareRow> {
  return db
    .insertInto('itemShares')
    .values(share)
    .onConflict((conflict) =>
      conflict.columns(['itemId', 'email']).doUpdateSet({ recipientId: share.recipientId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateShareEnvelope(db: Db, id: string, keyEnvelope: string): Promise<void> {
  await db.updateTable('itemShares').set({ keyEnvelope }).where('id', '=', id).execute();
}

export async function clearItemEnvelopes(db: Db, itemId: string): Promise<void> {
  await db
    .updateTable('itemShares')
    .set({ keyEnvelope: null })
    .where('itemId', '=', itemId)
    .execute();
}

/** Returns the ids of the owners, who must supply new envelopes. */
export async function clearRecipientEnvelopes(db: Db, recipientId: string): Promise<string[]> {
  const items = await db
    .updateTable('itemShares')
    .from('items')
    .set({ keyEnvelope: null })
    .whereRef('items.id', '=', 'itemShares.itemId')
    .where('recipientId', '=', recipientId)
    .returning('items.ownerId')
    .execute();
  return items.map((item) => item.ownerId);
}

export async function deleteItemShare(db: Db, id: string): Promise<void> {
  await db.deleteFrom('itemShares').where('id', '=', id).execute();
}
