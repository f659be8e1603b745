import {
  getAgeMs,
  HISTORY_RETENTION_MS,
  locationFixSchema,
  SECOND_MS,
  type LocationFix,
} from '@nearhand/core';
import * as z from 'zod';

import {
  extendTrail,
  isTravellingWithPhone,
  MAX_FIXES_PER_STAY,
  TRAIL_WINDOW_MS,
} from '../../lib/beaconTrail';
import type { BeaconObservation } from '../bluetooth/beaconObservation';
import type { BeaconScanner } from '../bluetooth/beaconScanner';
import { isForeignTag } from '../bluetooth/foreignTag';
import type { NotificationInbox } from '../notificationInbox';
import type { AccountContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';

const MAX_MOVING_BEACONS = 100;
const MAX_STATIONARY_BEACONS = 300;
// In a vehicle an older fix is far behind, so a beacon beside the road would seem to move.
const MAX_FIX_AGE_MS = 10 * SECOND_MS;

const unknownBeaconSchema = z.object({
  beaconId: z.string(),
  trail: z.array(locationFixSchema),
  lastObservedAt: z.string(),
  hasAlerted: z.boolean(),
});
export type UnknownBeacon = z.output<typeof unknownBeaconSchema>;

const beaconTrailsSchema = z.object({
  /** Those that moved, then the stationary ones; in each group the most recently observed first. */
  beacons: z.array(unknownBeaconSchema).default([]),
  knownBeaconIds: z.array(z.string()).default([]),
});

export interface UnknownBeaconMonitor {
  store: ReadonlyStore<z.output<typeof beaconTrailsSchema>>;
  clearTrails: () => Promise<void>;
  markAsKnown: (beaconId: string) => Promise<void>;
  resetKnownBeacons: () => Promise<void>;
}

function isExpired({ hasAlerted, lastObservedAt }: UnknownBeacon, nowMs: number): boolean {
  return getAgeMs(lastObservedAt, nowMs) > (hasAlerted ? HISTORY_RETENTION_MS : TRAIL_WINDOW_MS);
}

function hasMoved({ hasAlerted, trail }: UnknownBeacon): boolean {
  return hasAlerted || trail.length > MAX_FIXES_PER_STAY;
}

/** Each group has its own limit, so a crowd of stationary beacons never evicts a moving one. */
function pruneBeacons(beacons: UnknownBeacon[], nowMs: number): UnknownBeacon[] {
  const currentBeacons = beacons.filter((beacon) => !isExpired(beacon, nowMs));
  return [
    ...currentBeacons.filter(hasMoved).slice(0, MAX_MOVING_BEACONS),
    ...currentBeacons.filter((beacon) => !hasMoved(beacon)).slice(0, MAX_STATIONARY_BEACONS),
  ];
}

function showUnknownBeaconAlert(inbox: NotificationInbox, beaconId: string): Promise<void> {
  return inbox.showLocalAlert({
    title: 'Unknown tag travelling with you',
    body: 'Its owner may be able to see where you are. Tap to see what you can do.',
    link: { type: 'unknownBeacon', id: beaconId },
  });
}

/** Raises one alert for each foreign tag that travels with this phone. Nothing leaves the phone. */
export async function startUnknownBeaconMonitor(
  { cache, position, preferences, scope, storage }: AccountContext,
  scanner: BeaconScanner,
  inbox: NotificationInbox,
): Promise<UnknownBeaconMonitor> {
  const store = await storage.openStore('beaconTrails', beaconTrailsSchema);

  async function recordFix(beaconId: string, fix: LocationFix): Promise<void> {
    const { beacons } = store.getState();
    const beacon = beacons.find((candidate) => candidate.beaconId === beaconId);
    const trail = extendTrail(beacon?.trail ?? [], fix);
    if (trail === beacon?.trail) {
      return;
    }

    const hadAlerted = beacon?.hasAlerted ?? false;
    const hasAlerted = hadAlerted || isTravellingWithPhone(trail);
    const updatedBeacon = { beaconId, trail, hasAlerted, lastObservedAt: fix.observedAt };
    const otherBeacons = beacons.filter((candidate) => candidate !== beacon);
    const prunedBeacons = pruneBeacons(
      [updatedBeacon, ...otherBeacons],
      Date.parse(fix.observedAt),
    );
    scope.trackTask(store.saveState({ beacons: prunedBeacons }));

    if (hasAlerted && !hadAlerted) {
      await showUnknownBeaconAlert(inbox, beaconId);
    }
  }

  async function handleSample(observation: BeaconObservation): Promise<void> {
    const isMonitored =
      preferences.getState().areUnknownBeaconAlertsEnabled &&
      isForeignTag(observation, cache) &&
      !store.getState().knownBeaconIds.includes(observation.beaconId);
    const fix = isMonitored ? await position.getRecentFix() : null;
    if (fix && position.getFixAgeMs(fix) <= MAX_FIX_AGE_MS) {
      await recordFix(observation.beaconId, fix);
    }
  }

  scope.addCleanup(
    scanner.watchSamples((observation) => scope.trackTask(handleSample(observation))),
  );

  return {
    store,
    clearTrails: () => store.saveState({ beacons: [] }),
    resetKnownBeacons: () => store.saveState({ knownBeaconIds: [] }),
    markAsKnown: (beaconId) => {
      const { beacons, knownBeaconIds } = store.getState();
      return store.saveState({
        beacons: beacons.filter((beacon) => beacon.beaconId !== beaconId),
        knownBeaconIds: [...new Set([...knownBeaconIds, beaconId])],
      });
    },
  };
}
