import { sql } from 'kysely';

import type { Db } from '../../db/database';
import { INVITATION_TABLES } from '../invitations/invitationRepository';
import type { UserRow } from './userRepository';

/** Returns the user's rows of the tables that no route lists in full. */
export async function listUserRecords(db: Db, userId: string): Promise<Record<string, object[]>> {
  const deviceIds = db.selectFrom('devices').select('id').where('ownerId', '=', userId);
  const itemIds = db.selectFrom('items').select('id').where('ownerId', '=', userId);

  return {
    receivedItemShares: await db
      .selectFrom('itemShares')
      .select(['id', 'itemId', 'createdAt'])
      .where('recipientId', '=', userId)
      .execute(),
    sessions: await db
      .selectFrom('sessions')
      .select(['deviceId', 'scope', 'createdAt', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
    commands: await db
      .selectFrom('commands')
      .select(['id', 'targetId', 'type', 'state', 'reason', 'lostMode', 'createdAt'])
      .where((eb) => eb.or([eb('senderId', '=', userId), eb('ownerId', '=', userId)]))
      .orderBy('createdAt')
      .execute(),
    foundAlerts: await db
      .selectFrom('foundAlerts')
      .select('targetId')
      .where('userId', '=', userId)
      .execute(),
    notifications: await db
      .selectFrom('notifications')
      .select(['title', 'body', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    deviceReports: await db
      .selectFrom('deviceReports')
      .selectAll()
      .where('deviceId', 'in', deviceIds)
      .orderBy('observedAt')
      .execute(),
    itemReports: await db
      .selectFrom('itemReports')
      .select(['itemId', 'id', 'source', 'encryptedBlob', 'observedAt'])
      .where('itemId', 'in', itemIds)
      .orderBy('observedAt')
      .execute(),
  };
}

/** Removes the user's address from each lost mode that they set on a device. */
async function clearLostModeContact(db: Db, user: UserRow): Promise<void> {
  await db
    .updateTable('devices')
    .set({ lostMode: sql`jsonb_set(lost_mode, '{contact}', '""')` })
    .where('id', 'in', db.selectFrom('commands').select('deviceId').where('senderId', '=', user.id))
    .where(sql`lost_mode ->> 'contact'`, '=', user.email)
    .execute();
}

/** Deletes the rows that hold the user's address or id without a foreign key, then the user. */
export async function deleteUserRows(db: Db, user: UserRow): Promise<void> {
  await clearLostModeContact(db, user);
  for (const table of INVITATION_TABLES) {
    await db.deleteFrom(table).where('email', '=', user.email).execute();
  }
  await db.deleteFrom('signInCodes').where('email', '=', user.email).execute();
  await db.deleteFrom('notifications').where('linkedId', '=', user.id).execute();
  await db.deleteFrom('users').where('id', '=', user.id).execute();
}
