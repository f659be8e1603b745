import * as z from 'zod';

import { locationSourceSchema } from './location';
import { lostModeSchema } from './lostMode';
import {
  beaconIdSchema,
  ciphertextSchema,
  idSchema,
  publicKeySchema,
  timestampSchema,
} from './primitives';
import { emojiSchema, nameSchema, serialSchema } from './text';

export const itemKindSchema = z.enum(['tag', 'accessory']);
export type ItemKind = z.output<typeof itemKindSchema>;

export const directReportSchema = z.object({
  id: idSchema,
  encryptedBlob: ciphertextSchema,
  observedAt: timestampSchema,
});
export type DirectReport = z.output<typeof directReportSchema>;

export const networkReportSchema = z.object({
  beaconId: beaconIdSchema,
  encryptedBlob: ciphertextSchema,
  observedAt: timestampSchema,
});
export type NetworkReport = z.output<typeof networkReportSchema>;

export const itemReportSchema = z.object({
  id: idSchema,
  encryptedBlob: z.string(),
  source: locationSourceSchema.exclude(['satellite']).describe('"self" is a direct report.'),
  observedAt: timestampSchema,
});
export type ItemReport = z.output<typeof itemReportSchema>;

export const itemInputSchema = z.object({
  kind: itemKindSchema,
  serial: serialSchema,
  name: nameSchema,
  emoji: emojiSchema,
  publicKey: publicKeySchema,
  keyEnvelope: ciphertextSchema,
});
export type ItemInput = z.output<typeof itemInputSchema>;

export const itemAppearanceSchema = itemInputSchema.pick({ name: true, emoji: true });
export type ItemAppearance = z.output<typeof itemAppearanceSchema>;

export const itemSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  kind: itemKindSchema,
  serial: z.string(),
  beaconId: z.string(),
  name: z.string(),
  emoji: z.string(),
  publicKey: z.string(),
  keyEnvelope: z.string().nullable().describe('For the viewer. Null until the owner supplies it.'),
  shareId: idSchema.nullable().describe('The ItemShare of the viewer. Null for the owner.'),
  shareCount: z.int(),
  lostMode: lostModeSchema.nullable(),
  notifyWhenFound: z.boolean().describe('Set for each viewer.'),
  reports: z.array(itemReportSchema),
});
export type Item = z.output<typeof itemSchema>;

export const itemShareSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
});
export type ItemShare = z.output<typeof itemShareSchema>;

export const outgoingItemShareSchema = itemShareSchema.extend({
  hasKeyEnvelope: z.boolean(),
  recipientPublicKey: z.string().nullable().describe('Null until the sharee has an account key.'),
});
export type OutgoingItemShare = z.output<typeof outgoingItemShareSchema>;

export const keyRequestSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  deviceName: z.string(),
  publicKey: z.string(),
  keyEnvelope: z.string().nullable().describe('Null until an unlocked device approves.'),
  createdAt: timestampSchema,
});
export type KeyRequest = z.output<typeof keyRequestSchema>;
