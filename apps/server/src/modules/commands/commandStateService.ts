import {
  COMMAND_TTL_MS,
  commandSchema,
  createFailedResult,
  type CommandState,
} from '@nearhand/core';

import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { publishEvent } from '../../realtime/eventBus';
import { listTargetViewerIds } from '../targets/targetService';
import { updateCommands, type CommandFilter, type CommandRow } from './commandRepository';

export interface CommandStatus {
  state: CommandState;
  reason?: string;
}

/** Publishes to the target's owner, and to the sender while they can see the target. */
export async function publishCommand(context: AppContext, row: CommandRow): Promise<void> {
  const { ownerId, senderId } = row;
  const type = row.itemId === null ? 'device' : 'item';
  const viewerIds = await listTargetViewerIds(context, { type, id: row.targetId, ownerId });

  publishEvent(
    context,
    viewerIds.filter((userId) => userId === ownerId || userId === senderId),
    { type: 'commandUpdated', command: commandSchema.parse(row) },
    { isAboutItem: type === 'item' },
  );
}

/** Changes the commands that match `filter` and publishes each one. */
export async function transitionCommands(
  context: AppContext,
  filter: CommandFilter,
  { state, reason }: CommandStatus,
): Promise<void> {
  const commands = await updateCommands(context.db, filter, {
    state,
    reason: reason ?? null,
    updatedAt: getTimestamp(context.clock),
  });

  for (const command of commands) {
    await publishCommand(context, command);
  }
}

/** Fails the commands that match `filter` and were not delivered within COMMAND_TTL_MS. */
export async function expireCommands(context: AppContext, filter: CommandFilter): Promise<void> {
  const createdUntil = getTimestamp(context.clock, -COMMAND_TTL_MS);
  await transitionCommands(
    context,
    { ...filter, states: ['queued'], createdUntil },
    createFailedResult('expired'),
  );
}
