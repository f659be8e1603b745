import { expect, it } from 'vitest';

import {
  getFixRejectionCode,
  isLocationStale,
  isNewerObservation,
  isOnline,
} from '../locationRules';
import { floorToMinute, HOUR_MS, MINUTE_MS } from '../time';

const NOW_MS = Date.parse('2030-01-01T12:00:00Z');

function getPastTimestamp(ageMs: number) {
  return new Date(NOW_MS - ageMs).toISOString();
}

it.each([
  [{ lat: -90, lng: 180 }, null],
  [{ lat: 0, lng: 20 }, null],
  [{ lat: 0, lng: 0 }, 'zero_coordinates'],
  [{ lat: 91 }, 'out_of_range'],
  [{ accuracyM: NaN }, 'out_of_range'],
  [{ observedAt: getPastTimestamp(-5 * MINUTE_MS) }, null],
  [{ observedAt: getPastTimestamp(-5 * MINUTE_MS - 1) }, 'future_timestamp'],
])('getFixRejectionCode of %j is %s', (overrides, expected) => {
  const fix = { lat: 10, lng: 20, accuracyM: 5, observedAt: getPastTimestamp(0), ...overrides };

  expect(getFixRejectionCode(fix, NOW_MS)).toBe(expected);
});

it.each([
  [23, false],
  [25, true],
])('a location of %i hours is stale: %s', (ageHours, expected) => {
  expect(isLocationStale(getPastTimestamp(ageHours * HOUR_MS), NOW_MS)).toBe(expected);
});

it('a device that was never seen is offline', () => {
  expect(isOnline(null, NOW_MS)).toBe(false);
});

it('isNewerObservation compares instants across time zones', () => {
  const current = { observedAt: '2030-01-01T12:00:00Z' };

  expect(isNewerObservation({ observedAt: '2030-01-01T13:00:00+02:00' }, current)).toBe(false);
});

it('floorToMinute removes the seconds', () => {
  expect(floorToMinute('2030-01-01T12:00:59.999Z')).toBe('2030-01-01T12:00:00.000Z');
});
