import type { Circle, LocationFix } from '@nearhand/core';

import type { Unsubscribe } from './subscription';

export interface GeofenceRegion extends Circle {
  id: string;
}

export type TrackingMode = 'normal' | 'lost';

/** The entry point connects these to the operating system's background tasks. */
export interface BackgroundTaskHandlers {
  onLocationUpdate: (fixes: LocationFix[]) => Promise<void>;
  onGeofenceCrossing: () => Promise<void>;
}

export interface LocationAdapter {
  /** Foreground updates. Requires the `location` permission. */
  watchPosition: (onFix: (fix: LocationFix) => void) => Unsubscribe;
  /** Resolves within a few seconds; with null when the phone has no fix. */
  getCurrentFix: () => Promise<LocationFix | null>;
  /** `headingDeg` is clockwise from true north; null while the compass is unusable. */
  watchHeading: (onHeading: (headingDeg: number | null) => void) => Unsubscribe;
  /** Starts or reconfigures `onLocationUpdate`. Requires the `backgroundLocation` permission. */
  startBackgroundUpdates: (mode: TrackingMode) => Promise<void>;
  stopBackgroundUpdates: () => Promise<void>;
  /** Replaces the regions for `onGeofenceCrossing`, up to the platform's limit. Empty stops them. */
  setGeofenceRegions: (regions: GeofenceRegion[]) => Promise<void>;
}
