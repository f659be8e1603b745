import type { Circle, Coordinates } from '@nearhand/core';
import { useMemo, type ReactElement } from 'react';

import { fitCamera, getCircleExtremes, WORLD_CAMERA, type Viewport } from '../../lib/mapCamera';
import { createDotMarker, createMapCircle } from './markers';
import { ThemedMap } from './ThemedMap';

const MAX_ZOOM = 16.5;
const SURROUNDINGS_FACTOR = 1.6;

interface CircleMapProps {
  circle: Circle | null;
  viewport: Viewport;
  onCenterChange: (center: Coordinates) => void;
}

export function CircleMap({ circle, viewport, onCenterChange }: CircleMapProps): ReactElement {
  const camera = useMemo(
    () =>
      circle
        ? fitCamera(
            getCircleExtremes(circle, circle.radiusM * SURROUNDINGS_FACTOR),
            viewport,
            MAX_ZOOM,
          )
        : WORLD_CAMERA,
    [circle, viewport],
  );

  return (
    <ThemedMap
      camera={camera}
      markers={circle ? [createDotMarker(circle, 'The chosen place')] : []}
      circles={circle ? [createMapCircle(circle, circle.radiusM)] : []}
      onMapPress={onCenterChange}
    />
  );
}
