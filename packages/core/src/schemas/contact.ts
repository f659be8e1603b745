import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import * as z from 'zod';

import { MAX_EMAIL_LENGTH } from '../limits';
import { emailSchema, removeSeparators } from './text';

function parsePhoneNumber(text: string, regionCode: string | null): PhoneNumber | null {
  // The parser ignores whatever follows an RFC 3966 parameter such as ";isub=".
  if (text.includes(';')) {
    return null;
  }

  const defaultCountry =
    regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(removeSeparators(text).replace(/^\(\+/, '+('), {
    defaultCountry,
    extract: false,
  });

  return phoneNumber?.isPossible() ? phoneNumber : null;
}

function isInternationalNumber(text: string): boolean {
  return parsePhoneNumber(text, null) !== null;
}

/** Adds the country code to a national number, so that a finder in any country can dial it. */
function addCountryCode(text: string, regionCode: string | null): string {
  if (isInternationalNumber(text)) {
    return text;
  }

  return parsePhoneNumber(text, regionCode)?.formatInternational() ?? text;
}

export function isEmailAddress(contact: string): boolean {
  return emailSchema.safeParse(contact).success;
}

/** With a `regionCode`, that region's national form is accepted too. The server has none. */
export function createPhoneSchema(regionCode: string | null): z.ZodString {
  const message = 'Enter a valid phone number with its country code.';

  return z
    .string()
    .trim()
    .max(MAX_EMAIL_LENGTH, { error: message, abort: true })
    .overwrite((text) => addCountryCode(text, regionCode))
    .refine(isInternationalNumber, message);
}

/** Accepts an e-mail address, or a phone number as `createPhoneSchema` does. */
export function createContactSchema(regionCode: string | null): z.ZodString {
  const message = 'Enter an e-mail address, or a phone number with its country code.';

  return z
    .string()
    .trim()
    .max(MAX_EMAIL_LENGTH, { error: message, abort: true })
    .overwrite((text) => emailSchema.safeParse(text).data ?? addCountryCode(text, regionCode))
    .refine((text) => isEmailAddress(text) || isInternationalNumber(text), message);
}

/** Returns the `tel:` or `mailto:` URL of a validated contact. */
export function getContactUrl(contact: string): string {
  const address = contact.split('@').map(encodeURIComponent).join('@');
  return parsePhoneNumber(contact, null)?.getURI() ?? `mailto:${address}`;
}
