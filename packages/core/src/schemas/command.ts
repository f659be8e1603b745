import * as z from 'zod';

import { DAY_MS } from '../time';
import { lostModeChangeSchema } from './lostMode';
import { idSchema, timestampSchema } from './primitives';
import { messageSchema } from './text';

export const MAX_COMMAND_DELAY_MS = 365 * DAY_MS;

export const commandTypeSchema = z.enum(['sound', 'lost', 'erase']);
export type CommandType = z.output<typeof commandTypeSchema>;

export const commandStateSchema = z.enum(['queued', 'delivered', 'done', 'failed']);
export type CommandState = z.output<typeof commandStateSchema>;

/** The `reason` values that Nearhand's own server and clients write. Other clients may write any. */
export type CommandFailureReason =
  'cancelled' | 'expired' | 'superseded' | 'unsupported' | 'unreachable' | 'muted' | 'error';

export const commandInputSchema = z
  .object({
    id: idSchema,
    targetId: idSchema,
    type: commandTypeSchema,
    lostMode: lostModeChangeSchema.optional(),
    delayMs: z
      .int()
      .min(0)
      .max(MAX_COMMAND_DELAY_MS)
      .optional()
      .describe('Time spent in the outbox of the sender. The server subtracts it from createdAt.'),
  })
  .refine((command) => command.type !== 'lost' || command.lostMode !== undefined, {
    path: ['lostMode'],
    error: 'Required when type is "lost".',
  });
export type CommandInput = z.output<typeof commandInputSchema>;

export const commandSchema = z.object({
  id: idSchema,
  targetId: idSchema,
  type: commandTypeSchema,
  state: commandStateSchema,
  reason: z.string().nullable(),
  lostMode: z.object({ enabled: z.boolean(), message: z.string(), contact: z.string() }).nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Command = z.output<typeof commandSchema>;

export const commandResultSchema = z.object({
  state: commandStateSchema.extract(['done', 'failed']),
  reason: messageSchema.optional(),
});
export type CommandResult = z.output<typeof commandResultSchema>;

export function createFailedResult(reason: CommandFailureReason): CommandResult {
  return { state: 'failed', reason };
}
