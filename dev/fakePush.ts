import type { NotificationLink } from '@nearhand/core';

import type { PushSender } from '../apps/server/src/modules/notifications/pushSender';

export interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  link: NotificationLink | undefined;
}

export interface FakePush extends PushSender {
  /** Returns the pushes sent to the user, oldest first. */
  listPushes: (userId: string) => RecordedPush[];
}

function createRecordingSender(pushes: RecordedPush[], nextSender?: PushSender): PushSender {
  return {
    send: async (userId, title, body, link) => {
      await nextSender?.send(userId, title, body, link);
      pushes.push({ userId, title, body, link });
    },
    joinTransaction: (db, eventBus) =>
      createRecordingSender(pushes, nextSender?.joinTransaction(db, eventBus)),
  };
}

/** Records each push in memory, and passes it on to `nextSender` if there is one. */
export function createFakePush(nextSender?: PushSender): FakePush {
  const pushes: RecordedPush[] = [];

  return {
    ...createRecordingSender(pushes, nextSender),
    listPushes: (userId) => pushes.filter((push) => push.userId === userId),
  };
}
