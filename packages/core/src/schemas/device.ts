import * as z from 'zod';

import { targetLocationSchema } from './location';
import { lostModeSchema } from './lostMode';
import { idSchema, timestampSchema } from './primitives';
import { clientIdentifierSchema, nameSchema } from './text';

export const deviceKindSchema = z.enum(['phone', 'tablet', 'watch', 'computer', 'earbuds']);
export type DeviceKind = z.output<typeof deviceKindSchema>;

export const deviceCapabilitiesSchema = z.object({
  platform: z.enum(['ios', 'android', 'macos', 'windows', 'linux', 'other']),
  canPlaySound: z.boolean(),
  lock: z.enum(['screen', 'app', 'none']),
  erase: z.enum(['factoryReset', 'appData', 'none']),
});
export type DeviceCapabilities = z.output<typeof deviceCapabilitiesSchema>;

/** Applies to a device that signs in without declaring its capabilities. */
export const DEFAULT_DEVICE_CAPABILITIES: DeviceCapabilities = {
  platform: 'other',
  canPlaySound: true,
  lock: 'app',
  erase: 'appData',
};

export const deviceRegistrationSchema = z.object({
  installationId: clientIdentifierSchema,
  kind: deviceKindSchema,
  name: nameSchema,
  capabilities: deviceCapabilitiesSchema.optional(),
});
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

export const earbudsInputSchema = z.object({
  name: nameSchema,
  peripheralId: clientIdentifierSchema,
  canPlaySound: z.boolean(),
});
export type EarbudsInput = z.output<typeof earbudsInputSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  kind: deviceKindSchema,
  name: z.string(),
  battery: z.int().nullable(),
  online: z.boolean(),
  lastSeenAt: timestampSchema.nullable().describe('The last report or command fetch.'),
  isSignedIn: z.boolean(),
  lostMode: lostModeSchema.nullable(),
  eraseState: z.enum(['none', 'pending', 'done']),
  capabilities: deviceCapabilitiesSchema,
  pairing: z
    .object({ hostDeviceId: idSchema.nullable(), peripheralId: z.string() })
    .nullable()
    .describe('For earbuds added over Bluetooth: the device that reports for them.'),
  notifyWhenFound: z.boolean().describe('Set for each viewer.'),
  location: targetLocationSchema.nullable(),
});
export type Device = z.output<typeof deviceSchema>;
