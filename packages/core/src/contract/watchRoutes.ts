import * as z from 'zod';

import { watchDeviceSchema, watchItemSchema, watchPersonSchema } from '../schemas/watch';
import type { Route } from './route';

export const watchRoutes = {
  listWatchDevices: {
    method: 'GET',
    path: '/watch/devices',
    summary: 'List devices with only the fields that a watch shows',
    access: ['account'],
    response: z.object({ devices: z.array(watchDeviceSchema) }),
  },
  listWatchItems: {
    method: 'GET',
    path: '/watch/items',
    summary: 'List items with only the fields that a watch shows',
    access: ['account'],
    response: z.object({ items: z.array(watchItemSchema) }),
  },
  listWatchPeople: {
    method: 'GET',
    path: '/watch/people',
    summary: 'List people with only the fields that a watch shows',
    access: ['account'],
    response: z.object({ people: z.array(watchPersonSchema) }),
  },
} satisfies Record<string, Route>;
