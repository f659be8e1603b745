import { getBearingDeg, getDistanceM } from '@nearhand/core';

import { formatDistance } from '../../lib/format';
import { getMinDistanceM, type ApproximatePosition } from '../../lib/nearby';
import { describeDirection, normalizeAngleDeg } from './direction';
import type { FinderState } from './finderState';

const WALKING_DISTANCE_M = 2000;
const RING_RANGE_M = 500;
const MAX_ARRIVAL_UNCERTAINTY_M = 40;

export function getCompassDisabledReason(
  location: ApproximatePosition | null,
  currentFix: ApproximatePosition | null,
): string | null {
  if (location === null) {
    return 'No location';
  }
  return currentFix && getMinDistanceM(currentFix, location) > WALKING_DISTANCE_M
    ? 'Too far to walk'
    : null;
}

export function getCompassState(
  location: ApproximatePosition | null,
  currentFix: ApproximatePosition | null,
  headingDeg: number | null,
): FinderState {
  if (location === null) {
    return {
      type: 'noSignal',
      title: 'No location',
      description: 'There is nowhere to point to right now.',
    };
  }
  if (currentFix === null) {
    return { type: 'noSignal', title: 'Locating you', description: 'This works best outdoors.' };
  }

  const distanceM = getDistanceM(currentFix, location);
  const uncertaintyM = currentFix.accuracyM + location.accuracyM;
  // While the accuracy circles overlap, the true bearing can be any angle.
  if (distanceM <= uncertaintyM) {
    const range = formatDistance(distanceM + uncertaintyM);
    return uncertaintyM <= MAX_ARRIVAL_UNCERTAINTY_M
      ? {
          type: 'arrived',
          title: 'Look around',
          description: `You're within ${range}, too close to point.`,
        }
      : {
          type: 'noSignal',
          title: "Can't point",
          description: `The location isn't accurate enough. It's somewhere within ${range}.`,
        };
  }
  if (headingDeg === null) {
    return {
      type: 'noSignal',
      title: `${formatDistance(distanceM)} away`,
      description: 'Move your phone in a figure of eight to set its compass.',
    };
  }

  const azimuthDeg = normalizeAngleDeg(getBearingDeg(currentFix, location) - headingDeg);
  const proximity = Math.max(0, 1 - distanceM / RING_RANGE_M);
  return {
    type: 'direction',
    azimuthDeg,
    distanceM,
    proximity,
    description: describeDirection(azimuthDeg),
  };
}
