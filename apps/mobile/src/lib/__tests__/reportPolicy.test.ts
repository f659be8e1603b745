import { offsetCoordinates, SECOND_MS } from '@nearhand/core';

import { REPORT_POLICIES, shouldReportFix } from '../reportPolicy';

const LAST_FIX = { lat: 10, lng: 20, accuracyM: 10, observedAt: new Date(0).toISOString() };

it.each([
  { policy: 'normal', distanceM: 24, accuracyM: 10, elapsedS: 119, isReported: false },
  { policy: 'normal', distanceM: 26, accuracyM: 10, elapsedS: 1, isReported: true },
  { policy: 'normal', distanceM: 0, accuracyM: 10, elapsedS: 120, isReported: true },
  { policy: 'normal', distanceM: 60, accuracyM: 65, elapsedS: 25, isReported: false },
  { policy: 'normal', distanceM: 70, accuracyM: 65, elapsedS: 25, isReported: true },
  { policy: 'normal', distanceM: 0, accuracyM: 10, elapsedS: -3600, isReported: true },
  { policy: 'lost', distanceM: 11, accuracyM: 10, elapsedS: 1, isReported: true },
  { policy: 'lost', distanceM: 0, accuracyM: 10, elapsedS: 20, isReported: true },
])(
  'is $isReported under $policy for $distanceM m at accuracy $accuracyM m after $elapsedS s',
  ({ policy, distanceM, accuracyM, elapsedS, isReported }) => {
    const observedAt = new Date(elapsedS * SECOND_MS).toISOString();
    const fix = { ...offsetCoordinates(LAST_FIX, distanceM, 0), accuracyM, observedAt };

    expect(shouldReportFix(fix, LAST_FIX, REPORT_POLICIES[policy])).toBe(isReported);
  },
);

it('reports a precise fix that follows a coarse one', () => {
  expect(shouldReportFix(LAST_FIX, { ...LAST_FIX, accuracyM: 500 }, REPORT_POLICIES.normal)).toBe(
    true,
  );
});
