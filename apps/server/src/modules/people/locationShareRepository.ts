import type { LocationShare } from '@nearhand/core';
import { sql, type Selectable } from 'kysely';

import type { Db } from '../../db/database';
import type { LocationSharesTable } from '../../db/tables';

const PARTY_COLUMNS = ['senderId', 'recipientId'] as const;

export type ShareParties = Pick<LocationSharesTable, 'senderId' | 'recipientId'>;
export type LocationShareRow = LocationShare & ShareParties;
type NewShare = Omit<Selectable<LocationSharesTable>, 'id' | 'state'>;

export async function listUnexpiredShares(
  db: Db,
  userId: string,
  now: string,
): Promise<LocationShareRow[]> {
  const { rows } = await sql<LocationShareRow>`
    select shares.id, sender_id, recipient_id, state, until, shares.email as to_email,
      sender_id as from_user_id, senders.display_name as from_name, senders.email as from_email
    from list_unexpired_shares(${now}) shares
    join users senders on senders.id = sender_id
    where sender_id = ${userId} or recipient_id = ${userId}
    order by from_email, to_email
  `.execute(db);
  return rows;
}

/** An existing share keeps its state. Returns the id. */
export async function upsertPendingShare(db: Db, share: NewShare): Promise<string> {
  const { id } = await db
    .insertInto('locationShares')
    .values({ ...share, state: 'pending' })
    .onConflict((conflict) =>
      conflict.columns(['senderId', 'email']).doUpdateSet({
        until: share.until,
        recipientId: sql`coalesce(location_shares.recipient_id, excluded.recipient_id)`,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function upsertActiveShares(db: Db, shares: NewShare[]): Promise<void> {
  await db
    .insertInto('locationShares')
    .values(shares.map((share) => ({ ...share, state: 'active' })))
    .onConflict((conflict) =>
      conflict.columns(['senderId', 'email']).doUpdateSet((eb) => ({
        state: 'active',
        until: eb.ref('excluded.until'),
        recipientId: eb.ref('excluded.recipientId'),
      })),
    )
    .execute();
}

/** Returns false unless the share was pending. */
export async function activateShare(db: Db, id: string, recipientId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('locationShares')
    .set({ state: 'active' })
    .where((eb) => eb.and({ id, recipientId, state: 'pending' }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteShare(db: Db, id: string): Promise<void> {
  await db.deleteFrom('locationShares').where('id', '=', id).execute();
}

export function deleteSharesBetween(
  db: Db,
  userId: string,
  otherEmails: string[],
): Promise<ShareParties[]> {
  const otherUserIds = db.selectFrom('users').select('id').where('email', 'in', otherEmails);

  return db
    .deleteFrom('locationShares')
    .where((eb) =>
      eb.or([
        eb('senderId', '=', userId).and('email', 'in', otherEmails),
        eb('recipientId', '=', userId).and('senderId', 'in', otherUserIds),
      ]),
    )
    .returning(PARTY_COLUMNS)
    .execute();
}

/** Keeps only the invitations that the user has received. */
export function deleteAllShares(db: Db, userId: string): Promise<ShareParties[]> {
  return db
    .deleteFrom('locationShares')
    .where((eb) =>
      eb.or([eb('senderId', '=', userId), eb.and({ recipientId: userId, state: 'active' })]),
    )
    .returning(PARTY_COLUMNS)
    .execute();
}

/** Without `senderId`, deletes the expired shares of every user. */
export function deleteExpiredShares(
  db: Db,
  now: string,
  senderId?: string,
): Promise<ShareParties[]> {
  return db
    .deleteFrom('locationShares')
    .where('until', '<=', now)
    .where((eb) => eb.and({ senderId }))
    .returning(PARTY_COLUMNS)
    .execute();
}
