import type { Coordinates } from '@nearhand/core';
import { useState } from 'react';

import { fitCamera, isPointVisible, WORLD_CAMERA, type Viewport } from '../../lib/mapCamera';
import type { MapCamera } from '../../platform/map';

// Room for a pin above its coordinates, and for the buttons at the right.
const FIT_MARGIN = { width: 184, height: 80 };
const MIN_FIT_SIZE = 40;
const MAX_FIT_ZOOM = 16.5;

export function fitPins(
  points: Coordinates[],
  viewport: Viewport,
  maxZoom = MAX_FIT_ZOOM,
): MapCamera {
  const width = Math.max(viewport.width - FIT_MARGIN.width, MIN_FIT_SIZE);
  const height = Math.max(viewport.height - FIT_MARGIN.height, MIN_FIT_SIZE);
  return fitCamera(points, { width, height }, maxZoom);
}

interface FollowingCamera {
  camera: MapCamera;
  /** Stops following until `subjectKey` changes. */
  stopFollowing: () => void;
  moveCamera: (camera: MapCamera) => void;
}

/**
 * Fits `points` when `subjectKey` changes. Until the user moves the map, it fits them again when
 * their number or the viewport changes, or when one of them nears the edge.
 */
export function useFollowingCamera(
  subjectKey: string,
  points: Coordinates[],
  viewport: Viewport,
): FollowingCamera {
  const layoutKey = `${points.length} ${viewport.width} ${viewport.height}`;
  const [state, setState] = useState({
    camera: WORLD_CAMERA,
    subjectKey: '',
    layoutKey,
    isFollowing: true,
  });

  const safeArea = {
    width: viewport.width - FIT_MARGIN.width / 2,
    height: viewport.height - FIT_MARGIN.height / 2,
  };
  const fittedCamera = fitPins(points, viewport);
  const isOutOfView = points.some(
    (point) =>
      !isPointVisible(point, state.camera, safeArea) &&
      isPointVisible(point, fittedCamera, safeArea),
  );
  const needsFit =
    state.subjectKey !== subjectKey ||
    (state.isFollowing && (state.layoutKey !== layoutKey || isOutOfView));

  if (needsFit && points.length > 0) {
    setState({ camera: fittedCamera, subjectKey, layoutKey, isFollowing: true });
  }

  return {
    camera: state.camera,
    stopFollowing: () =>
      setState((current) => (current.isFollowing ? { ...current, isFollowing: false } : current)),
    moveCamera: (camera) => setState((current) => ({ ...current, camera, isFollowing: false })),
  };
}
