import { getDistanceM, offsetCoordinates, type Coordinates } from '@nearhand/core';
import { expect, it } from 'vitest';

import { createRoundTrip, interpolatePath } from '../pathGeometry';

const START = { lat: 10, lng: 20 };
const END = offsetCoordinates(START, 60, 45);

function listDistancesM(positions: Coordinates[]) {
  return positions.map((position) => Math.round(getDistanceM(START, position)));
}

it('divides a path into equal steps within the step length', () => {
  expect(listDistancesM(interpolatePath([START, END], 25))).toEqual([0, 20, 40, 60]);
});

it('keeps a single waypoint', () => {
  expect(interpolatePath([START], 25)).toEqual([START]);
});

it('pauses at each end of a round trip', () => {
  expect(listDistancesM(createRoundTrip([START, END], 40, 1))).toEqual([
    0, 30, 60, 60, 60, 30, 0, 0,
  ]);
});
