import { expect, it } from 'vitest';

import { getBearingDeg, getDistanceM, offsetCoordinates } from '../geometry';

const CENTRE = { lat: 10, lng: 20 };

it.each([
  [CENTRE, CENTRE, 0],
  [CENTRE, { lat: 10.0005, lng: 20 }, 56],
  [CENTRE, { lat: 10.0017, lng: 20 }, 189],
  [{ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
])('the distance from %j to %j is %i m', (from, to, expected) => {
  expect(Math.round(getDistanceM(from, to))).toBe(expected);
});

it.each([
  [{ lat: 10.001, lng: 20 }, 0],
  [{ lat: 10, lng: 20.001 }, 90],
  [{ lat: 10, lng: 19.999 }, 270],
])('the bearing to %j is %i degrees', (to, expected) => {
  expect(getBearingDeg(CENTRE, to)).toBeCloseTo(expected, 1);
});

it('offsetCoordinates moves 1 km north', () => {
  expect(offsetCoordinates(CENTRE, 1000, 0)).toEqual({
    lat: expect.closeTo(10.009, 4),
    lng: expect.closeTo(20, 4),
  });
});
