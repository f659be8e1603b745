import * as z from 'zod';

import { commandSchema } from '../schemas/command';
import { itemReportSchema } from '../schemas/item';
import { targetLocationSchema } from '../schemas/location';
import { userNotificationSchema } from '../schemas/notification';
import { idSchema, timestampSchema } from '../schemas/primitives';

/** The one Socket.IO event name. Its payload is a `ServerEvent`. */
export const SOCKET_EVENT_NAME = 'event';

export const resourceNameSchema = z.enum([
  'user',
  'devices',
  'items',
  'itemShares',
  'accountKey',
  'keyRequests',
  'people',
  'locationShares',
  'geofences',
  'family',
  'savedLocations',
  'blocks',
  'notifications',
]);
export type ResourceName = z.output<typeof resourceNameSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('deviceSeen'),
    deviceId: idSchema,
    lastSeenAt: timestampSchema,
    battery: z.int().nullable(),
    /** Absent when the location did not change, or the recipient may not see it. */
    location: targetLocationSchema.optional(),
  }),
  z.object({ type: z.literal('personMoved'), userId: idSchema, location: targetLocationSchema }),
  z.object({ type: z.literal('itemReported'), itemId: idSchema, report: itemReportSchema }),
  z.object({ type: z.literal('commandUpdated'), command: commandSchema }),
  /** Sent to the target device, which then fetches its commands. */
  z.object({ type: z.literal('commandQueued') }),
  z.object({ type: z.literal('notificationCreated'), notification: userNotificationSchema }),
  /** Any other change: the recipient refetches the listed resources. */
  z.object({ type: z.literal('resourcesChanged'), resources: z.array(resourceNameSchema) }),
]);
export type ServerEvent = z.output<typeof serverEventSchema>;
