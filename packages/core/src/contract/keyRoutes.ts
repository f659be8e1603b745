import * as z from 'zod';

import { MAX_BATCH_SIZE } from '../limits';
import { keyRequestSchema } from '../schemas/item';
import {
  ciphertextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  publicKeySchema,
} from '../schemas/primitives';
import type { Route } from './route';

export const keyRoutes = {
  getAccountKey: {
    method: 'GET',
    path: '/account-key',
    summary: "Get the user's public account key",
    access: ['account'],
    response: z.object({ publicKey: z.string().nullable() }),
  },
  createAccountKey: {
    method: 'POST',
    path: '/account-key',
    summary: 'Store the first account key; 409 when a different one exists',
    access: ['account'],
    body: z.object({ publicKey: publicKeySchema }),
    response: emptyResponseSchema,
  },
  resetAccountKey: {
    method: 'POST',
    path: '/account-key/reset',
    summary: 'Replace the account key and the key of every owned item',
    access: ['account'],
    body: z.object({
      publicKey: publicKeySchema,
      items: z
        .array(
          z.object({ id: idSchema, publicKey: publicKeySchema, keyEnvelope: ciphertextSchema }),
        )
        .max(MAX_BATCH_SIZE),
    }),
    response: emptyResponseSchema,
  },
  listKeyRequests: {
    method: 'GET',
    path: '/key-requests',
    summary: "List the requests of the user's devices for the account key",
    access: ['account'],
    response: z.object({ keyRequests: z.array(keyRequestSchema) }),
  },
  createKeyRequest: {
    method: 'POST',
    path: '/key-requests',
    summary: "Request the account key, replacing the device's earlier request",
    access: ['account'],
    body: z.object({ publicKey: publicKeySchema }),
    response: keyRequestSchema,
  },
  approveKeyRequest: {
    method: 'POST',
    path: '/key-requests/:id/approve',
    summary: 'Supply the recovery key, sealed to the requesting device',
    access: ['account'],
    params: idParamsSchema,
    body: z.object({ keyEnvelope: ciphertextSchema }),
    response: emptyResponseSchema,
  },
  deleteKeyRequest: {
    method: 'DELETE',
    path: '/key-requests/:id',
    summary: 'Deny, cancel or complete a request',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies Record<string, Route>;
