import { getFixRejectionCode } from '../locationRules';
import type { LocationFix } from '../schemas/location';
import { openMessage, sealMessage, type KeyPair } from './hpke';

// Four big-endian float64 values, so every blob has the same length.
const LAT_OFFSET = 0;
const LNG_OFFSET = 8;
const ACCURACY_OFFSET = 16;
const OBSERVED_AT_OFFSET = 24;
const PLAINTEXT_BYTES = 32;

export function encryptLocation(fix: LocationFix, itemPublicKey: string): Promise<string> {
  const plaintext = new Uint8Array(PLAINTEXT_BYTES);
  const view = new DataView(plaintext.buffer);
  view.setFloat64(LAT_OFFSET, fix.lat);
  view.setFloat64(LNG_OFFSET, fix.lng);
  view.setFloat64(ACCURACY_OFFSET, fix.accuracyM);
  view.setFloat64(OBSERVED_AT_OFFSET, Date.parse(fix.observedAt));

  return sealMessage('location', plaintext, itemPublicKey);
}

/** Returns null unless `encryptedBlob` opens with `itemKey` and holds a fix that is valid at `nowMs`. */
export async function decryptLocation(
  encryptedBlob: string,
  itemKey: KeyPair,
  nowMs: number,
): Promise<LocationFix | null> {
  const plaintext = await openMessage('location', encryptedBlob, itemKey);
  if (plaintext?.length !== PLAINTEXT_BYTES) {
    return null;
  }

  const view = new DataView(plaintext.buffer, plaintext.byteOffset, PLAINTEXT_BYTES);
  const observedAt = new Date(view.getFloat64(OBSERVED_AT_OFFSET));
  if (Number.isNaN(observedAt.getTime()) || observedAt.getTime() < 0) {
    return null;
  }

  const fix = {
    lat: view.getFloat64(LAT_OFFSET),
    lng: view.getFloat64(LNG_OFFSET),
    accuracyM: view.getFloat64(ACCURACY_OFFSET),
    observedAt: observedAt.toISOString(),
  };
  return getFixRejectionCode(fix, nowMs) === null ? fix : null;
}
