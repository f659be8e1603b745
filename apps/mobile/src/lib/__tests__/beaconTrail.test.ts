import { MINUTE_MS, offsetCoordinates } from '@nearhand/core';

import { extendTrail, isTravellingWithPhone } from '../beaconTrail';

/** Returns the trail of fixes that lie `distancesM` north of one point, `intervalMin` apart. */
function buildTrail(distancesM, intervalMin, accuracyM = 10) {
  const fixes = distancesM.map((distanceM, index) => ({
    ...offsetCoordinates({ lat: 10, lng: 20 }, distanceM, 0),
    accuracyM,
    observedAt: new Date(index * intervalMin * MINUTE_MS).toISOString(),
  }));
  return fixes.reduce(extendTrail, []);
}

it.each([
  ['3 locations over 16 minutes and 450 m', true, buildTrail([0, 200, 450], 8)],
  ['only 2 locations', false, buildTrail([0, 10, 450], 8)],
  ['only 14 minutes', false, buildTrail([0, 200, 450], 7)],
  ['only 350 m', false, buildTrail([0, 175, 350], 8)],
  ['distances within the accuracy', false, buildTrail([0, 200, 450], 8, 300)],
  ['fixes more than a day apart', false, buildTrail([0, 200, 450], 25 * 60)],
])('classifies %s as travelling: %s', (_description, isTravelling, trail) => {
  expect(isTravellingWithPhone(trail)).toBe(isTravelling);
});

it('keeps two fixes of a long stay', () => {
  expect(buildTrail(Array(100).fill(0), 3)).toHaveLength(2);
});

it('bounds the trail of a long journey', () => {
  const distancesM = Array.from({ length: 500 }, (_value, index) => index * 200);

  expect(buildTrail(distancesM, 1).length).toBeLessThanOrEqual(40);
});
