import { DAY_MS, getAgeMs, MINUTE_MS, type LocationFix } from '@nearhand/core';

import { getMinDistanceM } from './nearby';

const MIN_SEPARATE_LOCATION_COUNT = 3;
const MIN_TRAIL_DURATION_MS = 15 * MINUTE_MS;
const MIN_TRAIL_EXTENT_M = 400;
const SEPARATE_LOCATION_DISTANCE_M = 100;
const STATIONARY_SAMPLE_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_TRAIL_LENGTH = 40;

export const TRAIL_WINDOW_MS = DAY_MS;
/** A stay at one location keeps only its first and its latest fix. */
export const MAX_FIXES_PER_STAY = 2;

function areSeparate(first: LocationFix, second: LocationFix): boolean {
  return getMinDistanceM(first, second) >= SEPARATE_LOCATION_DISTANCE_M;
}

/**
 * A trail holds the phone's fixes at which it heard one beacon, oldest first.
 * Returns `trail` itself when `fix` adds nothing to it.
 */
export function extendTrail(trail: LocationFix[], fix: LocationFix): LocationFix[] {
  const nowMs = Date.parse(fix.observedAt);
  const lastFix = trail.at(-1);
  if (
    lastFix &&
    !areSeparate(lastFix, fix) &&
    getAgeMs(lastFix.observedAt, nowMs) < STATIONARY_SAMPLE_INTERVAL_MS
  ) {
    return trail;
  }

  const recentFixes = trail.filter(
    ({ observedAt }) => getAgeMs(observedAt, nowMs) <= TRAIL_WINDOW_MS,
  );
  const previousFix = recentFixes.at(-MAX_FIXES_PER_STAY);
  if (lastFix && previousFix && !areSeparate(previousFix, fix) && !areSeparate(lastFix, fix)) {
    return [...recentFixes.slice(0, -1), fix];
  }
  // Thinning keeps the start of a long trail, which the duration depends on.
  if (recentFixes.length >= MAX_TRAIL_LENGTH) {
    return [...recentFixes.filter((_fix, index) => index % 2 === 0), fix];
  }
  return [...recentFixes, fix];
}

export function countSeparateLocations(trail: LocationFix[]): number {
  const locations: LocationFix[] = [];
  for (const fix of trail) {
    if (locations.every((location) => areSeparate(location, fix))) {
      locations.push(fix);
    }
  }
  return locations.length;
}

export function getTrailDurationMs(trail: LocationFix[]): number {
  const timesMs = trail.map((fix) => Date.parse(fix.observedAt));
  return Math.max(...timesMs) - Math.min(...timesMs);
}

/** Returns the distance between the two fixes that are farthest apart. */
export function getTrailExtentM(trail: LocationFix[]): number {
  return Math.max(...trail.flatMap((from) => trail.map((to) => getMinDistanceM(from, to))));
}

export function isTravellingWithPhone(trail: LocationFix[]): boolean {
  return (
    countSeparateLocations(trail) >= MIN_SEPARATE_LOCATION_COUNT &&
    getTrailDurationMs(trail) >= MIN_TRAIL_DURATION_MS &&
    getTrailExtentM(trail) >= MIN_TRAIL_EXTENT_M
  );
}
