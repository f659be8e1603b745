import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { ApiClient } from '@nearhand/client';
import { getAgeMs, routes, type LocationFix } from '@nearhand/core';

/** Posts each of `fixes` at its `observedAt`. Resolves with the number that the server rejected. */
export async function playFixes(api: ApiClient, fixes: LocationFix[]): Promise<number> {
  let rejectedCount = 0;

  for (const fix of fixes) {
    await setTimeout(Math.max(0, -getAgeMs(fix.observedAt, Date.now())));
    const { rejected } = await api.request(routes.createReports, {
      body: { reports: [{ id: randomUUID(), ...fix }] },
    });
    rejectedCount += rejected.length;
  }
  return rejectedCount;
}
