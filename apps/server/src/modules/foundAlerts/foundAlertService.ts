import { getTimestamp } from '../../clock';
import { runInTransaction, type AppContext, type TransactionContext } from '../../context';
import { publishChanges } from '../../realtime/eventBus';
import type { TargetReference } from '../targets/targetRepository';
import { listTargetViewerIds, requireTarget, TARGET_RESOURCES } from '../targets/targetService';
import { deleteFoundAlerts, insertFoundAlerts, claimFoundAlerts } from './foundAlertRepository';

type FoundTarget = TargetReference & { name: string };

export async function setFoundAlert(
  context: AppContext,
  userId: string,
  targetId: string,
  isEnabled: boolean,
): Promise<void> {
  const target = await requireTarget(context, userId, targetId, 'view');
  if (isEnabled) {
    await insertFoundAlerts(context.db, target, [userId], getTimestamp(context.clock));
  } else {
    await deleteFoundAlerts(context.db, targetId, [userId]);
  }

  publishChanges(context, [userId], [TARGET_RESOURCES[target.type]]);
}

async function sendFoundAlerts(context: TransactionContext, target: FoundTarget): Promise<void> {
  const { type, id, name } = target;
  const viewerIds = await listTargetViewerIds(context, target);
  const alertUserIds = await claimFoundAlerts(context.db, id);
  const recipientIds = alertUserIds.filter((userId) => viewerIds.includes(userId));

  const body = type === 'device' ? "It's online. Tap to see it." : 'Tap to see where it was seen.';
  for (const userId of recipientIds) {
    await context.pushSender.send(userId, `${name} was found`, body, { type, id });
  }
  publishChanges(context, recipientIds, [TARGET_RESOURCES[type]]);
}

/** Notifies, once, each user who asked and can still see the target. */
export function fireFoundAlerts(context: AppContext, target: FoundTarget): Promise<void> {
  return runInTransaction(context, (transactionContext) =>
    sendFoundAlerts(transactionContext, target),
  );
}
