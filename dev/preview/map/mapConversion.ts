import type { Coordinates } from '@nearhand/core';

/** MapLibre's world is `512 * 2 ** zoom` points wide, so its zoom is one less than a `MapCamera`'s. */
export const ZOOM_OFFSET = 1;

export function convertToLngLat({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}
