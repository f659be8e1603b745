import type { UserNotification } from '@nearhand/core';
import type { Insertable } from 'kysely';

import type { Db } from '../../db/database';
import type { NotificationsTable } from '../../db/tables';

const COLUMNS = ['id', 'title', 'body', 'link', 'createdAt'] as const;

export function insertNotification(
  db: Db,
  notification: Insertable<NotificationsTable>,
): Promise<UserNotification> {
  return db
    .insertInto('notifications')
    .values(notification)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns the notifications newest first. */
export function listNotifications(
  db: Db,
  userId: string,
  limit: number,
): Promise<UserNotification[]> {
  return db
    .selectFrom('notifications')
    .select(COLUMNS)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
}
