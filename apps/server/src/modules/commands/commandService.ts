import {
  createFailedResult,
  type Command,
  type CommandInput,
  type TargetAction,
} from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext, TransactionContext } from '../../context';
import { createConflictError, createNotFoundError } from '../../http/httpError';
import { publishEvent } from '../../realtime/eventBus';
import type { Session } from '../auth/sessionRepository';
import { requireScope } from '../auth/sessionService';
import type { Target } from '../targets/targetRepository';
import { requireTarget } from '../targets/targetService';
import * as commandRepository from './commandRepository';
import type { CommandRow } from './commandRepository';
import { checkCommandAllowed, COMMAND_ACTIONS, isRunBySender } from './commandRules';
import {
  expireCommands,
  publishCommand,
  transitionCommands,
  type CommandStatus,
} from './commandStateService';
import { findPendingErase, resetEraseState, startErase } from './eraseService';
import { applyLostMode } from './lostModeService';

type CommandRequest = Pick<Command, 'type' | 'lostMode' | 'createdAt'>;

async function requireCommandTarget(
  context: AppContext,
  session: Session,
  targetId: string,
  action: TargetAction,
): Promise<Target> {
  const target = await requireTarget(context, session.userId, targetId, action);
  if (target.type === 'item') {
    requireScope(session, ['account']);
  }
  return target;
}

/** A command is visible to the target's owner, and to its sender while they can see the target. */
export async function requireCommand(
  context: AppContext,
  session: Session,
  commandId: string,
): Promise<{ command: CommandRow; target: Target }> {
  const command = await commandRepository.findCommand(context.db, commandId);
  if (command === undefined || ![command.senderId, command.ownerId].includes(session.userId)) {
    throw createNotFoundError('request');
  }

  const target = await requireCommandTarget(context, session, command.targetId, 'view');
  await expireCommands(context, { id: commandId });
  // In a transaction the target is locked now, so this state holds until the commit.
  return { command: await commandRepository.getCommand(context.db, commandId), target };
}

/** Changes the target's state, and returns the status with which the command starts. */
async function applyCommand(
  context: TransactionContext,
  session: Session,
  target: Target,
  { type, lostMode, createdAt }: CommandRequest,
): Promise<CommandStatus> {
  if (lostMode !== null) {
    const request = { ...lostMode, changedAt: createdAt, senderId: session.userId };
    return applyLostMode(context, target, request);
  }
  if (type === 'erase') {
    await startErase(context, target, session);
  }
  return { state: 'queued' };
}

export async function createCommand(
  context: TransactionContext,
  session: Session,
  { id, targetId, type, lostMode, delayMs = 0 }: CommandInput,
): Promise<Command> {
  const { db, clock } = context;
  const target = await requireCommandTarget(context, session, targetId, COMMAND_ACTIONS[type]);
  const repeatedCommand = await commandRepository.findCommand(db, id);
  if (
    repeatedCommand?.senderId === session.userId &&
    repeatedCommand.targetId === targetId &&
    repeatedCommand.type === type
  ) {
    return repeatedCommand;
  }

  checkCommandAllowed(target, type);
  const request: CommandRequest = {
    type,
    lostMode: type === 'lost' && lostMode ? { message: '', contact: '', ...lostMode } : null,
    createdAt: getTimestamp(clock, -delayMs),
  };
  const status = await applyCommand(context, session, target, request);
  const command = await commandRepository.insertCommand(db, target, {
    id,
    ...request,
    ...status,
    senderId: session.userId,
    updatedAt: getTimestamp(clock),
  });
  if (command === undefined) {
    throw createConflictError('command_id_in_use', "That request couldn't be sent. Try again.");
  }

  await publishCommand(context, command);
  if (command.state === 'queued' && !isRunBySender(target)) {
    publishEvent(context, [target.ownerId], { type: 'commandQueued' }, { deviceId: target.id });
  }
  return command;
}

export async function listCommands(
  context: AppContext,
  session: Session,
  targetId: string,
): Promise<Command[]> {
  await requireCommandTarget(context, session, targetId, 'view');
  await expireCommands(context, { targetId });
  return commandRepository.listRecentCommands(context.db, targetId, session.userId);
}

export async function getVisibleCommand(
  context: AppContext,
  session: Session,
  commandId: string,
): Promise<Command> {
  const { command } = await requireCommand(context, session, commandId);
  return command;
}

/** An erase that expired can be cancelled too, because it is still pending. */
async function isAwaitingDelivery(
  context: TransactionContext,
  command: CommandRow,
  target: Target,
): Promise<boolean> {
  if (command.state === 'failed' && target.type === 'device') {
    return (await findPendingErase(context, target))?.id === command.id;
  }
  return command.state === 'queued';
}

export async function cancelCommand(
  context: TransactionContext,
  session: Session,
  id: string,
): Promise<Command> {
  const { command, target } = await requireCommand(context, session, id);
  if (command.state === 'failed' && command.reason === 'cancelled') {
    return command;
  }
  if (command.type === 'lost') {
    throw createConflictError('not_cancellable', 'To undo this, change lost mode again.');
  }
  if (!(await isAwaitingDelivery(context, command, target))) {
    throw createConflictError('not_cancellable', "It's too late to cancel this request.");
  }

  await transitionCommands(context, { id }, createFailedResult('cancelled'));
  if (command.type === 'erase') {
    await resetEraseState(context, target);
  }
  return commandRepository.getCommand(context.db, id);
}
