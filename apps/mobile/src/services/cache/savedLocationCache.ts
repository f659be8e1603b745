import type { SavedLocation } from '@nearhand/core';

import { mergeHomePlace } from '../../lib/savedLocations';
import type { ResourceCache } from './resourceCache';

export function getCachedSavedLocations(cache: ResourceCache): SavedLocation[] {
  return mergeHomePlace(cache.getResource('user')?.homePlace, cache.getResource('savedLocations'));
}
