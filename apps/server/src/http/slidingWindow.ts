import { getAgeMs } from '@nearhand/core';

export interface SlidingWindow {
  maxCount: number;
  windowMs: number;
}

/** Returns the time until the window allows another event, or 0. `timestamps` are newest first. */
export function getRetryDelayMs(
  timestamps: string[],
  { maxCount, windowMs }: SlidingWindow,
  nowMs: number,
): number {
  const limitingTimestamp = timestamps[maxCount - 1];
  if (limitingTimestamp === undefined) {
    return 0;
  }

  return Math.max(0, windowMs - getAgeMs(limitingTimestamp, nowMs));
}
