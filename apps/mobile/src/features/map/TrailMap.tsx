import type { Coordinates } from '@nearhand/core';
import type { ReactElement } from 'react';

import type { Viewport } from '../../lib/mapCamera';
import type { MapMarker } from '../../platform/map';
import { FIXED_COLORS } from '../../theme/tokens';
import { ThemedMap } from './ThemedMap';
import { useFollowingCamera } from './useFollowingCamera';

const MAX_DRAWN_POINTS = 2000;

interface TrailMapProps {
  points: Coordinates[];
  marker: MapMarker;
  viewport: Viewport;
}

export function TrailMap({ points, marker, viewport }: TrailMapProps): ReactElement {
  const stride = Math.ceil(points.length / MAX_DRAWN_POINTS);
  const drawnPoints = points.filter((_point, index) => (points.length - 1 - index) % stride === 0);
  const { camera, stopFollowing } = useFollowingCamera('trail', drawnPoints, viewport);

  return (
    <ThemedMap
      camera={camera}
      markers={[marker]}
      polylines={[
        { id: 'outline', points: drawnPoints, color: FIXED_COLORS.white, width: 7 },
        { id: 'trail', points: drawnPoints, color: FIXED_COLORS.primary, width: 4 },
      ]}
      onPan={stopFollowing}
    />
  );
}
