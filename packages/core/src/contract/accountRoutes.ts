import * as z from 'zod';

import { savedLocationInputSchema, savedLocationSchema } from '../schemas/location';
import { userNotificationSchema } from '../schemas/notification';
import { emptyResponseSchema, idParamsSchema, idSchema } from '../schemas/primitives';
import { emailBodySchema } from '../schemas/text';
import { blockSchema, userChangesSchema, userSchema } from '../schemas/user';
import type { Route } from './route';

export const accountRoutes = {
  getUser: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: ['account'],
    response: userSchema,
  },
  updateUser: {
    method: 'PATCH',
    path: '/me',
    summary: 'Update the signed-in user',
    access: ['account'],
    body: userChangesSchema,
    response: userSchema,
  },
  deleteUser: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and everything stored about it',
    access: ['account'],
    response: emptyResponseSchema,
  },
  exportUserData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Get everything stored about the user',
    access: ['account'],
    response: z.record(z.string(), z.unknown()),
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List recent notifications, newest first',
    access: ['account'],
    response: z.object({ notifications: z.array(userNotificationSchema) }),
  },
  listSavedLocations: {
    method: 'GET',
    path: '/saved-locations',
    summary: 'List saved locations',
    access: ['account'],
    response: z.object({ savedLocations: z.array(savedLocationSchema) }),
  },
  createSavedLocation: {
    method: 'POST',
    path: '/saved-locations',
    summary: 'Create a saved location',
    access: ['account'],
    body: savedLocationInputSchema,
    response: savedLocationSchema,
  },
  updateSavedLocation: {
    method: 'PUT',
    path: '/saved-locations/:id',
    summary: 'Replace a saved location',
    access: ['account'],
    params: idParamsSchema,
    body: savedLocationInputSchema,
    response: savedLocationSchema,
  },
  deleteSavedLocation: {
    method: 'DELETE',
    path: '/saved-locations/:id',
    summary: 'Delete a saved location',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'List blocked addresses',
    access: ['account'],
    response: z.object({ blocks: z.array(blockSchema) }),
  },
  createBlock: {
    method: 'POST',
    path: '/blocks',
    summary: 'Block an address and stop sharing locations and items with it',
    access: ['account'],
    body: emailBodySchema,
    response: blockSchema,
  },
  deleteBlock: {
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Unblock an address',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  setFoundAlert: {
    method: 'PUT',
    path: '/found-alerts/:targetId',
    summary: 'Ask for one notification when a device or an item is next seen',
    access: ['account'],
    params: z.object({ targetId: idSchema }),
    body: z.object({ enabled: z.boolean() }),
    response: emptyResponseSchema,
  },
} satisfies Record<string, Route>;
