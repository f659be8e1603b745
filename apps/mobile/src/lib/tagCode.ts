import { BEACON_ID_PATTERN, removeSeparators, serialSchema } from '@nearhand/core';

const FINDER_URL_PATTERN = /^https?:\/\/\S+\/finder\/([^/?#\s]+)/i;
const URL_PATTERN = /^(\w+:\/\/|(mailto|tel|wifi):)/i;

export function getFinderUrl(serverUrl: string, serial: string): string {
  return `${serverUrl}/finder/${encodeURIComponent(serial)}`;
}

/** Beacon vendors print an Eddystone-UID with a 0x prefix, spaces, dashes or colons. */
export function normalizeSerial(text: string): string {
  const digits = removeSeparators(text).replace(/0x|:/gi, '');
  return BEACON_ID_PATTERN.test(digits) ? digits : text;
}

function extractSerial(code: string): string | null {
  const encodedSerial = FINDER_URL_PATTERN.exec(code)?.[1];
  if (encodedSerial === undefined) {
    return URL_PATTERN.test(code) ? null : normalizeSerial(code);
  }

  try {
    return decodeURIComponent(encodedSerial);
  } catch {
    return null;
  }
}

/** Returns the serial in a scanned code, which is a serial or a finder URL; otherwise null. */
export function parseTagCode(code: string): string | null {
  return serialSchema.safeParse(extractSerial(code.trim())).data ?? null;
}
