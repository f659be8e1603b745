import type { NotificationLink } from '@nearhand/core';

import { getTimestamp, type Clock } from '../../clock';
import type { Db } from '../../db/database';
import { publishEvent, type EventBus } from '../../realtime/eventBus';
import { insertNotification } from './notificationRepository';

export interface PushSender {
  send: (userId: string, title: string, body: string, link?: NotificationLink) => Promise<void>;
  /** Returns a sender whose pushes commit or roll back with the transaction `db`. */
  joinTransaction: (db: Db, eventBus: EventBus) => PushSender;
}

/** Needs no vendor: it stores the notification and signals the user's devices, which show it. */
export function createPushSender(db: Db, eventBus: EventBus, clock: Clock): PushSender {
  return {
    send: async (userId, title, body, link) => {
      const createdAt = getTimestamp(clock);
      const notification = await insertNotification(db, { userId, title, body, link, createdAt });
      publishEvent({ eventBus }, [userId], { type: 'notificationCreated', notification });
    },
    joinTransaction: (transaction, deferredBus) =>
      createPushSender(transaction, deferredBus, clock),
  };
}
