import type { UserNotification } from '@nearhand/core';

import type { AppContext } from '../../context';
import { listNotifications } from './notificationRepository';

const RECENT_NOTIFICATION_COUNT = 100;

export function listRecentNotifications(
  { db }: AppContext,
  userId: string,
): Promise<UserNotification[]> {
  return listNotifications(db, userId, RECENT_NOTIFICATION_COUNT);
}

export async function getLatestNotificationTime(
  { db }: AppContext,
  userId: string,
): Promise<string | null> {
  const [notification] = await listNotifications(db, userId, 1);
  return notification?.createdAt ?? null;
}
