import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';

import type { Coordinates } from './schemas/location';

const DISTANCE_RESOLUTION_M = 0.01;

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, DISTANCE_RESOLUTION_M);
}

/** Returns the initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  return getGreatCircleBearing(from, to);
}

export function offsetCoordinates(
  origin: Coordinates,
  distanceM: number,
  bearingDeg: number,
): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(origin, distanceM, bearingDeg);
  return { lat: latitude, lng: longitude };
}
