import {
  HISTORY_RETENTION_MS,
  type PageQuery,
  type RouteResponse,
  type routes,
} from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { loadPage } from '../../http/pagination';
import { publishChanges } from '../../realtime/eventBus';
import { requireDevice } from '../targets/targetService';
import { deleteDeviceReports, listDeviceReportPage } from './historyRepository';

export async function listDeviceHistory(
  context: AppContext,
  userId: string,
  deviceId: string,
  query: PageQuery,
): Promise<RouteResponse<typeof routes.listDeviceHistory>> {
  await requireDevice(context, userId, deviceId, 'viewHistory');

  const observedAfter = getTimestamp(context.clock, -HISTORY_RETENTION_MS);
  const { rows, nextCursor } = await loadPage(query, (range) =>
    listDeviceReportPage(context.db, deviceId, observedAfter, range),
  );
  return { locations: rows, nextCursor };
}

export async function deleteDeviceHistory(
  context: AppContext,
  userId: string,
  deviceId: string,
): Promise<void> {
  await requireDevice(context, userId, deviceId, 'viewHistory');
  await deleteDeviceReports(context.db, [deviceId], getTimestamp(context.clock));
  publishChanges(context, [userId], ['devices']);
}
