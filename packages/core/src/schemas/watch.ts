import * as z from 'zod';

import { deviceSchema } from './device';
import { itemReportSchema, itemSchema } from './item';
import { coordinatesSchema } from './location';
import { personSchema } from './people';
import { timestampSchema } from './primitives';

const watchLocationSchema = coordinatesSchema
  .extend({ label: z.string().optional(), observedAt: timestampSchema })
  .nullable();

export const watchDeviceSchema = deviceSchema
  .pick({ id: true, kind: true, name: true, battery: true, online: true })
  .extend({ location: watchLocationSchema });
export type WatchDevice = z.output<typeof watchDeviceSchema>;

/** Has the time and source of the newest report. A watch reads the blobs from `GET /items`. */
export const watchItemSchema = itemSchema
  .pick({ id: true, beaconId: true, name: true, emoji: true })
  .extend({ lastReport: itemReportSchema.pick({ source: true, observedAt: true }).nullable() });
export type WatchItem = z.output<typeof watchItemSchema>;

export const watchPersonSchema = personSchema
  .pick({ userId: true, displayName: true })
  .extend({ location: watchLocationSchema });
export type WatchPerson = z.output<typeof watchPersonSchema>;
