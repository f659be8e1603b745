import * as z from 'zod';

import { idSchema, timestampSchema } from './primitives';

/** Identifies the screen that a tap on a notification opens. */
export const notificationLinkSchema = z.union([
  z.object({ type: z.enum(['device', 'item', 'person', 'unknownBeacon']), id: z.string() }),
  z.object({ type: z.enum(['people', 'family', 'privacy', 'keyRequests']) }),
]);
export type NotificationLink = z.output<typeof notificationLinkSchema>;

export const userNotificationSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  link: notificationLinkSchema.nullable(),
  createdAt: timestampSchema,
});
export type UserNotification = z.output<typeof userNotificationSchema>;
