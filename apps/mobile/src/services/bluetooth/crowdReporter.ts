import { createApiClient, hasStatus } from '@nearhand/client';
import { floorToMinute, MINUTE_MS, routes } from '@nearhand/core';
import * as z from 'zod';

import { loadCrypto } from '../keys/loadCrypto';
import type { AccountContext } from '../serviceContext';
import type { BeaconObservation } from './beaconObservation';
import type { BeaconScanner } from './beaconScanner';
import { isForeignTag } from './foreignTag';

const REPORT_INTERVAL_MS = 5 * MINUTE_MS;
const UNREGISTERED_BEACON_INTERVAL_MS = 30 * MINUTE_MS;
// Bounds the requests and the storage that a transmitter of ever new ids can cause.
const MAX_POSTPONED_BEACONS = 300;

const crowdReportsSchema = z.object({
  nextReportAtMsByBeaconId: z.record(z.string(), z.number()).default({}),
});

/** A time further ahead than the longest interval dates from before the clock was set back. */
function isPostponed(nextReportAtMs: number): boolean {
  const remainingMs = nextReportAtMs - Date.now();
  return remainingMs > 0 && remainingMs <= UNREGISTERED_BEACON_INTERVAL_MS;
}

/** Uploads this phone's position for other people's tags, encrypted and without a token. */
export async function startCrowdReporter(
  context: AccountContext,
  scanner: BeaconScanner,
): Promise<void> {
  const { cache, connection, position, preferences, scope, storage, transport } = context;
  const store = await storage.openStore('crowdReports', crowdReportsSchema);
  const anonymousApi = createApiClient(transport);

  function listPostponedEntries(): [string, number][] {
    return Object.entries(store.getState().nextReportAtMsByBeaconId).filter(([, nextReportAtMs]) =>
      isPostponed(nextReportAtMs),
    );
  }

  function postponeBeacon(beaconId: string, delayMs: number): void {
    const nextReportAtMsByBeaconId = {
      ...Object.fromEntries(listPostponedEntries()),
      [beaconId]: Date.now() + delayMs,
    };
    scope.trackTask(store.saveState({ nextReportAtMsByBeaconId }));
  }

  function isReportDue(observation: BeaconObservation): boolean {
    return (
      preferences.getState().isCrowdReportingEnabled &&
      connection.store.getState().status !== 'offline' &&
      isForeignTag(observation, cache) &&
      !isPostponed(store.getState().nextReportAtMsByBeaconId[observation.beaconId] ?? 0) &&
      listPostponedEntries().length < MAX_POSTPONED_BEACONS
    );
  }

  async function reportBeacon(observation: BeaconObservation): Promise<void> {
    const { beaconId } = observation;
    const fix = isReportDue(observation) ? await position.getRecentFix() : null;
    // Another sample of this beacon may have been reported while the fix was pending.
    if (fix === null || !isReportDue(observation)) {
      return;
    }

    postponeBeacon(beaconId, REPORT_INTERVAL_MS);
    try {
      const { publicKey } = await anonymousApi.request(routes.getBeaconKey, {
        params: { beaconId },
      });
      const { encryptLocation } = await loadCrypto();
      const encryptedBlob = await encryptLocation(fix, publicKey);
      // The exact time would match one of this phone's own location reports.
      const report = { beaconId, encryptedBlob, observedAt: floorToMinute(fix.observedAt) };
      await anonymousApi.request(routes.createNetworkReports, { body: { reports: [report] } });
    } catch (error) {
      if (!hasStatus(error, 404)) {
        throw error;
      }
      postponeBeacon(beaconId, UNREGISTERED_BEACON_INTERVAL_MS);
    }
  }

  scope.addCleanup(
    scanner.watchSamples((observation) => scope.trackTask(reportBeacon(observation))),
  );
}
