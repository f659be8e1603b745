import * as z from 'zod';

import { createContactSchema } from './contact';
import { timestampSchema } from './primitives';
import { messageSchema } from './text';

/** A target's `lostMode` is null while lost mode is off. */
export const lostModeSchema = z.object({
  enabled: z.boolean(),
  message: z.string(),
  contact: z.string().describe('Empty when the command gave no contact.'),
  enabledAt: timestampSchema,
  isSetByOwner: z.boolean(),
});
export type LostMode = z.output<typeof lostModeSchema>;

export const lostModeChangeSchema = z.object({
  enabled: z.boolean(),
  message: messageSchema.optional(),
  contact: createContactSchema(null).optional(),
});
export type LostModeChange = z.output<typeof lostModeChangeSchema>;
