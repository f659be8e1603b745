import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { WORLD_CAMERA, type Viewport } from '../../lib/mapCamera';
import type { MapViewProps } from '../../platform/map';
import type { LocatedTarget, Target } from '../targets/target';
import { ClusterSheet } from './ClusterSheet';
import { MapOverlay } from './MapOverlay';
import { clusterTargets } from './pinClusters';
import { ThemedMap } from './ThemedMap';
import { fitPins, useFollowingCamera } from './useFollowingCamera';
import { useMapContent } from './useMapContent';

const MAX_CLUSTER_ZOOM = 18;

export interface TargetMapProps {
  /** Names the set of `targets`. The camera fits them anew when it changes. */
  listKey: string;
  targets: Target[];
  selectedId: string | undefined;
  padding: MapViewProps['padding'];
  /** The size of the part of the map that `padding` leaves visible. */
  viewport: Viewport;
  buttons?: ReactNode;
  onSelect: (targetId: string) => void;
}

export function TargetMap({
  listKey,
  targets,
  selectedId,
  padding,
  viewport,
  buttons,
  onSelect,
}: TargetMapProps): ReactElement {
  const currentFix = useCurrentFix();
  const [zoom, setZoom] = useState(WORLD_CAMERA.zoom);
  const [listedTargets, setListedTargets] = useState<LocatedTarget[] | null>(null);
  const { clusters, markers, circles, focusPoints } = useMapContent(targets, selectedId, zoom);
  const { camera, moveCamera, stopFollowing } = useFollowingCamera(
    selectedId ?? listKey,
    focusPoints,
    viewport,
  );

  // Clusters follow a requested camera at once, without waiting for the map to finish moving.
  const [clusteredCamera, setClusteredCamera] = useState(WORLD_CAMERA);
  if (clusteredCamera !== camera) {
    setClusteredCamera(camera);
    setZoom(camera.zoom);
  }

  function openMarker(markerId: string): void {
    const members = clusters.find(({ id }) => id === markerId)?.targets ?? [];
    const expandedCamera = fitPins(
      members.map(({ location }) => location),
      viewport,
      MAX_CLUSTER_ZOOM,
    );

    if (members.length === 1) {
      onSelect(markerId);
    } else if (clusterTargets(members, expandedCamera.zoom).length > 1) {
      moveCamera(expandedCamera);
    } else if (members.length > 1) {
      setListedTargets(members);
    }
  }

  return (
    <View className="absolute inset-0">
      <ThemedMap
        camera={camera}
        padding={padding}
        markers={markers}
        circles={circles}
        onMarkerPress={openMarker}
        onCameraChange={(movedCamera) => setZoom(movedCamera.zoom)}
        onPan={stopFollowing}
      />
      <MapOverlay>
        {buttons}
        {currentFix && (
          <IconButton
            variant="floating"
            icon="navigate"
            color="link"
            label="Show my location"
            onPress={() => moveCamera(fitPins([currentFix], viewport))}
          />
        )}
      </MapOverlay>
      {listedTargets && (
        <ClusterSheet
          targets={listedTargets}
          onSelect={onSelect}
          onClose={() => setListedTargets(null)}
        />
      )}
    </View>
  );
}
