import * as z from 'zod';

import { commandInputSchema, commandResultSchema, commandSchema } from '../schemas/command';
import { idParamsSchema, idSchema, timestampSchema } from '../schemas/primitives';
import type { Route } from './route';

export const commandRoutes = {
  createCommand: {
    method: 'POST',
    path: '/commands',
    summary: 'Send a command to a device or an item; a repeated id has no effect',
    access: ['account', 'guest'],
    body: commandInputSchema,
    response: commandSchema,
  },
  listCommands: {
    method: 'GET',
    path: '/commands',
    summary: "List a target's recent commands, newest first",
    access: ['account', 'guest'],
    query: z.object({ targetId: idSchema }),
    response: z.object({ commands: z.array(commandSchema) }),
  },
  getCommand: {
    method: 'GET',
    path: '/commands/:id',
    summary: 'Get a command',
    access: ['account', 'guest'],
    params: idParamsSchema,
    response: commandSchema,
  },
  cancelCommand: {
    method: 'DELETE',
    path: '/commands/:id',
    summary: 'Cancel a queued command',
    access: ['account', 'guest'],
    params: idParamsSchema,
    response: commandSchema,
  },
  fetchCommands: {
    method: 'POST',
    path: '/commands/fetch',
    summary: "Deliver the unacknowledged commands of the caller's device, oldest first",
    access: ['account', 'lostDevice'],
    response: z.object({
      commands: z.array(commandSchema),
      serverTime: timestampSchema,
      latestNotificationAt: timestampSchema.nullable(),
    }),
  },
  acknowledgeCommand: {
    method: 'POST',
    path: '/commands/:id/ack',
    summary: 'Store the result of a command',
    access: ['account', 'lostDevice'],
    params: idParamsSchema,
    body: commandResultSchema,
    response: commandSchema,
  },
} satisfies Record<string, Route>;
