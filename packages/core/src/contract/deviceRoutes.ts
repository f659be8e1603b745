import * as z from 'zod';

import { deviceCapabilitiesSchema, deviceSchema, earbudsInputSchema } from '../schemas/device';
import {
  reportBatchResultSchema,
  reportBatchSchema,
  targetLocationSchema,
} from '../schemas/location';
import { emptyResponseSchema, idParamsSchema, pageQuerySchema } from '../schemas/primitives';
import { nameSchema } from '../schemas/text';
import type { Route } from './route';

export const deviceRoutes = {
  listDevices: {
    method: 'GET',
    path: '/devices',
    summary: 'List own and family devices',
    access: ['account', 'guest'],
    response: z.object({ devices: z.array(deviceSchema) }),
  },
  createEarbuds: {
    method: 'POST',
    path: '/devices',
    summary: "Add earbuds that are paired with the caller's device",
    access: ['account'],
    body: earbudsInputSchema,
    response: deviceSchema,
  },
  renameDevice: {
    method: 'PATCH',
    path: '/devices/:id',
    summary: 'Rename a device',
    access: ['account'],
    params: idParamsSchema,
    body: z.object({ name: nameSchema }),
    response: deviceSchema,
  },
  deleteDevice: {
    method: 'DELETE',
    path: '/devices/:id',
    summary: 'Remove a device and revoke its sessions',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  updateCapabilities: {
    method: 'PUT',
    path: '/session/capabilities',
    summary: "Declare what the caller's device can do",
    access: ['account'],
    body: deviceCapabilitiesSchema,
    response: emptyResponseSchema,
  },
  listDeviceHistory: {
    method: 'GET',
    path: '/devices/:id/history',
    summary: "List a device's locations of the last 7 days, newest first",
    access: ['account'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: z.object({
      locations: z.array(targetLocationSchema),
      nextCursor: z.string().nullable(),
    }),
  },
  deleteDeviceHistory: {
    method: 'DELETE',
    path: '/devices/:id/history',
    summary: "Delete a device's locations except the latest",
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  createReports: {
    method: 'POST',
    path: '/reports',
    summary: "Store locations of the caller's device",
    access: ['account', 'lostDevice'],
    body: reportBatchSchema,
    response: reportBatchResultSchema,
  },
  createEarbudsReports: {
    method: 'POST',
    path: '/devices/:id/reports',
    summary: "Store locations of the user's earbuds",
    access: ['account'],
    params: idParamsSchema,
    body: reportBatchSchema,
    response: reportBatchResultSchema,
  },
} satisfies Record<string, Route>;
