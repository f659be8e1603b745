import { SECOND_MS } from '@nearhand/core';

const SMOOTHING_TIME_CONSTANT_MS = 1.5 * SECOND_MS;
const BASELINE_TIME_CONSTANT_MS = 5 * SECOND_MS;
const HYSTERESIS_DB = 3;
const TREND_THRESHOLD_DB = 2;

// The lowest RSSI of proximity levels 1, 2 and 3. Anything weaker is level 0.
const LEVEL_THRESHOLDS_DBM = [-81, -72, -63];

export const MAX_PROXIMITY_LEVEL = LEVEL_THRESHOLDS_DBM.length;

interface MovingAverage {
  valueDbm: number;
  weight: number;
}

export interface SignalEstimate {
  smoothed: MovingAverage;
  /** A slower average. Its difference from `smoothed` is the trend. */
  baseline: MovingAverage;
  /** From 0 (far) to `MAX_PROXIMITY_LEVEL` (very near). */
  proximityLevel: number;
  updatedAtMs: number;
}

export type SignalTrend = 'stronger' | 'weaker' | 'steady';

/** Weights samples by their age, since advertisements arrive at irregular intervals. */
function addToAverage(average: MovingAverage, rssiDbm: number, decay: number): MovingAverage {
  const weight = average.weight * decay + 1;
  return { valueDbm: average.valueDbm + (rssiDbm - average.valueDbm) / weight, weight };
}

export function getProximityLevel(rssiDbm: number): number {
  return LEVEL_THRESHOLDS_DBM.filter((thresholdDbm) => rssiDbm >= thresholdDbm).length;
}

export function addRssiSample(
  estimate: SignalEstimate | null,
  rssiDbm: number,
  nowMs: number,
): SignalEstimate {
  if (estimate === null) {
    const average = { valueDbm: rssiDbm, weight: 1 };
    const proximityLevel = getProximityLevel(rssiDbm);
    return { smoothed: average, baseline: average, proximityLevel, updatedAtMs: nowMs };
  }

  const elapsedMs = Math.max(0, nowMs - estimate.updatedAtMs);
  const smoothed = addToAverage(
    estimate.smoothed,
    rssiDbm,
    Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS),
  );
  const baseline = addToAverage(
    estimate.baseline,
    rssiDbm,
    Math.exp(-elapsedMs / BASELINE_TIME_CONSTANT_MS),
  );

  // The level changes only when the signal passes a threshold by HYSTERESIS_DB.
  const minLevel = getProximityLevel(smoothed.valueDbm - HYSTERESIS_DB);
  const maxLevel = getProximityLevel(smoothed.valueDbm + HYSTERESIS_DB);
  const proximityLevel = Math.min(Math.max(estimate.proximityLevel, minLevel), maxLevel);

  return { smoothed, baseline, proximityLevel, updatedAtMs: nowMs };
}

export function getSignalTrend({ smoothed, baseline }: SignalEstimate): SignalTrend {
  const changeDb = smoothed.valueDbm - baseline.valueDbm;
  if (Math.abs(changeDb) < TREND_THRESHOLD_DB) {
    return 'steady';
  }
  return changeDb > 0 ? 'stronger' : 'weaker';
}
