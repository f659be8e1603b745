import type { Coordinates } from '@nearhand/core';
import Supercluster from 'supercluster';

import type { LocatedTarget } from '../targets/target';

const OVERLAP_DISTANCE = 46;

export interface PinCluster {
  id: string;
  center: Coordinates;
  targets: LocatedTarget[];
}

/** Groups the pins that overlap at `zoom`. A pin on its own is a cluster with its target's id. */
export function clusterTargets(targets: LocatedTarget[], zoom: number): PinCluster[] {
  // Supercluster works at whole zoom levels, so the radius absorbs the fraction.
  const level = Math.max(0, Math.floor(zoom));
  const radius = OVERLAP_DISTANCE / 2 ** (zoom - level);
  const index = new Supercluster<{ target: LocatedTarget }, object>({
    minZoom: level,
    maxZoom: level,
    radius,
    extent: 256,
  });

  index.load(
    targets.map((target) => ({
      type: 'Feature',
      properties: { target },
      geometry: { type: 'Point', coordinates: [target.location.lng, target.location.lat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], level).map(({ properties, geometry }) => {
    if ('target' in properties) {
      const { target } = properties;
      return { id: target.id, center: target.location, targets: [target] };
    }

    const members = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.target);
    const [lng = 0, lat = 0] = geometry.coordinates;
    return {
      id: `cluster-${members.map(({ id }) => id).sort()[0]}`,
      center: { lat, lng },
      targets: members,
    };
  });
}
