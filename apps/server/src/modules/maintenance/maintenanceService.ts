import { DAY_MS, HISTORY_RETENTION_MS } from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { expireCommands } from '../commands/commandStateService';
import { INVITATION_WINDOW_MS } from '../invitations/invitationService';
import { deleteItemReports } from '../itemReports/itemReportRepository';
import { deleteExpiredShares } from '../people/locationShareRepository';
import { publishShareChange } from '../people/locationShareService';
import { deleteDeviceReports } from '../reports/historyRepository';
import {
  deleteExpiredSessions,
  deleteRowsCreatedBefore,
  deleteSoundCommands,
  iterateIdPages,
} from './maintenanceRepository';

const ACTIVITY_RETENTION_MS = 30 * DAY_MS;

const REPORT_RETENTION = [
  { targetTable: 'devices', deleteReports: deleteDeviceReports },
  { targetTable: 'items', deleteReports: deleteItemReports },
] as const;

/** Ends expired location shares and commands, so that open apps show the change. */
export async function expireRecords(context: AppContext): Promise<void> {
  const shares = await deleteExpiredShares(context.db, getTimestamp(context.clock));
  publishShareChange(context, null, shares);
  await expireCommands(context, {});
}

/** Deletes old rows in bounded batches. Stops between batches when `signal` aborts. */
export async function applyRetention(
  { db, clock }: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  const activityCutoff = getTimestamp(clock, -ACTIVITY_RETENTION_MS);
  await deleteExpiredSessions(db, getTimestamp(clock));
  await deleteRowsCreatedBefore(db, 'sentInvitations', getTimestamp(clock, -INVITATION_WINDOW_MS));
  await deleteRowsCreatedBefore(db, 'signInCodes', getTimestamp(clock, -DAY_MS));
  await deleteRowsCreatedBefore(db, 'keyRequests', getTimestamp(clock, -DAY_MS));
  await deleteRowsCreatedBefore(db, 'notifications', activityCutoff);
  await deleteSoundCommands(db, activityCutoff);

  // Going by target uses the history index, so reports need no index on time alone.
  for (const { targetTable, deleteReports } of REPORT_RETENTION) {
    for await (const targetIds of iterateIdPages(db, targetTable)) {
      if (signal?.aborted) {
        return;
      }
      await deleteReports(db, targetIds, getTimestamp(clock, -HISTORY_RETENTION_MS));
    }
  }
}
