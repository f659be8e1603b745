import {
  getAgeMs,
  HISTORY_RETENTION_MS,
  locationFixSchema,
  type LocationFix,
} from '@nearhand/core';
import * as z from 'zod';

import { extendTrail, isTravellingWithPhone, TRAIL_WINDOW_MS } from '../../lib/beaconTrail';
import type { BeaconObservation } from '../bluetooth/beaconObservation';
import type { BeaconScanner } from '../bluetooth/beaconScanner';
import { isForeignTag } from '../bluetooth/foreignTag';
import type { NotificationInbox } from '../notificationInbox';
import type { AccountContext } from '../serviceContext';
import type { ReadonlyStore } from '../storage/persistentStore';

const MAX_UNALERTED_BEACONS = 300;

const unknownBeaconSchema = z.object({
  beaconId: z.string(),
  trail: z.array(locationFixSchema),
  lastObservedAt: z.string(),
  hasAlerted: z.boolean(),
});
export type UnknownBeacon = z.output<typeof unknownBeaconSchema>;

const beaconTrailsSchema = z.object({
  /** Most recently observed first. */
  beacons: z.array(unknownBeaconSchema).default([]),
  knownBeaconIds: z.array(z.string()).default([]),
});

export interface UnknownBeaconMonitor {
  store: ReadonlyStore<z.output<typeof beaconTrailsSchema>>;
  markAsKnown: (beaconId: string) => Promise<void>;
  resetKnownBeacons: () => Promise<void>;
}

/** A crowd of new beacons never evicts one that has raised an alert. */
function pruneBeacons(beacons: UnknownBeacon[]): UnknownBeacon[] {
  return beacons.filter(({ hasAlerted, lastObservedAt }, index) => {
    const ageMs = getAgeMs(lastObservedAt, Date.now());
    return hasAlerted
      ? ageMs <= HISTORY_RETENTION_MS
      : ageMs <= TRAIL_WINDOW_MS && index < MAX_UNALERTED_BEACONS;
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
    scope.trackTask(store.saveState({ beacons: pruneBeacons([updatedBeacon, ...otherBeacons]) }));

    if (hasAlerted && !hadAlerted) {
      await inbox.showLocalAlert({
        title: 'Unknown tag travelling with you',
        body: 'Its owner may be able to see where you are. Tap to see what you can do.',
        link: { type: 'unknownBeacon', id: beaconId },
      });
    }
  }

  async function handleSample(observation: BeaconObservation): Promise<void> {
    const isMonitored =
      preferences.getState().areUnknownBeaconAlertsEnabled &&
      isForeignTag(observation, cache) &&
      !store.getState().knownBeaconIds.includes(observation.beaconId);
    const fix = isMonitored ? await position.getRecentFix() : null;
    if (fix) {
      await recordFix(observation.beaconId, fix);
    }
  }

  scope.addCleanup(
    scanner.watchSamples((observation) => scope.trackTask(handleSample(observation))),
  );

  return {
    store,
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
