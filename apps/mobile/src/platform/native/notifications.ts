import { notificationLinkSchema } from '@nearhand/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationsAdapter } from '../notifications';

// Android freezes a channel's settings at creation. Increment this when they change.
const CHANNEL_VERSION = 1;

const CHANNELS: Record<LocalNotification['channel'], Notifications.NotificationChannelInput> = {
  alerts: {
    name: 'Alerts',
    description: 'Arrivals, invitations, and news about your devices and items',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  },
  lostMode: {
    name: 'Lost mode',
    description: 'Your message for whoever finds this device',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  },
};

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function showNotification(notification: LocalNotification): Promise<void> {
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) {
    return;
  }

  const { id, channel, title, body, link } = notification;
  const channelId = `${channel}-v${CHANNEL_VERSION}`;
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, CHANNELS[channel]);
  }

  const sticky = channel === 'lostMode';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: link ?? {}, sound: true, sticky, autoDismiss: !sticky },
    trigger: { channelId },
  });
}

export function createNotificationsAdapter(): NotificationsAdapter {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    showNotification,
    dismissNotification: Notifications.dismissNotificationAsync,
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,

    watchNotificationTaps: (onTap) => {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        // A later subscriber would otherwise receive the same tap.
        Notifications.clearLastNotificationResponse();

        const link = notificationLinkSchema.safeParse(response?.notification.request.content.data);
        if (link.success) {
          onTap(link.data);
        }
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
