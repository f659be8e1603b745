import * as z from 'zod';

import type { TrackingMode } from '../../platform/location';

export const deviceStateSchema = z.object({
  lostMode: z.object({ message: z.string(), contact: z.string() }).nullable().default(null),
  /** The `createdAt` of the newest lost-mode command that ran here, in epoch milliseconds. */
  lostModeChangedAtMs: z.number().default(0),
  /** True from the removal of the data until the server acknowledges the erase. */
  isErased: z.boolean().default(false),
});

export type DeviceState = z.output<typeof deviceStateSchema>;

/** A locked device shows and caches nothing of the account. */
export function isDeviceLocked({ lostMode, isErased }: DeviceState): boolean {
  return lostMode !== null || isErased;
}

export function getTrackingMode({ lostMode }: DeviceState): TrackingMode {
  return lostMode === null ? 'normal' : 'lost';
}
