import {
  getBearingDeg,
  getDistanceM,
  offsetCoordinates,
  type Coordinates,
  type LocationFix,
} from '@nearhand/core';
import { getCenterOfBounds } from 'geolib';

import { parseCsvTrack } from './csvTrack';
import { parseGpxTrack } from './gpxTrack';
import type { TrackPoint } from './trackPoint';

/** Returns the points of a GPX or CSV `text`, oldest first. */
export function parseTrack(text: string): TrackPoint[] {
  const trimmedText = text.trimStart();
  const points = trimmedText.startsWith('<') ? parseGpxTrack(trimmedText) : parseCsvTrack(text);
  if (points.length === 0) {
    throw new Error('The file has no track points.');
  }

  return points.toSorted((first, second) => first.timeMs - second.timeMs);
}

/** Centres `points` on `center`, keeping the track's shape and size in metres. */
export function moveTrack(points: TrackPoint[], center: Coordinates): TrackPoint[] {
  const { latitude, longitude } = getCenterOfBounds(points);
  const trackCenter = { lat: latitude, lng: longitude };

  return points.map((point) => ({
    ...point,
    ...offsetCoordinates(
      center,
      getDistanceM(trackCenter, point),
      getBearingDeg(trackCenter, point),
    ),
  }));
}

/** Dates `points` from `startMs` on, `speed` times as fast as they were recorded. */
export function scheduleFixes(points: TrackPoint[], startMs: number, speed: number): LocationFix[] {
  const firstTimeMs = points[0]?.timeMs ?? 0;
  let observedAtMs = -Infinity;

  return points.map(({ timeMs, ...fix }) => {
    // The server moves a pin only for a strictly newer fix.
    observedAtMs = Math.max(observedAtMs + 1, startMs + Math.round((timeMs - firstTimeMs) / speed));
    return { ...fix, observedAt: new Date(observedAtMs).toISOString() };
  });
}
