import type { LocationFix } from '@nearhand/core';
import type { LocationObject } from 'expo-location';

export function convertToFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // `getFixRejectionCode` rejects a fix whose accuracy is unknown.
    accuracyM: coords.accuracy ?? Infinity,
    observedAt: new Date(timestamp).toISOString(),
  };
}
