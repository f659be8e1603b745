import {
  getFixRejectionCode,
  isOnline,
  type LocationReport,
  type ReportBatch,
  type ReportBatchResult,
} from '@nearhand/core';

import type { AppContext } from '../../context';
import { createForbiddenError, createNotFoundError } from '../../http/httpError';
import type { DeviceReference } from '../devices/deviceRepository';
import { fireFoundAlerts } from '../foundAlerts/foundAlertService';
import { evaluateGeofences } from '../geofences/geofenceEvaluationService';
import { requireDevice } from '../targets/targetService';
import { publishUpload } from './reportEvents';
import { claimSatelliteSend } from './satelliteService';
import type { NewReport, Upload } from './uploadRepository';

function normalizeBattery(battery: ReportBatch['battery']): Upload['battery'] {
  if (typeof battery !== 'number') {
    return battery;
  }
  return battery >= 0 && battery <= 100 ? Math.round(battery) : null;
}

/** Reports from a fast clock end at `nowMs`, 1 ms apart, so that they keep their order. */
function normalizeReports(deviceId: string, reports: LocationReport[], nowMs: number): NewReport[] {
  return reports
    .map((report) => ({ report, timeMs: Date.parse(report.observedAt) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ report, timeMs }, index) => ({
      deviceId,
      id: report.id,
      lat: report.lat,
      lng: report.lng,
      accuracyM: report.accuracyM,
      observedAtMs: timeMs > nowMs ? nowMs - index : timeMs,
      label: report.label || null,
      source: report.source ?? 'self',
    }));
}

/** Commits the upload, then sends its events and alerts. */
async function processUpload(context: AppContext, upload: Upload): Promise<void> {
  const device = await context.batched.storeUpload(upload);
  if (device === undefined) {
    throw createNotFoundError('device');
  }

  publishUpload(context, device);
  if (device.geofencing !== null) {
    await evaluateGeofences(context, device, device.geofencing);
  }
  if (device.hasFoundAlerts && isOnline(device.lastSeenAt, context.clock.getNowMs())) {
    await fireFoundAlerts(context, { ...device, type: 'device' });
  }
}

/** Keeps the device online without changing its location or its battery level. */
export function markDeviceSeen(context: AppContext, deviceId: string): Promise<void> {
  return processUpload(context, { deviceId, battery: undefined, reports: [] });
}

export async function storeReports(
  context: AppContext,
  device: DeviceReference,
  batch: ReportBatch,
): Promise<ReportBatchResult> {
  const nowMs = context.clock.getNowMs();
  const accepted: LocationReport[] = [];
  const rejected: ReportBatchResult['rejected'] = [];

  for (const report of batch.reports) {
    const { id, source } = report;
    const code = getFixRejectionCode(report, nowMs);
    if (code !== null) {
      rejected.push({ id, code });
    } else if (source === 'satellite' && !(await claimSatelliteSend(context, device.ownerId, id))) {
      rejected.push({ id, code: 'satellite_rate_limited' });
    } else {
      accepted.push(report);
    }
  }

  await processUpload(context, {
    deviceId: device.id,
    battery: normalizeBattery(batch.battery),
    reports: normalizeReports(device.id, accepted, nowMs),
  });
  return { rejected };
}

export async function storeEarbudsReports(
  context: AppContext,
  userId: string,
  deviceId: string,
  batch: ReportBatch,
): Promise<ReportBatchResult> {
  const device = await requireDevice(context, userId, deviceId, 'view');
  if (device.role !== 'owner' || device.peripheralId === null) {
    throw createForbiddenError('You can only update the location of your own earbuds.');
  }

  return storeReports(context, device, batch);
}
