import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { WORLD_CAMERA, type Viewport } from '../../lib/mapCamera';
import type { MapViewProps } from '../../platform/map';
import type { Target } from '../targets/target';
import { ClusterSheet } from './ClusterSheet';
import { MapOverlay } from './MapOverlay';
import { ThemedMap } from './ThemedMap';
import { useClusterPress } from './useClusterPress';
import { fitPins, useFollowingCamera } from './useFollowingCamera';
import { useMapContent } from './useMapContent';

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

  const { listedTargets, closeList, handleMarkerPress } = useClusterPress({
    clusters,
    viewport,
    moveCamera,
    onSelect,
  });

  return (
    <View className="absolute inset-0">
      <ThemedMap
        camera={camera}
        padding={padding}
        markers={markers}
        circles={circles}
        onMarkerPress={handleMarkerPress}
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
        <ClusterSheet targets={listedTargets} onSelect={onSelect} onClose={closeList} />
      )}
    </View>
  );
}
