import type { LocationFix } from '@nearhand/core';

import { matchOutput } from './programRunner';

/** `pattern` captures the latitude, the longitude, the accuracy in metres and the time. */
export function parseFixOutput(
  output: string,
  pattern: RegExp = /^(-?[\d.]+) (-?[\d.]+) ([\d.]+) (.+)$/m,
  parseTimeMs: (time: string) => number = Date.parse,
): LocationFix {
  const [lat, lng, accuracyM, time = ''] = matchOutput(output, pattern);

  return {
    lat: Number(lat),
    lng: Number(lng),
    accuracyM: Number(accuracyM),
    observedAt: new Date(parseTimeMs(time)).toISOString(),
  };
}
