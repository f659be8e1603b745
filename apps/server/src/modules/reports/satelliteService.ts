import { getAgeMs, SATELLITE_INTERVAL_MS } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import { runInTransaction, type AppContext } from '../../context';
import { publishChanges } from '../../realtime/eventBus';
import { lockUser, updateUser } from '../users/userRepository';

/** Returns false when the user sent a different satellite report within the interval. */
export function claimSatelliteSend(
  context: AppContext,
  userId: string,
  reportId: string,
): Promise<boolean> {
  return runInTransaction(context, async (transactionContext) => {
    const { db, clock } = transactionContext;
    const { lastSatelliteReportId, lastSatelliteReportAt } = await lockUser(db, userId);
    if (lastSatelliteReportId === reportId) {
      return true;
    }
    if (
      lastSatelliteReportAt !== null &&
      getAgeMs(lastSatelliteReportAt, clock.getNowMs()) < SATELLITE_INTERVAL_MS
    ) {
      return false;
    }

    await updateUser(db, userId, {
      lastSatelliteReportId: reportId,
      lastSatelliteReportAt: getTimestamp(clock),
    });
    publishChanges(transactionContext, [userId], ['user']);
    return true;
  });
}
