import { MINUTE_MS } from '@nearhand/core';

import { createFakeTag, type FakePeripheral } from '../../fakes/fakePeripherals';
import { INTERSECTIONS } from '../../map/intersections';
import { SAMPLE_ITEMS } from '../../seed/sampleItems';
import { HOME } from '../../seed/samplePeople';
import type { AcceleratedWalk } from '../phone/launchOptions';

export interface Scenario extends AcceleratedWalk {
  carriedPeripherals: FakePeripheral[];
}

export function createUnknownBeaconScenario(): Scenario {
  const { fellBaker, fellMasonic, haightMasonic } = INTERSECTIONS;

  return {
    waypoints: [fellBaker, fellMasonic, haightMasonic, HOME],
    durationMs: 20 * MINUTE_MS,
    // The app alerts once for each tag, so each run needs a new one.
    carriedPeripherals: [createFakeTag(crypto.randomUUID())],
  };
}

export function createSeparationScenario(): Scenario {
  return {
    waypoints: [SAMPLE_ITEMS.bike.position, HOME],
    durationMs: 7 * MINUTE_MS,
    carriedPeripherals: [],
  };
}
