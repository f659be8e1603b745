import {
  floorToMinute,
  isFutureTimestamp,
  type DirectReport,
  type NetworkReport,
  type PageQuery,
  type RouteResponse,
  type routes,
} from '@nearhand/core';

import { clampTimestamp, getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { createInvalidFieldError, createNotFoundError } from '../../http/httpError';
import { loadPage } from '../../http/pagination';
import { publishEvent } from '../../realtime/eventBus';
import { fireFoundAlerts } from '../foundAlerts/foundAlertService';
import { listItemsByBeaconId } from '../items/itemRepository';
import { publishTargetChange, requireItem } from '../targets/targetService';
import {
  deleteItemReports,
  insertItemReports,
  listItemReportPage,
  type NewItemReport,
} from './itemReportRepository';

async function storeItemReports(context: AppContext, reports: NewItemReport[]): Promise<void> {
  const storedReports = await insertItemReports(context.db, reports);

  for (const { item, ...report } of storedReports) {
    const viewerIds = [item.ownerId, ...item.shareeIds];
    publishEvent(context, viewerIds, { type: 'itemReported', itemId: item.id, report });
  }

  const foundItems = storedReports.map(({ item }) => item).filter((item) => item.isFoundAlertDue);
  for (const item of new Map(foundItems.map((item) => [item.id, item])).values()) {
    await fireFoundAlerts(context, { ...item, type: 'item' });
  }
}

export async function storeDirectReport(
  context: AppContext,
  userId: string,
  itemId: string,
  report: DirectReport,
): Promise<void> {
  await requireItem(context, userId, itemId, 'view');
  const nowMs = context.clock.getNowMs();
  if (isFutureTimestamp(report.observedAt, nowMs)) {
    throw createInvalidFieldError('observedAt', 'Must not be ahead of the time of the server.');
  }

  const observedAt = clampTimestamp(report.observedAt, nowMs);
  await storeItemReports(context, [{ ...report, itemId, source: 'self', observedAt }]);
}

/** Drops reports of unknown beacons and from the future, since the reporter cannot correct them. */
export async function storeNetworkReports(
  context: AppContext,
  reports: NetworkReport[],
): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const beaconIds = reports.map((report) => report.beaconId);
  const items = await listItemsByBeaconId(context.db, beaconIds);
  const itemIds = new Map(items.map((item) => [item.beaconId, item.id]));

  const validReports: NewItemReport[] = [];
  for (const { beaconId, encryptedBlob, observedAt } of reports) {
    const itemId = itemIds.get(beaconId);
    if (itemId !== undefined && !isFutureTimestamp(observedAt, nowMs)) {
      // An exact time could be joined to the reporter's own location reports.
      const minute = floorToMinute(clampTimestamp(observedAt, nowMs));
      validReports.push({ itemId, encryptedBlob, source: 'network', observedAt: minute });
    }
  }

  if (validReports.length > 0) {
    await storeItemReports(context, validReports);
  }
}

export async function getBeaconKey({ db }: AppContext, beaconId: string): Promise<string> {
  const [item] = await listItemsByBeaconId(db, [beaconId]);
  if (item === undefined) {
    throw createNotFoundError('item');
  }
  return item.publicKey;
}

export async function listItemHistory(
  context: AppContext,
  userId: string,
  itemId: string,
  query: PageQuery,
): Promise<RouteResponse<typeof routes.listItemReports>> {
  await requireItem(context, userId, itemId, 'viewHistory');

  const { rows, nextCursor } = await loadPage(query, (range) =>
    listItemReportPage(context.db, itemId, range),
  );
  return { reports: rows, nextCursor };
}

export async function deleteItemHistory(
  context: AppContext,
  userId: string,
  itemId: string,
): Promise<void> {
  const item = await requireItem(context, userId, itemId, 'viewHistory');
  const keptNetworkCount = 1;
  await deleteItemReports(context.db, [itemId], getTimestamp(context.clock), keptNetworkCount);
  await publishTargetChange(context, item);
}
