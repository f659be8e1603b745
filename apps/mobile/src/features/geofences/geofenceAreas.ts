import type { Circle, Person, SavedLocation } from '@nearhand/core';

import { HOME_LOCATION_ID } from '../../lib/savedLocations';
import { createCircle } from '../map/CirclePicker';

export const MAP_AREA_KEY = 'map';

export interface GeofenceArea {
  key: string;
  label: string;
  /** Appears in the notifications of both people. */
  name: string | null;
  circle: Circle;
}

export function createMapArea(circle: Circle): GeofenceArea {
  return { key: MAP_AREA_KEY, label: 'Point on the map', name: null, circle };
}

/** Lists the ready-made places for a geofence on `person`, the likeliest first. */
export function listGeofenceAreas(
  { homePlace, location }: Person,
  savedLocations: SavedLocation[],
): GeofenceArea[] {
  const areas = savedLocations.map((savedLocation): GeofenceArea => ({
    key: savedLocation.id,
    label: savedLocation.id === HOME_LOCATION_ID ? 'My home' : savedLocation.name,
    name: savedLocation.name,
    circle: createCircle(savedLocation, savedLocation.radiusM),
  }));

  if (homePlace) {
    areas.unshift({ key: 'subjectHome', label: 'Their home', name: 'Home', circle: homePlace });
  }
  if (location) {
    areas.push({
      key: 'subjectLocation',
      label: 'Where they are now',
      name: null,
      circle: createCircle(location),
    });
  }
  return areas;
}
