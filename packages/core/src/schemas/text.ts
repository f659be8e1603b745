import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

import {
  MAX_EMAIL_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SERIAL_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../limits';

// One grapheme can hold any number of combining marks. The longest emoji has 15 code units.
const MAX_CODE_UNITS_PER_GRAPHEME = 32;

// PostgreSQL cannot store NUL or an unpaired surrogate in text or JSON.
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

// Includes the Unicode dashes that keyboards substitute, and the direction marks around pasted text.
const SEPARATOR_PATTERN = /[\s\-\u200B-\u2015\u202A-\u202E\u2212]/g;

// Zero-width characters and direction marks.
const INVISIBLE_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060]/g;

/** Counts user-perceived characters. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Removes the spaces and dashes that people type inside codes, keys and phone numbers. */
export function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

function createTextSchema(maxLength: number): z.ZodString {
  const lengthMessage = `Use ${maxLength} characters or fewer.`;

  return z
    .string()
    .trim()
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { error: lengthMessage, abort: true })
    .refine((text) => countCharacters(text) <= maxLength, lengthMessage)
    .refine(
      (text) => !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text),
      "Remove the characters that can't be shown.",
    );
}

const NAME_MESSAGE = 'Enter a name.';

export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1, { error: NAME_MESSAGE, abort: true })
  .refine((name) => name.replace(INVISIBLE_PATTERN, '').trim() !== '', NAME_MESSAGE)
  .refine((name) => !/[\r\n]/.test(name), 'Keep the name on one line.');
export const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
export const messageSchema = createTextSchema(MAX_MESSAGE_LENGTH);

/** An identifier that a client chooses, such as an `installationId`. */
export const clientIdentifierSchema = createTextSchema(128).min(1);

export const emojiSchema = createTextSchema(MAX_NAME_LENGTH).refine(
  (emoji) => countCharacters(emoji) === 1,
  'Choose one emoji.',
);

export const serialSchema = createTextSchema(MAX_SERIAL_LENGTH)
  .min(1, 'Enter the serial number.')
  .toUpperCase();

const EMAIL_MESSAGE = 'Enter a valid e-mail address.';

export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(INVISIBLE_PATTERN, ''))
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email({ error: EMAIL_MESSAGE, pattern: z.regexes.html5Email, abort: true }))
  // HTML's pattern also accepts a host with no top-level domain.
  .refine((email) => /\.[a-z][a-z0-9-]+$/.test(email), EMAIL_MESSAGE);

export const emailBodySchema = z.object({ email: emailSchema });

export const signInCodeSchema = z
  .string()
  .overwrite(removeSeparators)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the six-digit code.');

/** Crockford base32, in which O reads as 0, and I and L read as 1. */
export const recoveryKeySchema = z
  .string()
  .overwrite((text) =>
    removeSeparators(text).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1'),
  )
  .regex(/^[0-9A-TV-Z]{32}$/, 'Enter all 32 letters and digits of your recovery key.');
