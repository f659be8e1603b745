import { getDistanceM, type Circle, type Coordinates, type SavedLocation } from '@nearhand/core';

const NEAR_DISTANCE_M = 500;

/** The `id` under which the user's `homePlace` is listed with the saved locations. */
export const HOME_LOCATION_ID = 'home';

export function mergeHomePlace(
  homePlace: Circle | null | undefined,
  savedLocations: SavedLocation[] = [],
): SavedLocation[] {
  return homePlace
    ? [{ ...homePlace, id: HOME_LOCATION_ID, name: 'Home' }, ...savedLocations]
    : savedLocations;
}

export function isInsideCircle(point: Coordinates, circle: Circle): boolean {
  return getDistanceM(point, circle) <= circle.radiusM;
}

/** Returns "At Home" inside a saved location, "Near Home" close to one, and otherwise null. */
export function getLocationLabel(
  point: Coordinates,
  savedLocations: SavedLocation[],
): string | null {
  const sortedLocations = [...savedLocations].sort(
    (first, second) => getDistanceM(point, first) - getDistanceM(point, second),
  );

  const enclosingLocation = sortedLocations.find((location) => isInsideCircle(point, location));
  if (enclosingLocation) {
    return `At ${enclosingLocation.name}`;
  }

  const [nearestLocation] = sortedLocations;
  if (nearestLocation && getDistanceM(point, nearestLocation) <= NEAR_DISTANCE_M) {
    return `Near ${nearestLocation.name}`;
  }
  return null;
}
