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

  const elapsedMs = getAgeMs(lastReportedFix.observedAt, Date.parse(fix.observedAt));
  const accuracyGainM = lastReportedFix.accuracyM - fix.accuracyM;
  return (
    elapsedMs >= policy.heartbeatMs ||
    accuracyGainM >= policy.minDistanceM ||
    getDistanceM(lastReportedFix, fix) >= policy.minDistanceM
  );
}
