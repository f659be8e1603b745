export interface Clock {
  getNowMs: () => number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };

/** Returns the ISO 8601 time that is `offsetMs` after the current time. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getNowMs() + offsetMs).toISOString();
}

/** Returns `timestamp` in UTC, or the time `nowMs` if `timestamp` is later. */
export function clampTimestamp(timestamp: string, nowMs: number): string {
  return new Date(Math.min(Date.parse(timestamp), nowMs)).toISOString();
}
