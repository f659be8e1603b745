/** Returns the ISO 8601 time that is `ageMs` before now. */
export function createTimestamp(ageMs = 0): string {
  return new Date(Date.now() - ageMs).toISOString();
}
