/**
 * Also true once the system clock is set back that far, so no interval waits for it to catch up.
 */
export function hasElapsed(durationMs: number, sinceMs: number): boolean {
  return Math.abs(Date.now() - sinceMs) >= durationMs;
}
