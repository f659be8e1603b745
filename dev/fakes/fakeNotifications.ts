import type { NotificationLink } from '@nearhand/core';

import type { NotificationsAdapter } from '../../apps/mobile/src/platform/notifications';
import { recordCall, type FakePhoneRecordStore } from './fakePhoneRecords';
import { hasPermission, type FakePhoneStore } from './fakePhoneState';

export interface FakeNotifications {
  adapter: NotificationsAdapter;
  /** Brings the app to the foreground and reports the link of the notification `id`. */
  tapNotification: (id: string) => void;
}

export function createFakeNotifications(
  store: FakePhoneStore,
  records: FakePhoneRecordStore,
): FakeNotifications {
  const tapListeners = new Set<(link: NotificationLink) => void>();
  let launchLink: NotificationLink | null = null;

  const adapter: NotificationsAdapter = {
    showNotification: async (notification) => {
      if (hasPermission(store, 'notifications')) {
        await recordCall(records, ({ notifications }) => ({
          notifications: [
            ...notifications.filter(({ id }) => id !== notification.id),
            notification,
          ],
        }));
      }
    },
    dismissNotification: (dismissedId) =>
      recordCall(records, ({ notifications }) => ({
        notifications: notifications.filter(({ id }) => id !== dismissedId),
      })),
    dismissAllNotifications: () => recordCall(records, () => ({ notifications: [] })),
    watchNotificationTaps: (onTap) => {
      tapListeners.add(onTap);
      if (launchLink !== null) {
        onTap(launchLink);
        launchLink = null;
      }
      return () => tapListeners.delete(onTap);
    },
  };

  function tapNotification(tappedId: string): void {
    const notification = records.getState().notifications.find(({ id }) => id === tappedId);
    if (notification === undefined) {
      throw new Error(`No notification with id "${tappedId}" is showing.`);
    }

    store.setState({ isInForeground: true });
    if (notification.channel !== 'lostMode') {
      void adapter.dismissNotification(tappedId);
    }

    const { link } = notification;
    if (tapListeners.size === 0) {
      launchLink = link;
    } else if (link !== null) {
      tapListeners.forEach((listener) => listener(link));
    }
  }

  return { adapter, tapNotification };
}
