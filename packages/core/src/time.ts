export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the time from the ISO 8601 `timestamp` to `nowMs`; negative for a future timestamp. */
export function getAgeMs(timestamp: string, nowMs: number): number {
  return nowMs - Date.parse(timestamp);
}

export function floorToMinute(timestamp: string): string {
  return new Date(Math.floor(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS).toISOString();
}
