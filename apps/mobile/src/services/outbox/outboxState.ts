import { locationReportSchema } from '@nearhand/core';
import * as z from 'zod';

import { outboxRequestSchema } from './outboxRequest';

/** Drops an invalid entry, which the server would refuse, and keeps the rest of the queue. */
function createQueueSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}

export const outboxStateSchema = z.object({
  requests: createQueueSchema(outboxRequestSchema).default([]),
  /** This device's fixes, oldest first. They are uploaded in batches. */
  reports: createQueueSchema(locationReportSchema).default([]),
  /** A battery level that the server has not acknowledged. */
  battery: z.number().nullable().default(null),
});

export type OutboxState = z.output<typeof outboxStateSchema>;
