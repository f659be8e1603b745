import { offsetCoordinates, SECOND_MS } from '@nearhand/core';

import { isDeviceNearby } from '../nearby';

const PHONE_FIX = { lat: 10, lng: 20, accuracyM: 20 };

it.each([
  { distanceM: 135, offlineS: 0, isNearby: true },
  { distanceM: 145, offlineS: 0, isNearby: false },
  { distanceM: 0, offlineS: 121, isNearby: false },
  { distanceM: null, offlineS: 120, isNearby: true },
])(
  'is $isNearby at distance $distanceM after $offlineS s offline',
  ({ distanceM, offlineS, isNearby }) => {
    const location =
      distanceM === null ? null : { ...PHONE_FIX, ...offsetCoordinates(PHONE_FIX, distanceM, 0) };
    const device = { location, lastSeenAt: new Date(0).toISOString() };

    expect(isDeviceNearby(device, PHONE_FIX, offlineS * SECOND_MS)).toBe(isNearby);
  },
);
