import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearhand/core';

import {
  formatAddress,
  formatDistance,
  formatDuration,
  formatLocationAge,
  joinDetails,
} from '../format';

const NOW_MS = Date.parse('2026-03-02T15:00:00Z');

it.each([
  [-MINUTE_MS, 'Now'],
  [59 * SECOND_MS, 'Now'],
  [4 * MINUTE_MS, '4 min ago'],
  [5 * HOUR_MS + 50 * MINUTE_MS, '5 hr ago'],
  [23 * HOUR_MS, '23 hr ago'],
  [25 * HOUR_MS, 'Last seen 1 day ago'],
  [2 * DAY_MS, 'Last seen 2 days ago'],
])('formats a location age of %i ms as "%s"', (ageMs, expectedText) => {
  expect(formatLocationAge(new Date(NOW_MS - ageMs).toISOString(), NOW_MS)).toBe(expectedText);
});

it.each([
  [3.24, '3.2 m'],
  [9.96, '10 m'],
  [243, '240 m'],
  [996, '1.0 km'],
  [1240, '1.2 km'],
  [9960, '10 km'],
])('formats a distance of %d m as "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [0, '1 min'],
  [11.2 * MINUTE_MS, '12 min'],
  [59.5 * MINUTE_MS, '1 hr'],
])('formats a duration of %d ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  ['At Home', 'At Home'],
  [null, '10.0005, -20.0000'],
])('formats an address with the label %j as "%s"', (label, expectedText) => {
  expect(formatAddress({ lat: 10.0005, lng: -20, label })).toBe(expectedText);
});

it('leaves absent details out of a subtitle', () => {
  expect(joinDetails('At Home', null, false, 'Now')).toBe('At Home · Now');
});
