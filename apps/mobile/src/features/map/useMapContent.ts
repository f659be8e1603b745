import type { Coordinates } from '@nearhand/core';
import { useMemo } from 'react';

import { useNowMs } from '../../context/ClockProvider';
import { useViewer } from '../../context/serviceContexts';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { getCircleExtremes } from '../../lib/mapCamera';
import type { MapCircle, MapMarker } from '../../platform/map';
import { isLocated, type Target } from '../targets/target';
import {
  createClusterMarker,
  createDotMarker,
  createMapCircle,
  createTargetMarker,
} from './markers';
import { clusterTargets, type PinCluster } from './pinClusters';

interface MapContent {
  clusters: PinCluster[];
  markers: MapMarker[];
  circles: MapCircle[];
  /** The points that the camera should show. */
  focusPoints: Coordinates[];
}

export function useMapContent(
  targets: Target[],
  selectedId: string | undefined,
  zoom: number,
): MapContent {
  const nowMs = useNowMs();
  const currentFix = useCurrentFix();
  const { deviceId } = useViewer();
  // This phone is the blue dot, so it needs no pin.
  const hiddenId = currentFix ? deviceId : null;

  const pinnedTargets = useMemo(
    () => targets.filter(isLocated).filter(({ id }) => id !== selectedId && id !== hiddenId),
    [targets, selectedId, hiddenId],
  );
  const clusters = useMemo(() => clusterTargets(pinnedTargets, zoom), [pinnedTargets, zoom]);
  const markers = clusters.map((cluster) => createClusterMarker(cluster, nowMs));
  const ownMarkers = currentFix ? [createDotMarker(currentFix, 'Your location')] : [];

  const selectedTarget = targets.filter(isLocated).find(({ id }) => id === selectedId);
  if (!selectedTarget) {
    const focusPoints = [
      ...pinnedTargets.map(({ location }) => location),
      ...ownMarkers.map(({ coordinates }) => coordinates),
    ];
    return { clusters, focusPoints, markers: [...ownMarkers, ...markers], circles: [] };
  }

  const { location } = selectedTarget;
  return {
    clusters,
    markers: [...ownMarkers, ...markers, createTargetMarker(selectedTarget, nowMs, true)],
    circles: [createMapCircle(location, location.accuracyM)],
    focusPoints: getCircleExtremes(location, location.accuracyM),
  };
}
