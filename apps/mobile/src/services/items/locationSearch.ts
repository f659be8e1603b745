import { isNewerObservation, targetLocationSchema, type ItemReport } from '@nearhand/core';
import type { KeyPair } from '@nearhand/core/crypto';
import * as z from 'zod';

import { decryptReport, getLatestPossibleTimeMs } from './reportDecryption';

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

  return { location, checkedReportIds: reports.map(({ id }) => id) };
}

/** True when even the oldest of `reports` postdates the known location, so a valid one may lie between. */
export function hasUnsearchedGap(search: LocationSearch, reports: ItemReport[]): boolean {
  const oldestReport = reports.filter(({ source }) => source === 'network').at(-1);
  return (
    oldestReport !== undefined && Date.parse(oldestReport.observedAt) > getLocationTimeMs(search)
  );
}
