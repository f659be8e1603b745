import type { ApiClient } from '@nearhand/client';
import { isNewerObservation, routes, targetLocationSchema, type ItemReport } from '@nearhand/core';
import type { KeyPair } from '@nearhand/core/crypto';
import * as z from 'zod';

import { decryptReport, getLatestPossibleTimeMs } from './reportDecryption';

// These bound the work that a flood of invalid network reports can cause.
const SEARCH_PAGE_SIZE = 100;
const MAX_SEARCHED_PAGES = 3;
const MAX_CHECKED_REPORT_IDS = (MAX_SEARCHED_PAGES + 1) * SEARCH_PAGE_SIZE;

export const locationSearchSchema = z.object({
  /** The newest valid location so far. */
  location: targetLocationSchema.nullable(),
  /** Reports that need no further decryption. */
  checkedReportIds: z.array(z.string()),
});
export type LocationSearch = z.output<typeof locationSearchSchema>;

function getLocationTimeMs({ location }: Pick<LocationSearch, 'location'>): number {
  return location ? Date.parse(location.observedAt) : -Infinity;
}

/** Returns the unchecked reports that can be newer than the known location, newest first. */
export function listCandidateReports(search: LocationSearch, reports: ItemReport[]): ItemReport[] {
  return reports
    .filter(({ id }) => !search.checkedReportIds.includes(id))
    .filter((report) => getLatestPossibleTimeMs(report) > getLocationTimeMs(search))
    .sort((first, second) => getLatestPossibleTimeMs(second) - getLatestPossibleTimeMs(first));
}

/**
 * Decrypts candidates until one is valid, and after it only those that are certainly newer.
 * Network reports of the same minute therefore cost one decryption.
 */
export async function searchReports(
  search: LocationSearch,
  reports: ItemReport[],
  itemKey: KeyPair,
): Promise<LocationSearch> {
  let { location } = search;

  for (const report of listCandidateReports(search, reports)) {
    const isCertainlyNewer = Date.parse(report.observedAt) > getLocationTimeMs({ location });
    if (location === search.location || isCertainlyNewer) {
      const candidate = await decryptReport(report, itemKey);
      location = candidate && isNewerObservation(candidate, location) ? candidate : location;
    }
  }

  const checkedReportIds = new Set([...reports.map(({ id }) => id), ...search.checkedReportIds]);
  return { location, checkedReportIds: [...checkedReportIds].slice(0, MAX_CHECKED_REPORT_IDS) };
}

/**
 * True when even the oldest of `reports` postdates the known location, so a valid one may lie
 * between.
 */
export function hasUnsearchedGap(search: LocationSearch, reports: ItemReport[]): boolean {
  const oldestReport = reports.filter(({ source }) => source === 'network').at(-1);
  return (
    oldestReport !== undefined && Date.parse(oldestReport.observedAt) > getLocationTimeMs(search)
  );
}

/** Pages back until it reaches a valid report or one that an earlier search checked. */
export async function searchOlderPages(
  api: ApiClient,
  itemId: string,
  itemKey: KeyPair,
  initialSearch: LocationSearch,
): Promise<LocationSearch> {
  let search = initialSearch;
  let cursor: string | undefined;

  for (let pageIndex = 0; pageIndex < MAX_SEARCHED_PAGES; pageIndex += 1) {
    const { reports, nextCursor } = await api.request(routes.listItemReports, {
      params: { id: itemId },
      query: { cursor, limit: SEARCH_PAGE_SIZE },
    });
    const wasEndChecked = search.checkedReportIds.some((id) => id === reports.at(-1)?.id);
    search = await searchReports(search, reports, itemKey);
    if (nextCursor === null || wasEndChecked || !hasUnsearchedGap(search, reports)) {
      break;
    }
    cursor = nextCursor;
  }
  return search;
}
