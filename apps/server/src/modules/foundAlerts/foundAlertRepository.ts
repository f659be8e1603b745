import type { Db } from '../../db/database';
import { getTargetColumns, type TargetReference } from '../targets/targetRepository';

export async function insertFoundAlerts(
  db: Db,
  target: TargetReference,
  userIds: string[],
  createdAt: string,
): Promise<void> {
  await db
    .insertInto('foundAlerts')
    .values(userIds.map((userId) => ({ userId, createdAt, ...getTargetColumns(target) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFoundAlerts(
  db: Db,
  targetId: string,
  userIds: string[],
): Promise<void> {
  await db
    .deleteFrom('foundAlerts')
    .where('targetId', '=', targetId)
    .where('userId', 'in', userIds)
    .execute();
}

/** Deletes the target's alerts and returns their user ids, each to only one concurrent call. */
export async function claimFoundAlerts(db: Db, targetId: string): Promise<string[]> {
  const alerts = await db
    .deleteFrom('foundAlerts')
    .where('targetId', '=', targetId)
    .returning('userId')
    .execute();
  return alerts.map((alert) => alert.userId);
}
