import { getDistanceM, type Coordinates, type LocationFix } from '@nearhand/core';

import type {
  BackgroundTaskHandlers,
  GeofenceRegion,
  LocationAdapter,
} from '../../apps/mobile/src/platform/location';
import { recordCall, type FakePhoneRecordStore } from './fakePhoneRecords';
import {
  hasPermission,
  requirePermission,
  watchField,
  type FakePhoneStore,
} from './fakePhoneState';

const APPROXIMATE_ACCURACY_M = 2000;
const APPROXIMATE_DECIMAL_COUNT = 2;

export interface FakeLocation {
  adapter: LocationAdapter;
  /** Does what the production entry does with expo-task-manager. */
  setBackgroundTaskHandlers: (handlers: BackgroundTaskHandlers) => void;
  /** Delivers `fix` unchanged, without moving the phone. Resolves when a background task ends. */
  emitFix: (fix: LocationFix) => Promise<void>;
  stop: () => void;
}

function readFix(store: FakePhoneStore): LocationFix | null {
  const { position, accuracyM, isLocationPrecise } = store.getState();
  if (position === null || !hasPermission(store, 'location')) {
    return null;
  }

  const observedAt = new Date().toISOString();
  if (isLocationPrecise) {
    return { lat: position.lat, lng: position.lng, accuracyM, observedAt };
  }
  return {
    lat: Number(position.lat.toFixed(APPROXIMATE_DECIMAL_COUNT)),
    lng: Number(position.lng.toFixed(APPROXIMATE_DECIMAL_COUNT)),
    accuracyM: APPROXIMATE_ACCURACY_M,
    observedAt,
  };
}

function crossesBoundary(region: GeofenceRegion, from: Coordinates, to: Coordinates): boolean {
  const wasInside = getDistanceM(region, from) <= region.radiusM;
  const isInside = getDistanceM(region, to) <= region.radiusM;
  return wasInside !== isInside;
}

/** Delivers a fix when `position` changes, and every `fixIntervalMs` unless that is null. */
export function createFakeLocation(
  store: FakePhoneStore,
  records: FakePhoneRecordStore,
  fixIntervalMs: number | null,
): FakeLocation {
  const fixListeners = new Set<(fix: LocationFix) => void>();
  let taskHandlers: BackgroundTaskHandlers | null = null;

  function getPermittedHandlers(): BackgroundTaskHandlers | null {
    return hasPermission(store, 'backgroundLocation') ? taskHandlers : null;
  }

  async function emitFix(fix: LocationFix | null): Promise<void> {
    if (fix === null) {
      return;
    }

    if (store.getState().isInForeground) {
      fixListeners.forEach((listener) => listener(fix));
    } else if (records.getState().trackingMode !== null) {
      await getPermittedHandlers()?.onLocationUpdate([fix]);
    }
  }

  const emitCurrentFix = (): void => void emitFix(readFix(store));
  const fixTimer = fixIntervalMs === null ? undefined : setInterval(emitCurrentFix, fixIntervalMs);
  const unsubscribe = store.subscribe(({ position: to }, { position: from }) => {
    if (to === from || to === null) {
      return;
    }

    emitCurrentFix();
    const { geofenceRegions } = records.getState();
    if (from !== null && geofenceRegions.some((region) => crossesBoundary(region, from, to))) {
      void getPermittedHandlers()?.onGeofenceCrossing();
    }
  });

  return {
    adapter: createLocationAdapter(store, records, fixListeners),
    setBackgroundTaskHandlers: (handlers) => {
      taskHandlers = handlers;
    },
    emitFix,
    stop: () => {
      clearInterval(fixTimer);
      unsubscribe();
    },
  };
}

function createLocationAdapter(
  store: FakePhoneStore,
  records: FakePhoneRecordStore,
  fixListeners: Set<(fix: LocationFix) => void>,
): LocationAdapter {
  const getCurrentFix = (): Promise<LocationFix | null> => Promise.resolve(readFix(store));

  return {
    getCurrentFix,
    watchPosition: (onFix) => {
      fixListeners.add(onFix);
      void getCurrentFix().then((fix) => {
        if (fix !== null && fixListeners.has(onFix)) {
          onFix(fix);
        }
      });
      return () => fixListeners.delete(onFix);
    },
    watchHeading: (onHeading) => {
      onHeading(store.getState().headingDeg);
      return watchField(store, 'headingDeg', onHeading);
    },
    startBackgroundUpdates: async (trackingMode) => {
      await requirePermission(store, 'backgroundLocation');
      records.setState({ trackingMode });
    },
    stopBackgroundUpdates: () => recordCall(records, () => ({ trackingMode: null })),
    setGeofenceRegions: (geofenceRegions) => recordCall(records, () => ({ geofenceRegions })),
  };
}
