import type { CommandInput } from '@nearhand/core';

import { generateId } from '../../lib/generateId';
import type { Outbox } from './outbox';

export type CommandDraft = Pick<CommandInput, 'targetId' | 'type' | 'lostMode'>;

/** Resolves with the id of the command once it is in the outbox. */
export async function sendCommand(outbox: Outbox, draft: CommandDraft): Promise<string> {
  const command = { ...draft, id: generateId() };
  await outbox.enqueueRequest({ type: 'command', command, queuedAtMs: Date.now() });
  return command.id;
}
