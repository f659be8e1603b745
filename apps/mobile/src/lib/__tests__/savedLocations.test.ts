import { offsetCoordinates } from '@nearhand/core';

import { getLocationLabel, mergeHomePlace } from '../savedLocations';

const HOME = { lat: 10, lng: 20, radiusM: 100 };

it.each([
  [90, 'At Home'],
  [490, 'Near Home'],
  [510, null],
])('labels a point %i m from home as %j', (distanceM, expectedLabel) => {
  expect(getLocationLabel(offsetCoordinates(HOME, distanceM, 0), mergeHomePlace(HOME))).toBe(
    expectedLabel,
  );
});

it('prefers an enclosing circle to a nearer centre', () => {
  const campus = {
    ...offsetCoordinates(HOME, 1000, 0),
    radiusM: 900,
    id: 'campus',
    name: 'Campus',
  };

  const label = getLocationLabel(offsetCoordinates(HOME, 200, 0), mergeHomePlace(HOME, [campus]));

  expect(label).toBe('At Campus');
});
