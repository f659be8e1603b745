import { getAgeMs, getDistanceM, MINUTE_MS, SECOND_MS, type LocationFix } from '@nearhand/core';

export interface ReportPolicy {
  minDistanceM: number;
  /** The interval between reports from a stationary target. */
  heartbeatMs: number;
}

export const REPORT_POLICIES = {
  normal: { minDistanceM: 25, heartbeatMs: 2 * MINUTE_MS },
  lost: { minDistanceM: 10, heartbeatMs: 20 * SECOND_MS },
  /** For an item or earbuds beside a phone whose app is in the background. */
  backgroundContact: { minDistanceM: 50, heartbeatMs: 15 * MINUTE_MS },
  foregroundContact: { minDistanceM: 25, heartbeatMs: MINUTE_MS },
} satisfies Record<string, ReportPolicy>;

export function shouldReportFix(
  fix: LocationFix,
  lastReportedFix: LocationFix | null,
  policy: ReportPolicy,
): boolean {
  if (lastReportedFix === null) {
    return true;
  }

  // Negative after the clock is set back.
  const elapsedMs = getAgeMs(lastReportedFix.observedAt, Date.parse(fix.observedAt));
  const accuracyGainM = lastReportedFix.accuracyM - fix.accuracyM;
  // A change within the fix's own accuracy is noise, which a stationary phone produces all day.
  const thresholdM = Math.max(policy.minDistanceM, fix.accuracyM);
  return (
    Math.abs(elapsedMs) >= policy.heartbeatMs ||
    accuracyGainM >= thresholdM ||
    getDistanceM(lastReportedFix, fix) >= thresholdM
  );
}
