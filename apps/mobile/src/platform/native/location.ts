import { SECOND_MS, type LocationFix } from '@nearhand/core';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { FIXED_COLORS } from '../../theme/tokens';
import type { GeofenceRegion, LocationAdapter, TrackingMode } from '../location';
import type { Unsubscribe } from '../subscription';
import type { AppStateAdapter } from '../system';
import { GEOFENCE_TASK_NAME, LOCATION_TASK_NAME, stopBackgroundTask } from './backgroundTasks';
import { convertToFix } from './locationFix';

const CURRENT_FIX_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_IOS_REGION_COUNT = 20;
const MAX_ANDROID_REGION_COUNT = 100;
const UNAVAILABLE_HEADING = -1;
const UNCALIBRATED_COMPASS_ACCURACY = 0;

const FOREGROUND_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2 * SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

// Android pauses timers in the background, so `timeInterval` also paces command polling there.
const TRACKING_OPTIONS: Record<TrackingMode, Location.LocationOptions> = {
  normal: { accuracy: Location.Accuracy.Balanced, timeInterval: 25 * SECOND_MS },
  lost: { accuracy: Location.Accuracy.High, timeInterval: 10 * SECOND_MS },
};

const FOREGROUND_SERVICE: Location.LocationTaskServiceOptions = {
  notificationTitle: 'This device can be found',
  notificationBody: 'Nearhand keeps its location up to date.',
  notificationColor: FIXED_COLORS.primary,
};

function getTaskOptions(mode: TrackingMode, isInForeground: boolean): Location.LocationTaskOptions {
  if (Platform.OS === 'ios') {
    // A pause or a distance filter lets iOS suspend a stationary app, which then misses commands.
    return { ...TRACKING_OPTIONS[mode], pausesUpdatesAutomatically: false };
  }

  return {
    ...TRACKING_OPTIONS[mode],
    // The default distance filter delivers nothing to a stationary phone.
    distanceInterval: 0,
    // In the background this option throws, and a running service continues without it.
    ...(isInForeground && { foregroundService: FOREGROUND_SERVICE }),
  };
}

function getHeadingDeg({ trueHeading, accuracy }: Location.LocationHeadingObject): number | null {
  if (trueHeading === UNAVAILABLE_HEADING || accuracy <= UNCALIBRATED_COMPASS_ACCURACY) {
    return null;
  }
  // Android adds the magnetic declination without wrapping a negative sum.
  return (trueHeading + 360) % 360;
}

/** The result also removes a subscription that is still starting. */
function createUnsubscribe(
  pendingSubscription: Promise<Location.LocationSubscription>,
  onStartError: (error: unknown) => void,
): Unsubscribe {
  const settledSubscription = pendingSubscription.catch((error: unknown) => {
    onStartError(error);
    return null;
  });
  return () => void settledSubscription.then((subscription) => subscription?.remove());
}

async function getCurrentFix(): Promise<LocationFix | null> {
  try {
    const pendingLocation = Location.getCurrentPositionAsync(FOREGROUND_OPTIONS);
    return convertToFix(await pTimeout(pendingLocation, { milliseconds: CURRENT_FIX_TIMEOUT_MS }));
  } catch {
    // A timeout, disabled location services and a revoked permission all mean no fix.
    return null;
  }
}

async function setGeofenceRegions(regions: GeofenceRegion[]): Promise<void> {
  if (regions.length === 0) {
    return stopBackgroundTask(GEOFENCE_TASK_NAME);
  }

  const maxRegionCount = Platform.OS === 'ios' ? MAX_IOS_REGION_COUNT : MAX_ANDROID_REGION_COUNT;
  return Location.startGeofencingAsync(
    GEOFENCE_TASK_NAME,
    regions.slice(0, maxRegionCount).map(({ id, lat, lng, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
    })),
  );
}

export function createLocationAdapter(
  appState: AppStateAdapter,
  reportError: (error: unknown) => void,
): LocationAdapter {
  return {
    watchPosition: (onFix) =>
      createUnsubscribe(
        Location.watchPositionAsync(FOREGROUND_OPTIONS, (location) =>
          onFix(convertToFix(location)),
        ),
        reportError,
      ),
    watchHeading: (onHeading) =>
      createUnsubscribe(
        Location.watchHeadingAsync((heading) => onHeading(getHeadingDeg(heading))),
        () => onHeading(null),
      ),
    getCurrentFix,
    startBackgroundUpdates: (mode) =>
      Location.startLocationUpdatesAsync(
        LOCATION_TASK_NAME,
        getTaskOptions(mode, appState.isInForeground()),
      ),
    stopBackgroundUpdates: () => stopBackgroundTask(LOCATION_TASK_NAME),
    setGeofenceRegions,
  };
}
