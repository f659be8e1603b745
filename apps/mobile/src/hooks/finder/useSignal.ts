import { SECOND_MS } from '@nearhand/core';
import { useEffect, useState } from 'react';

import { useAccount } from '../../context/serviceContexts';
import { addRssiSample, type SignalEstimate } from '../../lib/signalFilter';
import type { RangingMeasurement, RangingTarget } from '../../platform/ranging';

// Longer than a tag's 5 s sound, during which it does not advertise.
const SIGNAL_TIMEOUT_MS = 8 * SECOND_MS;
const MEASUREMENT_TIMEOUT_MS = 2 * SECOND_MS;

export interface Signal {
  /** Null while nothing is heard. */
  estimate: SignalEstimate | null;
  /** Null on a phone without ranging, and beyond its range. */
  measurement: RangingMeasurement | null;
  wasEverReceived: boolean;
}

/** Follows `target` by Bluetooth RSSI, and by ranging where `isRangingEnabled` and the phone allow. */
export function useSignal(target: RangingTarget, isRangingEnabled: boolean): Signal {
  const { adapters, scanner } = useAccount();
  const ranging = isRangingEnabled ? adapters.ranging : undefined;
  const [estimate, setEstimate] = useState<SignalEstimate | null>(null);
  const [measurement, setMeasurement] = useState<RangingMeasurement | null>(null);
  const [wasEverReceived, setWasEverReceived] = useState(false);

  useEffect(() => {
    function addSample(rssiDbm: number): void {
      const nowMs = Date.now();
      setEstimate((previousEstimate) => addRssiSample(previousEstimate, rssiDbm, nowMs));
      setWasEverReceived(true);
    }

    const cleanups = [
      scanner.requestLowLatency(),
      scanner.watchObservations(({ beaconId, rssiDbm }) => {
        if (target.type === 'item' && beaconId === target.beaconId) {
          addSample(rssiDbm);
        }
      }),
      ranging?.watchTarget(target, (newMeasurement) => {
        setMeasurement({ ...newMeasurement });
        addSample(newMeasurement.rssiDbm);
      }),
    ];
    return () => cleanups.forEach((cleanup) => cleanup?.());
  }, [ranging, scanner, target]);

  useEffect(() => {
    const timer = setTimeout(() => setEstimate(null), SIGNAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [estimate]);

  useEffect(() => {
    const timer = setTimeout(() => setMeasurement(null), MEASUREMENT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [measurement]);

  return { estimate, measurement, wasEverReceived };
}
