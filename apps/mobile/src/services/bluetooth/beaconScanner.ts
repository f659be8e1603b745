import { hasElapsed } from '@nearhand/client';
import { SECOND_MS } from '@nearhand/core';

import { createEmitter } from '../../lib/emitter';
import { isRecentContact } from '../../lib/nearby';
import type { Advertisement } from '../../platform/bluetooth';
import type { Unsubscribe } from '../../platform/subscription';
import type { AccountContext } from '../serviceContext';
import { createBeaconObservation, type BeaconObservation } from './beaconObservation';
import { trackBluetoothStatus, type BluetoothStatusStore } from './bluetoothStatus';
import { startScanController, type ScanController } from './scanController';

const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;

type ObservationListener = (observation: BeaconObservation) => void;

export interface BeaconScanner extends ScanController {
  statusStore: BluetoothStatusStore;
  /** Fires for every advertisement. */
  watchObservations: (listener: ObservationListener) => Unsubscribe;
  /** Fires for a beacon's first advertisement, then once in every few seconds. */
  watchSamples: (listener: ObservationListener) => Unsubscribe;
  /** Returns the latest sample of each beacon that was heard within the last 2 minutes. */
  listRecentSamples: () => BeaconObservation[];
}

export function startBeaconScanner(context: AccountContext): BeaconScanner {
  const observations = createEmitter<BeaconObservation>();
  const samples = createEmitter<BeaconObservation>();
  const latestSamples = new Map<string, BeaconObservation>();

  function removeExpiredSamples(): void {
    for (const [beaconId, { observedAt }] of latestSamples) {
      if (!isRecentContact(observedAt, Date.now())) {
        latestSamples.delete(beaconId);
      }
    }
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    const observation = createBeaconObservation(advertisement);
    observations.emit(observation);

    const sample = latestSamples.get(observation.beaconId);
    if (!sample || hasElapsed(SAMPLE_INTERVAL_MS, Date.parse(sample.observedAt))) {
      latestSamples.set(observation.beaconId, observation);
      samples.emit(observation);
    }
  }

  const statusStore = trackBluetoothStatus(context);
  context.scope.addPeriodicTask(removeExpiredSamples);

  return {
    ...startScanController(context, statusStore, handleAdvertisement),
    statusStore,
    watchObservations: observations.subscribe,
    watchSamples: samples.subscribe,
    listRecentSamples: () => {
      removeExpiredSamples();
      return [...latestSamples.values()];
    },
  };
}
