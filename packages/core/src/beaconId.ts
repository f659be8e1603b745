import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const BEACON_ID_BYTES = 16;
export const BEACON_ID_PATTERN = /^[0-9a-fA-F]{32}$/;

/** A serial of 32 hexadecimal digits is an Eddystone-UID and its own `beaconId`. Others are hashed. */
export function getBeaconId(serial: string): string {
  const normalizedSerial = serial.trim().toUpperCase();
  if (BEACON_ID_PATTERN.test(normalizedSerial)) {
    return normalizedSerial.toLowerCase();
  }

  return bytesToHex(sha256(utf8ToBytes(normalizedSerial)).subarray(0, BEACON_ID_BYTES));
}

const EDDYSTONE_UID_FRAME_TYPE = 0x00;
// The frame type and the calibrated transmit power precede the id, one byte each.
const EDDYSTONE_UID_OFFSET = 2;

/** Returns the `beaconId` in Eddystone service data, or null for any other frame. */
export function parseEddystoneUid(serviceData: Uint8Array): string | null {
  const id = serviceData.subarray(EDDYSTONE_UID_OFFSET, EDDYSTONE_UID_OFFSET + BEACON_ID_BYTES);
  if (serviceData[0] !== EDDYSTONE_UID_FRAME_TYPE || id.length < BEACON_ID_BYTES) {
    return null;
  }

  return bytesToHex(id);
}
