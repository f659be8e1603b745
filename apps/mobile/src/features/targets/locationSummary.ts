import { getDistanceM, type Coordinates, type TargetLocation } from '@nearhand/core';

import { formatAge, formatDistance, formatLocationAge, joinDetails } from '../../lib/format';

export const UNKNOWN_VALUE = '–';

export interface Statistic {
  label: string;
  value: string;
}

/** GPS cannot resolve less, so a smaller figure would be noise. */
const MIN_SHOWN_DISTANCE_M = 10;

export function describeDistance(
  location: Coordinates | null,
  currentFix: Coordinates | null,
): string | null {
  if (!location || !currentFix) {
    return null;
  }
  const distanceM = getDistanceM(location, currentFix);
  return distanceM < MIN_SHOWN_DISTANCE_M ? 'With you' : formatDistance(distanceM);
}

export function getLocationStatistics(
  location: TargetLocation | null,
  currentFix: Coordinates | null,
  nowMs: number,
): Statistic[] {
  return [
    { label: 'Distance', value: describeDistance(location, currentFix) ?? UNKNOWN_VALUE },
    { label: 'Seen', value: location ? formatAge(location.observedAt, nowMs) : UNKNOWN_VALUE },
  ];
}

export function summarizeLocation(
  location: { label?: string | null; observedAt: string } | null,
  nowMs: number,
): string {
  return location
    ? joinDetails(location.label, formatLocationAge(location.observedAt, nowMs))
    : 'No location';
}
