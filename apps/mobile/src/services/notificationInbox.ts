import {
  routes,
  userNotificationSchema,
  type RouteResponse,
  type UserNotification,
} from '@nearhand/core';
import * as z from 'zod';

import { generateId } from '../lib/generateId';
import { isDeviceLocked } from './device/deviceState';
import type { AccountContext } from './serviceContext';
import type { ReadonlyStore } from './storage/persistentStore';

const MAX_SHOWN_IDS = 200;
const MAX_LOCAL_ALERTS = 20;

const inboxStateSchema = z.object({
  /** Server time up to which every notification was shown. Null before the first poll. */
  syncedUntil: z.string().nullable().default(null),
  shownIds: z.array(z.string()).default([]),
  /** Alerts computed on this phone, newest first. The server never learns of them. */
  localAlerts: z.array(userNotificationSchema).default([]),
});

type PollResponse = RouteResponse<typeof routes.fetchCommands>;

/** Raises each of the user's notifications on this device once. */
export interface NotificationInbox {
  store: ReadonlyStore<z.output<typeof inboxStateSchema>>;
  showNotification: (notification: UserNotification) => Promise<void>;
  showLocalAlert: (alert: Pick<UserNotification, 'title' | 'body' | 'link'>) => Promise<void>;
  clearLocalAlerts: () => Promise<void>;
  /** Shows the notifications that were created while the socket was down. */
  handlePollResponse: (response: PollResponse) => Promise<void>;
}

export async function createNotificationInbox(context: AccountContext): Promise<NotificationInbox> {
  const { adapters, api, cache, deviceState, storage } = context;
  const store = await storage.openStore('notifications', inboxStateSchema);

  async function showNotification({ id, title, body, link }: UserNotification): Promise<void> {
    const { shownIds } = store.getState();
    if (shownIds.includes(id) || isDeviceLocked(deviceState.getState())) {
      return;
    }

    await Promise.all([
      store.saveState({ shownIds: [...shownIds, id].slice(-MAX_SHOWN_IDS) }),
      adapters.notifications.showNotification({ id, channel: 'alerts', title, body, link }),
    ]);
  }

  async function handlePollResponse({
    latestNotificationAt,
    serverTime,
  }: PollResponse): Promise<void> {
    const { syncedUntil } = store.getState();
    if (syncedUntil === null || isDeviceLocked(deviceState.getState())) {
      await store.saveState({ syncedUntil: serverTime });
      return;
    }
    if (latestNotificationAt === null || latestNotificationAt <= syncedUntil) {
      return;
    }

    const { notifications } = await api.request(routes.listNotifications, {});
    const newNotifications = notifications.filter(({ createdAt }) => createdAt > syncedUntil);
    for (const notification of newNotifications.reverse()) {
      await showNotification(notification);
    }
    await store.saveState({ syncedUntil: latestNotificationAt });
    // A new geofence or item share comes with a notification, and its event may be missed too.
    await cache.refreshResources(['geofences', 'items']);
  }

  return {
    store,
    showNotification,
    handlePollResponse,
    clearLocalAlerts: () => store.saveState({ localAlerts: [] }),
    showLocalAlert: async (alert) => {
      const notification = { ...alert, id: generateId(), createdAt: new Date().toISOString() };
      const localAlerts = [notification, ...store.getState().localAlerts].slice(
        0,
        MAX_LOCAL_ALERTS,
      );
      await Promise.all([store.saveState({ localAlerts }), showNotification(notification)]);
    },
  };
}
