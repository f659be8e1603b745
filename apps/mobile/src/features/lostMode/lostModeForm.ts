import { createContactSchema, messageSchema } from '@nearhand/core';
import * as z from 'zod';

export interface LostModeValues {
  message: string;
  contact: string;
}

export function createLostModeSchema(
  regionCode: string | null,
): z.ZodType<LostModeValues, LostModeValues> {
  return z.object({
    message: messageSchema.min(1, 'Write a message for whoever finds it.'),
    contact: createContactSchema(regionCode),
  });
}
