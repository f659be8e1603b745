import type { LocationFix, LocationReport } from '@nearhand/core';

import { generateId } from '../../lib/generateId';
import { getLocationLabel } from '../../lib/savedLocations';
import type { ResourceCache } from '../cache/resourceCache';
import { getCachedSavedLocations } from '../cache/savedLocationCache';

export function createLocationReport(fix: LocationFix, cache: ResourceCache): LocationReport {
  return { ...fix, id: generateId(), label: getLocationLabel(fix, getCachedSavedLocations(cache)) };
}
