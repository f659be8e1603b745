import { offsetCoordinates, type Coordinates } from '@nearhand/core';

import type { MapCamera } from '../platform/map';

const WORLD_SIZE = 256;
const MAX_MERCATOR_LAT = 85;

export interface Viewport {
  width: number;
  height: number;
}

/**
 * Returns Web Mercator points at zoom 0, on the copy of the world that is nearest `referenceLng`.
 */
function projectCoordinates(
  { lat, lng }: Coordinates,
  referenceLng: number,
): { x: number; y: number } {
  const unwrappedLng = lng - 360 * Math.round((lng - referenceLng) / 360);
  const latRad = (Math.min(Math.max(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT) * Math.PI) / 180;
  return {
    x: (unwrappedLng / 360) * WORLD_SIZE,
    y: (Math.asinh(Math.tan(latRad)) / (2 * Math.PI)) * WORLD_SIZE,
  };
}

function unprojectPoint(x: number, y: number): Coordinates {
  const lng = (x / WORLD_SIZE) * 360;
  const latRad = Math.atan(Math.sinh((y / WORLD_SIZE) * 2 * Math.PI));
  return { lat: (latRad * 180) / Math.PI, lng: lng - 360 * Math.round(lng / 360) };
}

export const WORLD_CAMERA: MapCamera = { center: { lat: 25, lng: 0 }, zoom: 1 };

/** Returns the closest camera, up to `maxZoom`, that shows all of `points` in `viewport`. */
export function fitCamera(points: Coordinates[], viewport: Viewport, maxZoom: number): MapCamera {
  const referenceLng = points[0]?.lng;
  if (referenceLng === undefined) {
    return WORLD_CAMERA;
  }

  const projectedPoints = points.map((point) => projectCoordinates(point, referenceLng));
  const xValues = projectedPoints.map(({ x }) => x);
  const yValues = projectedPoints.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  // A sheet that covers the map leaves a viewport of no size.
  const scale = Math.min(
    Math.max(1, viewport.width) / (maxX - minX),
    Math.max(1, viewport.height) / (maxY - minY),
  );

  return {
    center: unprojectPoint((minX + maxX) / 2, (minY + maxY) / 2),
    zoom: Math.max(0, Math.min(Math.log2(scale), maxZoom)),
  };
}

export function isPointVisible(point: Coordinates, camera: MapCamera, viewport: Viewport): boolean {
  const center = projectCoordinates(camera.center, camera.center.lng);
  const { x, y } = projectCoordinates(point, camera.center.lng);
  const scale = 2 ** camera.zoom;

  return (
    Math.abs(x - center.x) * scale <= viewport.width / 2 &&
    Math.abs(y - center.y) * scale <= viewport.height / 2
  );
}

/** Returns the northern, eastern, southern and western points of a circle. */
export function getCircleExtremes(center: Coordinates, radiusM: number): Coordinates[] {
  return [0, 90, 180, 270].map((bearingDeg) => offsetCoordinates(center, radiusM, bearingDeg));
}
