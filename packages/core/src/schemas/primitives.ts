import * as z from 'zod';

import { BEACON_ID_PATTERN } from '../beaconId';
import { MAX_BLOB_BYTES, MAX_PAGE_SIZE, PUBLIC_KEY_BYTES } from '../limits';

export const idSchema = z.guid().toLowerCase();

const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T23:59:59.999Z');

function isTimestampInRange(timestamp: string): boolean {
  // An offset moves a time by less than a day, so only the first and the last year need parsing.
  if (timestamp >= '1971' && timestamp < '9999') {
    return true;
  }

  const timeMs = Date.parse(timestamp);
  return timeMs >= 0 && timeMs <= MAX_TIMESTAMP_MS;
}

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine(isTimestampInRange, 'Must be in the years 1970 to 9999, in UTC.');

export const beaconIdSchema = z
  .string()
  .regex(BEACON_ID_PATTERN, 'Must be 32 hexadecimal digits.')
  .toLowerCase();

function getDecodedByteLength(base64Text: string): number {
  return Math.floor((base64Text.replaceAll('=', '').length * 3) / 4);
}

export const publicKeySchema = z
  .base64()
  .refine(
    (publicKey) => getDecodedByteLength(publicKey) === PUBLIC_KEY_BYTES,
    `Must be ${PUBLIC_KEY_BYTES} bytes in base64.`,
  );

/** An `encryptedBlob` or a `keyEnvelope`. Both are opaque to the server. */
export const ciphertextSchema = z
  .base64()
  .min(1)
  .refine(
    (ciphertext) => getDecodedByteLength(ciphertext) <= MAX_BLOB_BYTES,
    `Must be at most ${MAX_BLOB_BYTES} bytes before base64.`,
  );

export const idParamsSchema = z.object({ id: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });
export const emptyResponseSchema = z.object({});

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.output<typeof errorResponseSchema>;
