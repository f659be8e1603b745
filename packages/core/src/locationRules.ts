import { MAX_CLOCK_SKEW_MS, ONLINE_WINDOW_MS, STALE_LOCATION_AGE_MS } from './limits';
import type { LocationFix, ReportRejectionCode } from './schemas/location';
import { getAgeMs } from './time';

// Half of the Earth's circumference: a larger radius has no meaning.
const MAX_ACCURACY_M = 20_000_000;

/** True when `timestamp` is further ahead of `nowMs` than clock skew explains. */
export function isFutureTimestamp(timestamp: string, nowMs: number): boolean {
  return getAgeMs(timestamp, nowMs) < -MAX_CLOCK_SKEW_MS;
}

/** Returns the reason that `fix` must not be stored or shown, or null for a valid fix. */
export function getFixRejectionCode(fix: LocationFix, nowMs: number): ReportRejectionCode | null {
  const isAccuracyInRange = fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURACY_M;
  const areCoordinatesInRange = Math.abs(fix.lat) <= 90 && Math.abs(fix.lng) <= 180;
  if (!isAccuracyInRange || !areCoordinatesInRange) {
    return 'out_of_range';
  }
  // Receivers without a fix report exactly (0, 0).
  if (fix.lat === 0 && fix.lng === 0) {
    return 'zero_coordinates';
  }
  if (isFutureTimestamp(fix.observedAt, nowMs)) {
    return 'future_timestamp';
  }
  return null;
}

export function isOnline(lastSeenAt: string | null, nowMs: number): boolean {
  return lastSeenAt !== null && getAgeMs(lastSeenAt, nowMs) <= ONLINE_WINDOW_MS;
}

export function isLocationStale(observedAt: string, nowMs: number): boolean {
  return getAgeMs(observedAt, nowMs) > STALE_LOCATION_AGE_MS;
}

type Observation = Pick<LocationFix, 'observedAt'>;

export function isNewerObservation(candidate: Observation, current: Observation | null): boolean {
  return current === null || Date.parse(candidate.observedAt) > Date.parse(current.observedAt);
}
