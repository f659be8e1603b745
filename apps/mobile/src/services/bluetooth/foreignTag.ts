import type { ResourceCache } from '../cache/resourceCache';
import type { BeaconObservation } from './beaconObservation';

/**
 * True for a tag that is neither owned by nor shared with the user. False until the items are
 * known.
 */
export function isForeignTag({ kind, beaconId }: BeaconObservation, cache: ResourceCache): boolean {
  const items = cache.getResource('items');
  return kind === 'tag' && items !== undefined && items.every((item) => item.beaconId !== beaconId);
}
