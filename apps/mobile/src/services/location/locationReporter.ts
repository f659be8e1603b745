import { hasElapsed } from '@nearhand/client';
import type { LocationFix } from '@nearhand/core';

import { REPORT_POLICIES, shouldReportFix } from '../../lib/reportPolicy';
import { getTrackingMode } from '../device/deviceState';
import type { AccountContext } from '../serviceContext';
import { createLocationReport } from './locationReport';

const LOW_BATTERY_PERCENT = 10;
const BATTERY_ONLY_INTERVAL_MS = 2 * REPORT_POLICIES.normal.heartbeatMs;

export interface LocationReporter {
  /** Takes a fix and reports it, whatever the report policy says. */
  reportNow: () => Promise<void>;
}

function isBatteryLow(batteryPercent: number | null): boolean {
  return batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
}

export function startLocationReporter(context: AccountContext): LocationReporter {
  const { adapters, cache, deviceState, outbox, position, scope } = context;
  let lastReportedFix: LocationFix | null = null;
  let lastUpload: { battery: number | null; atMs: number } = { battery: null, atMs: -Infinity };
  let wasBatteryLow = false;

  async function enqueueFixes(fixes: LocationFix[]): Promise<void> {
    const reports = fixes.map((fix) => createLocationReport(fix, cache));
    const battery = await adapters.battery.getLevelPercent().catch(() => null);
    lastUpload = { battery, atMs: Date.now() };
    await outbox.enqueueReports(reports, battery);
  }

  function handleFixes(fixes: LocationFix[]): void {
    const policy = REPORT_POLICIES[getTrackingMode(deviceState.getState())];
    const selectedFixes: LocationFix[] = [];
    for (const fix of fixes) {
      if (shouldReportFix(fix, lastReportedFix, policy)) {
        selectedFixes.push(fix);
        lastReportedFix = fix;
      }
    }

    if (selectedFixes.length > 0) {
      scope.trackTask(enqueueFixes(selectedFixes));
    }
  }

  async function reportNow(): Promise<void> {
    await position.requestFix();

    const { currentFix } = position.store.getState();
    if (currentFix && currentFix !== lastReportedFix) {
      lastReportedFix = currentFix;
      await enqueueFixes([currentFix]);
    }
  }

  async function checkBattery(): Promise<void> {
    const battery = await adapters.battery.getLevelPercent();
    const hasBecomeLow = isBatteryLow(battery) && !wasBatteryLow;
    wasBatteryLow = isBatteryLow(battery);
    if (hasBecomeLow) {
      await reportNow();
    }

    // A phone that gets no fixes, as without the location permission, still reports its battery.
    const isUploadOverdue = hasElapsed(BATTERY_ONLY_INTERVAL_MS, lastUpload.atMs);
    if (isUploadOverdue && battery !== lastUpload.battery) {
      await enqueueFixes([]);
    }
  }

  scope.addCleanup(position.watchFixes(handleFixes));
  scope.addPeriodicTask(checkBattery);

  return { reportNow };
}
