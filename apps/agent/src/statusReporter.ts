import { randomUUID } from 'node:crypto';

import { coalesceCalls, type ApiClient } from '@nearhand/client';
import { isNewerObservation, routes, type LocationFix } from '@nearhand/core';

import type { AgentContext } from './agentContext';
import { describeError } from './errorMessage';

// About one building, which is what a point picked on a map identifies.
const FIXED_LOCATION_ACCURACY_M = 25;

/** Returns a function that sends the battery level and, if there is a new one, the location. */
export function createStatusReporter(
  { store, system, printLine }: AgentContext,
  api: ApiClient,
): () => Promise<void> {
  let lastReportedFix: LocationFix | null = null;
  let didLastLookupFail = false;

  async function findFix(): Promise<LocationFix | null> {
    const fixedLocation = store.get('fixedLocation');
    if (fixedLocation !== undefined) {
      const observedAt = new Date().toISOString();
      return { ...fixedLocation, accuracyM: FIXED_LOCATION_ACCURACY_M, observedAt };
    }

    try {
      const fix = await system.getCurrentFix();
      didLastLookupFail = false;
      return fix;
    } catch (error) {
      if (!didLastLookupFail) {
        printLine(`Can't locate this computer. ${describeError(error)}`);
        printLine('To show it at a fixed place, start with --location "latitude, longitude".');
      }
      didLastLookupFail = true;
      return null;
    }
  }

  return coalesceCalls(async () => {
    const [fix, battery] = await Promise.all([findFix(), system.getBatteryPercent()]);
    const isNewFix = fix !== null && isNewerObservation(fix, lastReportedFix);
    const reports = isNewFix ? [{ ...fix, id: randomUUID() }] : [];

    const { rejected } = await api.request(routes.createReports, { body: { reports, battery } });
    if (rejected[0] !== undefined) {
      printLine(`The server rejected this computer's location (${rejected[0].code}).`);
    } else if (isNewFix) {
      lastReportedFix = fix;
    }
  });
}
