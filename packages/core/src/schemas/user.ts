import * as z from 'zod';

import { createPhoneSchema } from './contact';
import { circleSchema } from './location';
import { idSchema, timestampSchema } from './primitives';
import { nameSchema } from './text';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  isProfileComplete: z.boolean().describe('False while displayName is derived from the address.'),
  contactPhone: z.string().nullable(),
  homePlace: circleSchema.nullable(),
  isSharingLocation: z.boolean(),
  locationDeviceId: idSchema.nullable(),
  lastSatelliteReportAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

export const userChangesSchema = z
  .object({
    displayName: nameSchema,
    contactPhone: createPhoneSchema(null).nullable(),
    homePlace: circleSchema.nullable(),
    isSharingLocation: z.boolean(),
    locationDeviceId: idSchema,
  })
  .partial();
export type UserChanges = z.output<typeof userChangesSchema>;

export const blockSchema = z.object({ id: idSchema, email: z.string() });
export type Block = z.output<typeof blockSchema>;
