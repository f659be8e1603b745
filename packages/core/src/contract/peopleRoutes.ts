import * as z from 'zod';

import {
  geofenceInputSchema,
  geofenceSchema,
  locationShareSchema,
  personSchema,
} from '../schemas/people';
import {
  emptyResponseSchema,
  idParamsSchema,
  timestampSchema,
  userIdParamsSchema,
} from '../schemas/primitives';
import { emailBodySchema } from '../schemas/text';
import type { Route } from './route';

export const peopleRoutes = {
  listPeople: {
    method: 'GET',
    path: '/people',
    summary: 'List people with an active location share in either direction',
    access: ['account'],
    response: z.object({ people: z.array(personSchema) }),
  },
  stopSharing: {
    method: 'DELETE',
    path: '/people/:userId',
    summary: 'Stop sharing with a person in both directions',
    access: ['account'],
    params: userIdParamsSchema,
    response: emptyResponseSchema,
  },
  stopAllSharing: {
    method: 'DELETE',
    path: '/people',
    summary: 'Stop every location share and item share, and cancel outgoing invitations',
    access: ['account'],
    response: emptyResponseSchema,
  },
  listLocationShares: {
    method: 'GET',
    path: '/location-shares',
    summary: 'List pending and active location shares in both directions',
    access: ['account'],
    response: z.object({ shares: z.array(locationShareSchema) }),
  },
  createLocationShare: {
    method: 'POST',
    path: '/location-shares',
    summary: "Offer the user's location to an address",
    access: ['account'],
    body: emailBodySchema.extend({ until: timestampSchema.nullish() }),
    response: locationShareSchema,
  },
  acceptLocationShare: {
    method: 'POST',
    path: '/location-shares/:id/accept',
    summary: 'Accept a pending location share',
    access: ['account'],
    params: idParamsSchema,
    response: locationShareSchema,
  },
  deleteLocationShare: {
    method: 'DELETE',
    path: '/location-shares/:id',
    summary: 'Decline or cancel a pending location share',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listGeofences: {
    method: 'GET',
    path: '/geofences',
    summary: 'List geofences in which the user is the watcher or the subject',
    access: ['account'],
    response: z.object({ geofences: z.array(geofenceSchema) }),
  },
  createGeofence: {
    method: 'POST',
    path: '/geofences',
    summary: 'Ask to be notified when a person arrives or leaves',
    access: ['account'],
    body: geofenceInputSchema,
    response: geofenceSchema,
  },
  deleteGeofence: {
    method: 'DELETE',
    path: '/geofences/:id',
    summary: 'Delete a geofence, as its watcher or its subject',
    access: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies Record<string, Route>;
