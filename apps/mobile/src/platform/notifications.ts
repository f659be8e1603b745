import type { NotificationLink } from '@nearhand/core';

import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  /** `lostMode` is persistent and readable on the lock screen, where the platform allows. */
  channel: 'alerts' | 'lostMode';
  title: string;
  body: string;
  link: NotificationLink | null;
}

export interface NotificationsAdapter {
  /** Does nothing without the `notifications` permission. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  watchNotificationTaps: (onTap: (link: NotificationLink) => void) => Unsubscribe;
}
