import { locationReportSchema } from '@nearhand/core';
import * as z from 'zod';

import { outboxRequestSchema } from './outboxRequest';

export const outboxStateSchema = z.object({
  requests: z.array(outboxRequestSchema).default([]),
  /** This device's fixes, oldest first. They are uploaded in batches, after every request. */
  reports: z.array(locationReportSchema).default([]),
  /** A battery level that the server has not acknowledged. */
  battery: z.number().nullable().default(null),
});

export type OutboxState = z.output<typeof outboxStateSchema>;
