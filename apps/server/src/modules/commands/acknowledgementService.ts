import { createFailedResult, type Command, type CommandResult } from '@nearhand/core';

import type { TransactionContext } from '../../context';
import { createConflictError, createForbiddenError } from '../../http/httpError';
import type { Session } from '../auth/sessionRepository';
import { updateDevice } from '../devices/deviceRepository';
import { signOutDevice } from '../devices/deviceService';
import type { DeviceTarget, Target } from '../targets/targetRepository';
import { publishTargetChange } from '../targets/targetService';
import { getCommand, UNACKNOWLEDGED_STATES, type CommandRow } from './commandRepository';
import { isRunBySender } from './commandRules';
import { requireCommand } from './commandService';
import { transitionCommands } from './commandStateService';
import { describeResult } from './resultNotification';

function canAcknowledge(session: Session, command: CommandRow, target: Target): boolean {
  if (isRunBySender(target)) {
    return session.scope === 'account' && session.userId === command.senderId;
  }
  return session.deviceId === target.id;
}

async function applyDeviceResult(
  context: TransactionContext,
  device: DeviceTarget,
  command: CommandRow,
): Promise<void> {
  const unacknowledged = { targetId: device.id, states: UNACKNOWLEDGED_STATES };
  const superseded = createFailedResult('superseded');

  if (command.type === 'lost') {
    // A redelivery of an earlier lost-mode command would undo this one.
    const sequenceBefore = command.sequenceNumber;
    await transitionCommands(
      context,
      { ...unacknowledged, type: 'lost', sequenceBefore },
      superseded,
    );
  }
  if (command.type === 'erase' && command.state === 'done') {
    await updateDevice(context.db, device.id, { eraseState: 'done' });
    await transitionCommands(context, unacknowledged, superseded);
    await signOutDevice(context, device);
  }
  if (command.type === 'erase' && command.state === 'failed') {
    await updateDevice(context.db, device.id, { eraseState: 'none' });
    await publishTargetChange(context, device);
  }

  const notification = describeResult(device, command);
  if (notification !== null) {
    const link = { type: 'device', id: device.id } as const;
    await context.pushSender.send(device.ownerId, notification.title, notification.body, link);
  }
}

/** The first result stands. A repeat returns the stored command. */
export async function acknowledgeCommand(
  context: TransactionContext,
  session: Session,
  id: string,
  result: CommandResult,
): Promise<Command> {
  const { command, target } = await requireCommand(context, session, id);
  if (!canAcknowledge(session, command, target)) {
    throw createForbiddenError('Only the device that carried out this request can confirm it.');
  }
  if (!UNACKNOWLEDGED_STATES.includes(command.state)) {
    return command;
  }
  if (command.state === 'queued' && !isRunBySender(target)) {
    throw createConflictError('not_delivered', "This request hasn't reached the device yet.");
  }

  await transitionCommands(context, { id }, result);
  const acknowledgedCommand = await getCommand(context.db, id);
  if (target.type === 'device') {
    await applyDeviceResult(context, target, acknowledgedCommand);
  }
  return acknowledgedCommand;
}
