import { canChangeLostMode, createFailedResult, type LostMode } from '@nearhand/core';

import type { TransactionContext } from '../../context';
import { createForbiddenError } from '../../http/httpError';
import { restoreSessions, restrictSessions } from '../auth/sessionRestrictionService';
import { updateDevice } from '../devices/deviceRepository';
import { deleteFoundAlerts, insertFoundAlerts } from '../foundAlerts/foundAlertRepository';
import { updateItem } from '../items/itemRepository';
import type { Target } from '../targets/targetRepository';
import { publishTargetChange } from '../targets/targetService';
import { getUser } from '../users/userRepository';
import type { CommandStatus } from './commandStateService';

interface LostModeRequest extends Pick<LostMode, 'enabled' | 'message' | 'contact'> {
  senderId: string;
  changedAt: string;
}

/** The owner's lost mode replaces a family member's, whichever was requested first. */
function isSuperseded(target: Target, request: LostModeRequest): boolean {
  if (target.role === 'owner' && request.enabled && target.lostMode?.isSetByOwner === false) {
    return false;
  }
  return target.lostModeChangedAt !== null && request.changedAt < target.lostModeChangedAt;
}

function buildLostMode(target: Target, request: LostModeRequest): LostMode | null {
  if (!request.enabled) {
    return null;
  }

  return {
    enabled: true,
    message: request.message,
    contact: request.contact,
    enabledAt: target.lostMode?.enabledAt ?? request.changedAt,
    isSetByOwner: target.role === 'owner',
  };
}

async function notifyOwner(
  context: TransactionContext,
  target: Target,
  { senderId, enabled }: LostModeRequest,
): Promise<void> {
  const sender = await getUser(context.db, senderId);
  const setting = enabled ? 'on' : 'off';

  await context.pushSender.send(
    target.ownerId,
    `Lost mode is ${setting}`,
    `${sender.displayName} turned ${setting} lost mode for ${target.name}.`,
    { type: target.type, id: target.id },
  );
}

/** Stores the change, and returns the status with which its command starts. */
export async function applyLostMode(
  context: TransactionContext,
  target: Target,
  request: LostModeRequest,
): Promise<CommandStatus> {
  const { db } = context;
  if (!canChangeLostMode(target.role, target.lostMode)) {
    throw createForbiddenError('The owner turned on lost mode, so only they can change it.');
  }
  if (isSuperseded(target, request)) {
    return createFailedResult('superseded');
  }

  const lostMode = buildLostMode(target, request);
  const changes = { lostMode, lostModeChangedAt: request.changedAt };
  if (target.type === 'device') {
    const device = await updateDevice(db, target.id, { ...changes, isLostModeDelivered: false });
    await (lostMode?.isSetByOwner
      ? restrictSessions(context, device)
      : restoreSessions(context, device));
  } else {
    await updateItem(db, target.id, changes);
  }

  const alertUserIds = [target.ownerId, request.senderId];
  if (lostMode === null) {
    await deleteFoundAlerts(db, target.id, alertUserIds);
  } else if (target.lostMode === null) {
    await insertFoundAlerts(db, target, alertUserIds, request.changedAt);
  }

  if (target.role !== 'owner') {
    await notifyOwner(context, target, request);
  }
  await publishTargetChange(context, target);
  return { state: target.type === 'item' ? 'done' : 'queued' };
}
