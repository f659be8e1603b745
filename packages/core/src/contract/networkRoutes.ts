import * as z from 'zod';

import { MAX_BATCH_SIZE } from '../limits';
import { networkReportSchema } from '../schemas/item';
import { beaconIdSchema, emptyResponseSchema } from '../schemas/primitives';
import type { Route } from './route';

export const networkRoutes = {
  getBeaconKey: {
    method: 'GET',
    path: '/network/keys/:beaconId',
    summary: 'Get the public key of the item that advertises beaconId',
    access: 'public',
    params: z.object({ beaconId: beaconIdSchema }),
    response: z.object({ publicKey: z.string() }),
  },
  createNetworkReports: {
    method: 'POST',
    path: '/network/reports',
    summary: 'Store anonymous encrypted reports',
    access: 'public',
    body: z.object({ reports: z.array(networkReportSchema).max(MAX_BATCH_SIZE) }),
    response: emptyResponseSchema,
  },
} satisfies Record<string, Route>;
