import {
  getAgeMs,
  getDistanceM,
  isOnline,
  ONLINE_WINDOW_MS,
  type LocationFix,
} from '@nearhand/core';

const NEARBY_DISTANCE_M = 100;

export type ApproximatePosition = Pick<LocationFix, 'lat' | 'lng' | 'accuracyM'>;

/** Returns the distance that remains when both positions err toward each other. */
export function getMinDistanceM(first: ApproximatePosition, second: ApproximatePosition): number {
  return Math.max(0, getDistanceM(first, second) - first.accuracyM - second.accuracyM);
}

/** True when the distance is unknown, too. */
export function isWithinSoundRange(
  position: ApproximatePosition | null,
  currentFix: ApproximatePosition | null,
): boolean {
  return !position || !currentFix || getMinDistanceM(position, currentFix) <= NEARBY_DISTANCE_M;
}

export function isDeviceNearby(
  device: { lastSeenAt: string | null; location: ApproximatePosition | null },
  currentFix: ApproximatePosition | null,
  nowMs: number,
): boolean {
  return isOnline(device.lastSeenAt, nowMs) && isWithinSoundRange(device.location, currentFix);
}

export function isRecentContact(observedAt: string, nowMs: number): boolean {
  return Math.abs(getAgeMs(observedAt, nowMs)) <= ONLINE_WINDOW_MS;
}
