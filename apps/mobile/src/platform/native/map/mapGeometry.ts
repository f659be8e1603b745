import type { Coordinates } from '@nearhand/core';
import type { Camera, LatLng, Region } from 'react-native-maps';

import type { MapCamera } from '../../map';

const WORLD_WIDTH_AT_ZOOM_ZERO = 256;
// Apple Maps fits the whole region. With a negligible height, its width alone sets the zoom.
const REGION_ASPECT_RATIO = 0.001;

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function convertToGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Apple Maps has no zoom level, so its camera is set through a region. */
export function convertToRegion({ center, zoom }: MapCamera, mapWidth: number): Region {
  const worldWidth = WORLD_WIDTH_AT_ZOOM_ZERO * 2 ** zoom;
  const longitudeDelta = 360 * Math.min(mapWidth / worldWidth, 1);

  return {
    ...convertToLatLng(center),
    longitudeDelta,
    latitudeDelta: longitudeDelta * REGION_ASPECT_RATIO,
  };
}

export function getRegionZoom({ longitudeDelta }: Region, mapWidth: number): number {
  const worldWidth = (mapWidth * 360) / longitudeDelta;
  return Math.log2(worldWidth / WORLD_WIDTH_AT_ZOOM_ZERO);
}
