import { useStateUntilBlur } from '../../hooks/useStateUntilBlur';
import type { Viewport } from '../../lib/mapCamera';
import type { MapCamera } from '../../platform/map';
import type { LocatedTarget } from '../targets/target';
import { clusterTargets, type PinCluster } from './pinClusters';
import { fitPins } from './useFollowingCamera';

const MAX_CLUSTER_ZOOM = 18;

interface ClusterPressOptions {
  clusters: PinCluster[];
  viewport: Viewport;
  moveCamera: (camera: MapCamera) => void;
  onSelect: (targetId: string) => void;
}

interface ClusterPress {
  /** The targets of a pressed cluster that no zoom level separates. */
  listedTargets: LocatedTarget[] | null;
  closeList: () => void;
  handleMarkerPress: (markerId: string) => void;
}

/** A press selects a single pin, zooms in on a cluster, or lists the cluster's targets. */
export function useClusterPress({
  clusters,
  viewport,
  moveCamera,
  onSelect,
}: ClusterPressOptions): ClusterPress {
  const [listedTargets, setListedTargets] = useStateUntilBlur<LocatedTarget[] | null>(null);

  function handleMarkerPress(markerId: string): void {
    const members = clusters.find(({ id }) => id === markerId)?.targets ?? [];
    const locations = members.map(({ location }) => location);
    const expandedCamera = fitPins(locations, viewport, MAX_CLUSTER_ZOOM);

    if (members.length === 1) {
      onSelect(markerId);
    } else if (clusterTargets(members, expandedCamera.zoom).length > 1) {
      moveCamera(expandedCamera);
    } else if (members.length > 1) {
      setListedTargets(members);
    }
  }

  return { listedTargets, handleMarkerPress, closeList: () => setListedTargets(null) };
}
