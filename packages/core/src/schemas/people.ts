import * as z from 'zod';

import { circleSchema, targetLocationSchema } from './location';
import { idSchema, timestampSchema } from './primitives';
import { labelSchema } from './text';

/** A user with whom the viewer has an active, unexpired LocationShare in either direction. */
export const personSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  isFamilyMember: z.boolean(),
  homePlace: circleSchema.nullable().describe('Only for a family member who is visible.'),
  incomingShare: z.object({ until: timestampSchema.nullable() }).nullable(),
  outgoingShare: z.object({ until: timestampSchema.nullable() }).nullable(),
  location: targetLocationSchema.nullable(),
});
export type Person = z.output<typeof personSchema>;

export const locationShareSchema = z.object({
  id: idSchema,
  fromUserId: idSchema,
  fromName: z.string(),
  fromEmail: z.string(),
  toEmail: z.string(),
  state: z.enum(['pending', 'active', 'stopped']),
  until: timestampSchema.nullable(),
});
export type LocationShare = z.output<typeof locationShareSchema>;

export const geofenceTriggerSchema = z.enum(['arrive', 'leave']);
export type GeofenceTrigger = z.output<typeof geofenceTriggerSchema>;

export const geofenceStateSchema = z.enum(['inside', 'outside', 'unknown']);
export type GeofenceState = z.output<typeof geofenceStateSchema>;

export const geofenceInputSchema = circleSchema.extend({
  subjectId: idSchema,
  trigger: geofenceTriggerSchema,
  name: labelSchema.min(1).nullish(),
});
export type GeofenceInput = z.output<typeof geofenceInputSchema>;

export const geofenceSchema = circleSchema.extend({
  id: idSchema,
  watcherId: idSchema,
  watcherName: z.string(),
  subjectId: idSchema,
  trigger: geofenceTriggerSchema,
  name: z.string().nullable(),
  lastState: geofenceStateSchema,
});
export type Geofence = z.output<typeof geofenceSchema>;
