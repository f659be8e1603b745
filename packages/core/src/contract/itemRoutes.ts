import * as z from 'zod';

import {
  directReportSchema,
  itemAppearanceSchema,
  itemInputSchema,
  itemReportSchema,
  itemSchema,
  itemShareSchema,
  outgoingItemShareSchema,
} from '../schemas/item';
import {
  ciphertextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  publicKeySchema,
} from '../schemas/primitives';
import { emailBodySchema } from '../schemas/text';
import type { Route } from './route';

const shareParamsSchema = idParamsSchema.extend({ shareId: idSchema });

export const itemRoutes = {
  listItems: {
    method: 'GET',
    path: '/items',
    summary: 'List owned and shared items',
    access: ['account'],
    response: z.object({ items: z.array(itemSchema) }),
  },
  createItem: {
    method: 'POST',
    path: '/items',
    summary: 'Add an item',
    access: ['account'],
    body: itemInputSchema,
    response: itemSchema,
  },
  updateItem: {
    method: 'PATCH',
    path: '/items/:id',
    summary: "Change an item's name or emoji",
    access: ['account'],
    params: idParamsSchema,
    body: itemAppearanceSchema.partial(),
    response: itemSchema,
  },
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    summary: 'Remove an item and free its serial',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listItemReports: {
    method: 'GET',
    path: '/items/:id/reports',
    summary: "List an item's encrypted reports, newest first",
    access: ['account'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: z.object({ reports: z.array(itemReportSchema), nextCursor: z.string().nullable() }),
  },
  createDirectReport: {
    method: 'POST',
    path: '/items/:id/reports',
    summary: 'Store an encrypted report from the owner or a sharee',
    access: ['account'],
    params: idParamsSchema,
    body: directReportSchema,
    response: emptyResponseSchema,
  },
  deleteItemHistory: {
    method: 'DELETE',
    path: '/items/:id/reports',
    summary: "Delete an item's reports except the newest of each source",
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listItemShares: {
    method: 'GET',
    path: '/items/:id/shares',
    summary: "List an item's shares",
    access: ['account'],
    params: idParamsSchema,
    response: z.object({ shares: z.array(itemShareSchema) }),
  },
  createItemShare: {
    method: 'POST',
    path: '/items/:id/shares',
    summary: 'Share an item with an address',
    access: ['account'],
    params: idParamsSchema,
    body: emailBodySchema,
    response: itemShareSchema,
  },
  deleteItemShare: {
    method: 'DELETE',
    path: '/items/:id/shares/:shareId',
    summary: 'Remove a sharee, or leave a share',
    access: ['account'],
    params: shareParamsSchema,
    response: emptyResponseSchema,
  },
  listOutgoingItemShares: {
    method: 'GET',
    path: '/item-shares',
    summary: "List the shares of all of the user's items",
    access: ['account'],
    response: z.object({ shares: z.array(outgoingItemShareSchema) }),
  },
  setShareEnvelope: {
    method: 'PUT',
    path: '/items/:id/shares/:shareId/envelope',
    summary: "Supply the item key, sealed to the sharee's current account key",
    access: ['account'],
    params: shareParamsSchema,
    body: z.object({
      keyEnvelope: ciphertextSchema,
      itemPublicKey: publicKeySchema,
      recipientPublicKey: publicKeySchema,
    }),
    response: emptyResponseSchema,
  },
} satisfies Record<string, Route>;
