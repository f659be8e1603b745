import { offsetCoordinates } from '@nearhand/core';

import { getCompassDisabledReason, getCompassState } from '../compassState';

const CURRENT_FIX = { lat: 10, lng: 20, accuracyM: 10 };

function buildPosition(distanceM, bearingDeg, accuracyM = 10) {
  return { ...offsetCoordinates(CURRENT_FIX, distanceM, bearingDeg), accuracyM };
}

it.each([
  [90, 0, 90],
  [10, 350, 20],
  [350, 10, -20],
])(
  'turns a bearing of %i at a heading of %i into an azimuth of %i',
  (bearingDeg, headingDeg, expectedDeg) => {
    const state = getCompassState(buildPosition(200, bearingDeg), CURRENT_FIX, headingDeg);

    expect(state.azimuthDeg).toBeCloseTo(expectedDeg, 1);
  },
);

it('does not point when the accuracy radius exceeds the distance', () => {
  expect(getCompassState(buildPosition(200, 0, 500), CURRENT_FIX, 0).title).toBe("Can't point");
});

it('does not point without a compass heading', () => {
  expect(getCompassState(buildPosition(200, 0), CURRENT_FIX, null).type).toBe('noSignal');
});

it('is unavailable beyond walking distance', () => {
  expect(getCompassDisabledReason(buildPosition(5000, 0), CURRENT_FIX)).toBe('Too far to walk');
});
